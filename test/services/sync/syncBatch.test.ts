import {InMemorySyncTable} from '../../../dev/api-stub/InMemorySyncTable';
import {prepareFirstSync} from '../../../src/services/sync/firstSync';
import {createAppStore, type AppStore} from '../../../src/store';
import {deleteApplication, saveApplication} from '../../../src/store/applications';
import {PROFILE_ID, saveProfile, selectRole} from '../../../src/store/profile';
import {selectPendingChanges, selectRejectedChanges} from '../../../src/store/syncChanges';
import {buildApplication} from '../../factories/applications';
import {buildApplicationChange, syncStore, uploadChanges} from '../../support/sync';

const PAST_TIMESTAMP = '2001-01-01T00:00:00.000Z';
const FUTURE_TIMESTAMP = '2999-01-01T00:00:00.000Z';
const application = buildApplication({updatedAt: PAST_TIMESTAMP});

let store: AppStore;
let table: InMemorySyncTable;

beforeEach(() => {
  store = createAppStore();
  table = new InMemorySyncTable();
});

function getLocalApplications() {
  return Object.values(store.getState().applications.rowsById);
}

function saveApplications(count: number, notes = '') {
  for (let index = 0; index < count; index += 1) {
    store.dispatch(saveApplication(buildApplication({notes})));
  }
}

it('sends an acknowledged row only once', async () => {
  store.dispatch(saveApplication(application));
  await syncStore(store, table);

  expect(await syncStore(store, table)).toEqual([{cursor: 1, changes: []}]);
});

it('adopts the winner over a lost write', async () => {
  const winner = {...application, notes: 'Winner', updatedAt: FUTURE_TIMESTAMP};
  uploadChanges(table, buildApplicationChange(winner));
  store.dispatch(saveApplication(application));

  await syncStore(store, table);

  expect(getLocalApplications()).toEqual([winner]);
});

it('keeps a row pending that was edited during the request', async () => {
  uploadChanges(table, buildApplicationChange({...application, updatedAt: FUTURE_TIMESTAMP}));
  store.dispatch(saveApplication(application));

  await syncStore(store, table, () =>
    store.dispatch(saveApplication({...application, notes: 'Typed'})),
  );

  expect(selectPendingChanges(store.getState())).toMatchObject([{data: {notes: 'Typed'}}]);
});

describe('batches', () => {
  it('hold at most 500 changes', async () => {
    saveApplications(501);
    getLocalApplications().forEach(({id}) => store.dispatch(deleteApplication(id)));

    const requests = await syncStore(store, table);

    expect(requests.map(request => request.changes.length)).toEqual([500, 1]);
  });

  it('stay below 1 MB with three-byte characters', async () => {
    saveApplications(100, '€'.repeat(5_000));

    const requests = await syncStore(store, table);

    const sizes = requests.map(request => Buffer.byteLength(JSON.stringify(request)));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(table.getChanges()).toHaveLength(100);
  });

  it('continue while hasMore is true', async () => {
    table.pageSize = 2;
    uploadChanges(
      table,
      ...Array.from({length: 5}, () => buildApplicationChange(buildApplication())),
    );

    await syncStore(store, table);

    expect(getLocalApplications()).toHaveLength(5);
  });
});

describe('a rejected row', () => {
  beforeEach(async () => {
    table.rejectionReasonsById.set(application.id, 'invalid');
    store.dispatch(saveApplication(application));
    await syncStore(store, table);
  });

  it('stays on the phone and is reported', () => {
    expect(selectRejectedChanges(store.getState())).toMatchObject([
      {data: {title: application.title}, reason: 'invalid'},
    ]);
  });

  it('is not sent again', async () => {
    expect(await syncStore(store, table)).toMatchObject([{changes: []}]);
  });

  it('is stored once an edit makes it valid', async () => {
    table.rejectionReasonsById.clear();
    store.dispatch(saveApplication({...application, notes: 'Corrected'}));

    await syncStore(store, table);

    expect(table.getChanges()).toMatchObject([{data: {notes: 'Corrected'}}]);
    expect(selectRejectedChanges(store.getState())).toEqual([]);
  });

  it('is not replaced by an older version from another phone', async () => {
    table.rejectionReasonsById.clear();
    uploadChanges(table, buildApplicationChange({...application, notes: 'Older'}));

    await syncStore(store, table);

    expect(getLocalApplications()).toMatchObject([{notes: ''}]);
  });
});

describe('after a restore from backup', () => {
  let restoreBackup: () => void;

  beforeEach(async () => {
    store.dispatch(saveApplication(application));
    await syncStore(store, table);
    restoreBackup = table.createBackup();
  });

  it.each([
    ['an edit', saveApplication({...application, notes: 'Later'}), {notes: 'Later'}],
    ['a deletion', deleteApplication(application.id), null],
  ])('uploads %s that the server lost', async (_name, action, expected) => {
    store.dispatch(action);
    await syncStore(store, table);
    restoreBackup();

    await syncStore(store, table);

    expect(table.getChanges()).toMatchObject([{data: expected}]);
  });

  it('downloads a row whose sequence is behind the old cursor', async () => {
    saveApplications(1);
    await syncStore(store, table);
    restoreBackup();
    uploadChanges(table, buildApplicationChange(buildApplication()));

    await syncStore(store, table);

    expect(getLocalApplications()).toHaveLength(3);
  });
});

describe('the first sync', () => {
  it("does not delete an account's row with a guest's tombstone", async () => {
    uploadChanges(table, buildApplicationChange(application));
    store.dispatch(deleteApplication(application.id));

    prepareFirstSync(store);
    await syncStore(store, table);

    expect(getLocalApplications()).toEqual([application]);
  });

  it("keeps the account's profile over a guest's newer one", async () => {
    const data = {role: 'teacher', grade: null, childName: null, language: 'en'} as const;
    uploadChanges(table, {kind: 'profile', id: PROFILE_ID, updatedAt: PAST_TIMESTAMP, data});
    store.dispatch(saveProfile({...data, role: 'graduate'}));

    prepareFirstSync(store);
    await syncStore(store, table);

    expect(selectRole(store.getState())).toBe('teacher');
  });
});
