// Several phones run the real engine and reducers over an unreliable network.
import fc from 'fast-check';

import {InMemorySyncTable} from '../../../dev/api-stub/InMemorySyncTable';
import type {SyncRequest} from '../../../src/api/sync';
import {startSyncEngine, type SyncEngine} from '../../../src/services/sync/syncEngine';
import {createAppStore} from '../../../src/store';
import {deleteApplication, saveApplication} from '../../../src/store/applications';
import {buildApplication} from '../../factories/applications';
import {FakeNetworkMonitor} from '../../fakes/fakeServices';

// The real backoff has random jitter, with which the seed would not reproduce a run.
jest.mock('../../../src/services/backoff', () => ({getRetryDelay: () => 3_000}));

const PHONE_COUNT = 3;
const ROW_IDS = ['first', 'second', 'third'];
const LATENCY_MILLISECONDS = 500;
const DAY_MILLISECONDS = 86_400_000;
const FAULTS = ['dropRequest', 'dropResponse', 'repeatRequest'] as const;

interface Version {
  id: string;
  updatedAt: string;
  /** Unique for each edit, and null for a deletion. */
  notes: string | null;
}

function waitForLatency() {
  return new Promise(resolve => setTimeout(resolve, LATENCY_MILLISECONDS));
}

class SimulatedPhone {
  store = createAppStore();
  engine: SyncEngine;
  /** Each fault applies to one request. */
  faults: (typeof FAULTS)[number][] = [];
  readonly networkMonitor = new FakeNetworkMonitor();

  constructor(
    private readonly table: InMemorySyncTable,
    private readonly clockOffset: number,
  ) {
    this.engine = this.startEngine();
  }

  getVersion(id: string): Version {
    const {rowsById, deletedAtById} = this.store.getState().applications;
    const updatedAt = rowsById[id]?.updatedAt ?? deletedAtById[id] ?? '';
    return {id, updatedAt, notes: rowsById[id]?.notes ?? null};
  }

  editRow(id: string, notes: string | null) {
    const now = Date.now();
    jest.setSystemTime(now + this.clockOffset);
    const action =
      notes === null ? deleteApplication(id) : saveApplication(buildApplication({id, notes}));
    jest.setSystemTime(now);
    this.store.dispatch(action);
  }

  restartApp() {
    this.engine.stop();
    const {applications, sync} = JSON.parse(JSON.stringify(this.store.getState()));
    this.store = createAppStore({applications, sync});
    this.engine = this.startEngine();
  }

  private startEngine() {
    const {store, networkMonitor} = this;
    return startSyncEngine({
      store,
      networkMonitor,
      sendRequest: request => this.sendRequest(request),
    });
  }

  private async sendRequest(request: SyncRequest) {
    const fault = this.faults.shift();
    await waitForLatency();
    if (fault === 'dropRequest') {
      throw new Error('The request was dropped');
    }
    const response = this.table.syncChanges(request);
    if (fault === 'repeatRequest') {
      setTimeout(() => this.table.syncChanges(request), 20 * LATENCY_MILLISECONDS);
    }
    await waitForLatency();
    if (fault === 'dropResponse') {
      throw new Error('The response was dropped');
    }
    return response;
  }
}

const stepArbitrary = fc.record({
  type: fc.oneof(
    {weight: 5, arbitrary: fc.constantFrom('edit', 'edit', 'delete', 'sync')},
    {weight: 2, arbitrary: fc.constantFrom(...FAULTS)},
    {
      weight: 2,
      arbitrary: fc.constantFrom('disconnect', 'connect', 'restart', 'backup', 'restore'),
    },
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  id: fc.constantFrom(...ROW_IDS),
  delay: fc.constantFrom(0, 300, 700, 5_000),
});

const scenarioArbitrary = fc.record({
  clockOffsets: fc.array(fc.constantFrom(0, 2_000, DAY_MILLISECONDS, -365 * DAY_MILLISECONDS), {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
  pageSize: fc.constantFrom(1, 2, 500),
  steps: fc.array(stepArbitrary, {maxLength: 40, size: 'max'}),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function syncWithoutFaults(phones: SimulatedPhone[]) {
  // The first pass uploads every phone's rows, and the second downloads them.
  for (const phone of [...phones, ...phones]) {
    phone.faults = [];
    phone.networkMonitor.setOnline(true);
    phone.engine.syncNow();
    await jest.runAllTimersAsync();
  }
}

async function runScenario({clockOffsets, pageSize, steps}: Scenario) {
  const table = new InMemorySyncTable();
  table.pageSize = pageSize;
  const phones = clockOffsets.map(offset => new SimulatedPhone(table, offset));
  const edits: (Version & {replacedAt: string})[] = [];
  let restoreBackup = table.createBackup();

  for (const [index, {type, phoneIndex, id, delay}] of steps.entries()) {
    const phone = phones[phoneIndex]!;
    if (type === 'edit' || type === 'delete') {
      const replacedAt = phone.getVersion(id).updatedAt;
      phone.editRow(id, type === 'edit' ? `Edit ${index}` : null);
      edits.push({...phone.getVersion(id), replacedAt});
    } else if (type === 'sync') {
      phone.engine.syncNow();
    } else if (type === 'connect' || type === 'disconnect') {
      phone.networkMonitor.setOnline(type === 'connect');
    } else if (type === 'restart') {
      phone.restartApp();
    } else if (type === 'backup') {
      restoreBackup = table.createBackup();
    } else if (type === 'restore') {
      restoreBackup();
    } else {
      phone.faults.push(type);
    }
    await jest.advanceTimersByTimeAsync(delay);
  }
  await syncWithoutFaults(phones);
  return {phones, edits};
}

function assertForAllScenarios(
  checkResult: (result: Awaited<ReturnType<typeof runScenario>>) => void,
) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => checkResult(await runScenario(scenario))),
  );
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T08:00:00Z')}));
afterEach(() => jest.useRealTimers());

it('ends with equal rows on every phone and none pending', () =>
  assertForAllScenarios(({phones}) => {
    const states = phones.map(phone => phone.store.getState().applications);

    states.forEach(state => expect(state).toEqual({...states[0], pendingIds: []}));
  }));

it('loses an edit or a deletion only to a later one', () =>
  assertForAllScenarios(({phones, edits}) => {
    for (const edit of edits) {
      const finalVersion = phones[0]!.getVersion(edit.id);

      expect(edits).toContainEqual(expect.objectContaining({...finalVersion}));
      expect(finalVersion.updatedAt >= edit.updatedAt).toBe(true);
    }
  }));

it('never ends with a version that a phone had replaced or deleted, whatever its clock', () =>
  assertForAllScenarios(({phones, edits}) => {
    for (const {id, replacedAt} of edits) {
      expect(phones[0]!.getVersion(id).updatedAt > replacedAt).toBe(true);
    }
  }));
