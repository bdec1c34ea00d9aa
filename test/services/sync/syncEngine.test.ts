import {AppState, type AppStateStatus} from 'react-native';

import {InMemorySyncTable} from '../../../dev/api-stub/InMemorySyncTable';
import type {SyncRequest} from '../../../src/api/sync';
import {startSyncEngine} from '../../../src/services/sync/syncEngine';
import {createAppStore} from '../../../src/store';
import {saveApplication} from '../../../src/store/applications';
import {buildApplication} from '../../factories/applications';
import {FakeNetworkMonitor} from '../../fakes/fakeServices';
import {buildApplicationChange, uploadChanges} from '../../support/sync';

const LATENCY_MILLISECONDS = 100;
const application = buildApplication();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

function setAppState(state: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(state);
}

/** Returns an engine whose sync at launch has finished. */
async function startEngine() {
  const store = createAppStore();
  const table = new InMemorySyncTable();
  const networkMonitor = new FakeNetworkMonitor();
  const sendRequest = jest.fn(async (request: SyncRequest) => {
    const response = table.syncChanges(request);
    await new Promise(resolve => setTimeout(resolve, LATENCY_MILLISECONDS));
    return response;
  });
  const engine = startSyncEngine({store, networkMonitor, sendRequest});
  await advanceSeconds(1);
  sendRequest.mockClear();
  const editNotes = (notes: string) => store.dispatch(saveApplication({...application, notes}));
  return {store, table, networkMonitor, sendRequest, engine, editNotes};
}

it('sends no request while nothing changes', async () => {
  const {sendRequest} = await startEngine();

  await advanceSeconds(3600);

  expect(sendRequest).not.toHaveBeenCalled();
});

it('sends a series of keystrokes in one request', async () => {
  const {sendRequest, editNotes} = await startEngine();

  for (let length = 1; length <= 20; length += 1) {
    editNotes('a'.repeat(length));
    await advanceSeconds(1);
  }
  await advanceSeconds(60);

  expect(sendRequest.mock.calls).toMatchObject([[{changes: [{data: {notes: 'a'.repeat(20)}}]}]]);
});

it('sends an edit that was made during a request', async () => {
  const {engine, table, editNotes} = await startEngine();

  engine.syncNow();
  editNotes('Typed');
  await advanceSeconds(60);

  expect(table.getChanges()).toHaveLength(1);
});

it('has one request in flight at a time', async () => {
  const {engine, sendRequest} = await startEngine();

  engine.syncNow();
  engine.syncNow();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('syncs on foreground', async () => {
  const {sendRequest} = await startEngine();

  setAppState('active');

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('sends a debounced change when the app goes to the background', async () => {
  const {table, editNotes} = await startEngine();

  editNotes('Typed');
  setAppState('background');

  expect(table.getChanges()).toHaveLength(1);
});

it('waits while offline and syncs on reconnect', async () => {
  const {networkMonitor, sendRequest, editNotes} = await startEngine();
  networkMonitor.setOnline(false);
  editNotes('Typed');
  await advanceSeconds(60);
  expect(sendRequest).not.toHaveBeenCalled();

  networkMonitor.setOnline(true);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('retries a failed request', async () => {
  const {sendRequest, table, editNotes} = await startEngine();
  sendRequest.mockRejectedValueOnce(new Error('Connection reset'));

  editNotes('Typed');
  await advanceSeconds(60);

  expect(table.getChanges()).toHaveLength(1);
});

it('backs off while the server is down, even if edits continue', async () => {
  const {sendRequest, editNotes} = await startEngine();
  sendRequest.mockRejectedValue(new Error('Connection refused'));

  for (let index = 0; index < 60; index += 1) {
    editNotes(String(index));
    await advanceSeconds(10);
  }

  expect(sendRequest.mock.calls.length).toBeLessThanOrEqual(10);
});

it('sends a rejected row again only on request', async () => {
  const {engine, sendRequest, table, editNotes} = await startEngine();
  table.rejectionReasonsById.set(application.id, 'quota_exceeded');
  editNotes('Typed');
  await advanceSeconds(3600);
  expect(sendRequest).toHaveBeenCalledTimes(1);

  table.rejectionReasonsById.clear();
  engine.syncNow();

  expect(table.getChanges()).toHaveLength(1);
});

it('discards a response that arrives after it was stopped', async () => {
  const {engine, store, table} = await startEngine();
  uploadChanges(table, buildApplicationChange(application));
  engine.syncNow();
  engine.stop();
  const expected = store.getState();

  await advanceSeconds(60);

  expect(store.getState()).toBe(expected);
});
