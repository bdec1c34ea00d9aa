import type {InMemorySyncTable} from '../../dev/api-stub/InMemorySyncTable';
import type {SyncRequest} from '../../src/api/sync';
import type {Application, SyncChange} from '../../src/api/types';
import {syncBatch} from '../../src/services/sync/syncBatch';
import type {AppStore} from '../../src/store';

export function buildApplicationChange({id, updatedAt, ...data}: Application): SyncChange {
  return {kind: 'application', id, updatedAt, data};
}

/** Stores `changes` as another phone on the same account would. */
export function uploadChanges(table: InMemorySyncTable, ...changes: SyncChange[]) {
  table.syncChanges({cursor: 0, changes});
}

/** Syncs until no batch remains, and returns the requests. `onSent` runs before each response. */
export async function syncStore(store: AppStore, table: InMemorySyncTable, onSent?: () => void) {
  const requests: SyncRequest[] = [];
  async function sendRequest(request: SyncRequest) {
    requests.push(request);
    const response = table.syncChanges(request);
    onSent?.();
    return response;
  }
  let hasNextBatch = true;
  while (hasNextBatch) {
    hasNextBatch = await syncBatch(store, {sendRequest, isClosed: () => false});
  }
  return requests;
}
