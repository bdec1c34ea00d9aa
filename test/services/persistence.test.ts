import {startPersistence} from '../../src/services/storage/persistence';
import {loadUserData} from '../../src/services/storage/userDataStorage';
import {createAppStore} from '../../src/store';
import {saveItem, selectSavedItems} from '../../src/store/savedItems';
import {selectHasWriteFailed} from '../../src/store/storageStatus';
import {InMemoryStorage} from '../fakes/InMemoryStorage';

jest.useFakeTimers();

function createPersistedStore() {
  const storage = new InMemoryStorage();
  const store = createAppStore();
  startPersistence(store, storage);
  const saveCourse = (refId: string) =>
    store.dispatch(saveItem({kind: 'course', refId, title: refId}));
  const countStoredItems = async () =>
    selectSavedItems(createAppStore(await loadUserData(storage)).getState()).length;
  return {storage, store, saveCourse, countStoredItems};
}

it('writes only the slice that changed', async () => {
  const {storage, saveCourse} = createPersistedStore();

  saveCourse('first');
  await jest.advanceTimersByTimeAsync(0);

  expect(await storage.getAllKeys()).toEqual(['savedItems', 'savedItems/0']);
});

it('writes a change that was made during another write', async () => {
  const {saveCourse, countStoredItems} = createPersistedStore();

  saveCourse('first');
  saveCourse('second');
  await jest.advanceTimersByTimeAsync(0);

  expect(await countStoredItems()).toBe(2);
});

it('reports a failed write', async () => {
  const {storage, store, saveCourse} = createPersistedStore();
  storage.failsWrites = true;

  saveCourse('first');
  await jest.advanceTimersByTimeAsync(0);

  expect(selectHasWriteFailed(store.getState())).toBe(true);
});

it('retries a failed write until it succeeds', async () => {
  const {storage, store, saveCourse, countStoredItems} = createPersistedStore();
  storage.failsWrites = true;
  saveCourse('first');
  await jest.advanceTimersByTimeAsync(10_000);

  storage.failsWrites = false;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await countStoredItems()).toBe(1);
  expect(selectHasWriteFailed(store.getState())).toBe(false);
});

it.each([
  ['is not JSON', '{"schemaVersion":1,"sta'],
  ['has a newer schemaVersion', '{"schemaVersion":99,"state":{}}'],
  ['has no state', '{"schemaVersion":1}'],
])('fails to load when a slice %s', async (_description, json) => {
  const storage = new InMemoryStorage();
  await storage.setMany({profile: '1', 'profile/0': json});

  await expect(loadUserData(storage)).rejects.toThrow();
});
