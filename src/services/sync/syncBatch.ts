import type {SyncRequest, SyncResponse} from '../../api/sync';
import type {SyncChange} from '../../api/types';
import type {AppStore} from '../../store';
import {applySyncResult, switchDataset} from '../../store/sync';
import {selectPendingChanges} from '../../store/syncChanges';

const MAX_BATCH_CHANGE_COUNT = 500;
// A UTF-16 code unit is at most 3 bytes of UTF-8, so a batch is always below the 1 MB body limit.
// Most text is ASCII, which keeps the upload within its timeout on a 2G connection.
const MAX_BATCH_JSON_LENGTH = 200_000;

export interface SyncConnection {
  sendRequest(request: SyncRequest): Promise<SyncResponse>;
  /** True once the sign-in that the requests belong to has ended. */
  isClosed(): boolean;
}

/** Returns the first changes that fit one request, and never none. */
function takeBatch(changes: SyncChange[]): SyncChange[] {
  const batch: SyncChange[] = [];
  let jsonLength = 0;
  for (const change of changes.slice(0, MAX_BATCH_CHANGE_COUNT)) {
    jsonLength += JSON.stringify(change).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) {
      break;
    }
    batch.push(change);
  }
  return batch;
}

/** Sends one batch and applies the response. Resolves to whether another request is due at once. */
export async function syncBatch(store: AppStore, connection: SyncConnection): Promise<boolean> {
  const {cursor, datasetId} = store.getState().sync;
  const pendingChanges = selectPendingChanges(store.getState());
  const sentChanges = takeBatch(pendingChanges);

  const response = await connection.sendRequest({cursor, changes: sentChanges});

  if (connection.isClosed()) {
    return false;
  }
  if (datasetId !== null && response.datasetId !== datasetId) {
    // `cursor` belongs to the earlier dataset, so the response may lack rows.
    store.dispatch(switchDataset(response.datasetId));
    return true;
  }
  store.dispatch(applySyncResult({sentChanges, response, receivedAt: new Date().toISOString()}));
  return response.hasMore || sentChanges.length < pendingChanges.length;
}
