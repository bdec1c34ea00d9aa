import type {ApiClient} from './client';
import type {Schemas} from './types';

// A full batch or page takes over a minute on a 2G connection.
const SYNC_TIMEOUT_MILLISECONDS = 120_000;

export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];

export function sendSyncRequest(client: ApiClient, data: SyncRequest): Promise<SyncResponse> {
  return client.sendRequest({
    method: 'PUT',
    url: '/sync',
    data,
    timeout: SYNC_TIMEOUT_MILLISECONDS,
  });
}
