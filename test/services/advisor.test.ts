import type {UnknownAction} from '@reduxjs/toolkit';

import {startApiStub, type ApiStub} from '../../dev/api-stub';
import {createApiClient} from '../../src/api/client';
import type {QuestionContent} from '../../src/domain/advisor/chat';
import {createQuestion, sendQuestion} from '../../src/services/advisor';
import {clearUserData, createAppStore, type AppStore} from '../../src/store';
import {
  clearChat,
  selectChatMessages,
  selectQuota,
  setUseProfileInAdvisor,
} from '../../src/store/advisor';
import {saveApsResult} from '../../src/store/apsResults';
import {saveProfile} from '../../src/store/profile';
import {setUser} from '../../src/store/session';
import {buildCatalogueResponse} from '../factories/catalogue';
import {buildExchangeActions} from '../factories/chat';

const USER = {id: 'user-id', email: 'learner@example.com', isEditor: false};

let api: ApiStub;
let store: AppStore;

beforeEach(async () => {
  api = await startApiStub(buildCatalogueResponse());
  store = createAppStore();
  store.dispatch(saveProfile({role: 'parent', grade: null, childName: 'Lerato', language: 'en'}));
});

afterEach(() => {
  jest.useRealTimers();
  api.close();
});

function dispatchActions(actions: UnknownAction[]) {
  actions.forEach(action => store.dispatch(action));
}

function askQuestion(content: QuestionContent = {text: 'What is NSFAS?'}) {
  const client = createApiClient({baseUrl: api.baseUrl, getToken: () => null, onUnauthorized() {}});
  return sendQuestion(client, store, createQuestion(content));
}

it("sends one installation id with all of a guest's requests", async () => {
  await askQuestion();
  store.dispatch(clearChat());
  await askQuestion();

  const [firstId, secondId] = api.advisor.requests.map(request => request.installationId);
  expect(firstId).toHaveLength(36);
  expect(secondId).toBe(firstId);
});

it('sends no installation id for a signed-in user', async () => {
  store.dispatch(setUser(USER));

  await askQuestion();

  expect(api.advisor.requests[0]).not.toHaveProperty('installationId');
});

it("sends neither an incomplete APS nor the child's name with the profile", async () => {
  const subjects = [{subjectCode: 'MATH' as const, percent: 80, level: 7}];
  dispatchActions([
    setUseProfileInAdvisor(true),
    saveApsResult({id: 'result-id', subjects, total: 7, createdAt: '2027-01-05T10:00:00Z'}),
  ]);

  await askQuestion();

  expect(api.advisor.requests[0]?.profile).toEqual({
    role: 'parent',
    grade: null,
    aps: null,
    savedItems: [],
  });
});

it('omits an exchange that used the profile from the history after the switch is turned off', async () => {
  await askQuestion({text: 'Without profile'});
  store.dispatch(setUseProfileInAdvisor(true));
  await askQuestion({text: 'With profile'});
  store.dispatch(setUseProfileInAdvisor(false));

  await askQuestion();

  expect(api.advisor.requests[2]?.history).toEqual([
    {role: 'user', content: 'Without profile'},
    {role: 'assistant', content: api.advisor.reply},
  ]);
});

it('keeps the latest 200 messages', async () => {
  dispatchActions(
    Array.from({length: 100}, (_, index) =>
      buildExchangeActions(`Question ${index}`, 'Reply'),
    ).flat(),
  );

  await askQuestion();

  const messages = selectChatMessages(store.getState());
  expect(messages).toHaveLength(200);
  expect(messages[0]?.text).toBe('Question 1');
});

it('drops a reply that arrives after the chat is cleared', async () => {
  const request = askQuestion();
  store.dispatch(clearChat());
  await request;

  expect(selectChatMessages(store.getState())).toEqual([]);
});

it("stores nothing from a reply that arrives after the phone's data is cleared", async () => {
  const request = askQuestion();
  store.dispatch(clearUserData());
  await request;

  expect(store.getState().advisor).toEqual(createAppStore().getState().advisor);
});

it('leaves the question failed after 30 seconds without a reply', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});

  const request = askQuestion();
  jest.advanceTimersByTime(30_000);

  await expect(request).rejects.toMatchObject({code: 'timeout'});
  expect(selectChatMessages(store.getState())).toMatchObject([{failed: true}]);
});

it("does not apply a guest's quota after a sign-in", async () => {
  await askQuestion();

  store.dispatch(setUser(USER));

  expect(selectQuota(store.getState())).toBeNull();
});
