import {startApiStub, type ApiStub} from '../../dev/api-stub';
import {buildErrorResponse, type StubHandler} from '../../dev/api-stub/types';
import {createApiClient} from '../../src/api/client';
import {buildCatalogueResponse} from '../factories/catalogue';

let api: ApiStub;
let token: string | null;
const onUnauthorized = jest.fn();

beforeEach(async () => {
  api = await startApiStub(buildCatalogueResponse());
  token = 'first-token';
  onUnauthorized.mockClear();
});

afterEach(() => api.close());

function sendRequestTo(handler: StubHandler, timeout?: number) {
  api.routes['GET /account'] = handler;
  const client = createApiClient({baseUrl: api.baseUrl, getToken: () => token, onUnauthorized});
  return client.sendRequest({url: '/account', timeout});
}

it.each(['first-token', null])('sends the token %s', async expected => {
  token = expected;

  await sendRequestTo(() => ({status: 204}));

  expect(api.requests[0]?.token).toBe(expected);
});

it("rejects with the server's error code and body", async () => {
  const retryAt = '2027-01-08T09:00:00Z';

  const response = sendRequestTo(() => buildErrorResponse(429, 'rate_limited', {retryAt}));

  await expect(response).rejects.toMatchObject({code: 'rate_limited', response: {retryAt}});
});

it('rejects with timeout when no response arrives', async () => {
  const response = sendRequestTo(() => new Promise(() => {}), 20);

  await expect(response).rejects.toMatchObject({code: 'timeout'});
});

it('rejects with no_connection when the connection drops', async () => {
  const response = sendRequestTo(() => Promise.reject(new Error('Connection reset')));

  await expect(response).rejects.toMatchObject({code: 'no_connection'});
});

it.each([
  {status: 200, body: '<html>You are out of data</html>'},
  {status: 200, body: ''},
  {status: 502, body: '<html>Bad gateway</html>'},
])('rejects with unexpected_response for status $status and body "$body"', async stubResponse => {
  const response = sendRequestTo(() => stubResponse);

  await expect(response).rejects.toMatchObject({code: 'unexpected_response'});
});

it('reports a 401 for the current token', async () => {
  await expect(sendRequestTo(() => buildErrorResponse(401, 'unauthorized'))).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it("ignores a 401 page from a Wi-Fi network's portal", async () => {
  await expect(sendRequestTo(() => ({status: 401, body: '<html>Log in</html>'}))).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it.each(['second-token', null])(
  'ignores a 401 that arrives after the token became %s',
  async nextToken => {
    const response = sendRequestTo(() => {
      token = nextToken;
      return buildErrorResponse(401, 'unauthorized');
    });

    await expect(response).rejects.toThrow();
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);
