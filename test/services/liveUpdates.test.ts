import {focusManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';

import {startApiStub, type ApiStub} from '../../dev/api-stub';
import {getRetryDelay} from '../../src/services/backoff';
import {startLiveUpdates} from '../../src/services/catalogue/liveUpdates';
import {buildCatalogueResponse} from '../factories/catalogue';

const WAIT_OPTIONS = {timeout: 20_000};

describe('startLiveUpdates', () => {
  const onChange = jest.fn();
  let api: ApiStub;
  let stopUpdates: () => void;

  beforeEach(async () => {
    api = await startApiStub(buildCatalogueResponse());
    onChange.mockClear();
    stopUpdates = startLiveUpdates(`${api.baseUrl}/catalogue/events`, onChange);
    await waitFor(() => expect(onChange).toHaveBeenCalled(), WAIT_OPTIONS);
    onChange.mockClear();
  });

  afterEach(() => {
    stopUpdates();
    api.close();
    focusManager.setFocused(undefined);
  });

  it('reports an announced change', async () => {
    api.webSocketServer.clients.forEach(socket => socket.send('{}'));

    await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1), WAIT_OPTIONS);
  });

  it('reconnects and reports a possible change after the server drops the socket', async () => {
    api.webSocketServer.clients.forEach(socket => socket.terminate());

    await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1), WAIT_OPTIONS);
  });

  it('closes the socket in the background', async () => {
    focusManager.setFocused(false);

    await waitFor(() => expect(api.webSocketServer.clients.size).toBe(0), WAIT_OPTIONS);
  });
});

describe('getRetryDelay', () => {
  afterEach(() => jest.mocked(Math.random).mockRestore());

  it.each([
    [0, 0, 1_000],
    [0, 1, 2_000],
    [3, 1, 16_000],
    [50, 1, 300_000],
  ])(
    'maps failure count %d and random value %d to %d ms',
    (failureCount, randomValue, expected) => {
      jest.spyOn(Math, 'random').mockReturnValue(randomValue);

      expect(getRetryDelay(failureCount)).toBe(expected);
    },
  );
});
