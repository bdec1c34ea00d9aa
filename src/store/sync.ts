// The position of the phone in the account's change sequence. The row slices share these actions.
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {SyncResponse} from '../api/sync';
import type {Schemas, SyncChange} from '../api/types';

export type RowKey = Pick<SyncChange, 'kind' | 'id'>;

/** A version of a row that the server refused to store. */
export type Rejection = Pick<SyncChange, 'kind' | 'id' | 'updatedAt'> &
  Pick<Schemas['RejectedChange'], 'reason'>;

interface SyncResult {
  sentChanges: SyncChange[];
  response: SyncResponse;
  receivedAt: string;
}

interface SyncState {
  cursor: number;
  datasetId: string | null;
  /** When the phone last held every row of the account. */
  syncedAt: string | null;
  rejections: Rejection[];
}

const initialState: SyncState = {cursor: 0, datasetId: null, syncedAt: null, rejections: []};

function formatRowKey({kind, id}: {kind: string; id: string}): string {
  return `${kind}/${id}`;
}

function mergeRejections(
  rejections: Rejection[],
  {sentChanges, response}: SyncResult,
): Rejection[] {
  const sentKeys = new Set(sentChanges.map(formatRowKey));
  const reasons = new Map(response.rejectedChanges.map(item => [formatRowKey(item), item.reason]));
  return [
    ...rejections.filter(rejection => !sentKeys.has(formatRowKey(rejection))),
    ...sentChanges.flatMap(({kind, id, updatedAt}) => {
      const reason = reasons.get(formatRowKey({kind, id}));
      return reason ? [{kind, id, updatedAt, reason}] : [];
    }),
  ];
}

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Makes the rows a guest's: all are pending, and no tombstone remains. */
    detachFromAccount: () => initialState,
    /** After a restore from backup, every row and tombstone is uploaded again. */
    switchDataset: (_state, {payload: datasetId}: PayloadAction<string>) => ({
      ...initialState,
      datasetId,
    }),
    applySyncResult(state, {payload: result}: PayloadAction<SyncResult>) {
      state.cursor = result.response.cursor;
      state.datasetId = result.response.datasetId;
      state.rejections = mergeRejections(state.rejections, result);
      if (!result.response.hasMore) {
        state.syncedAt = result.receivedAt;
      }
    },
  },
});

export const syncReducer = slice.reducer;
export const {detachFromAccount, switchDataset, applySyncResult} = slice.actions;

export function selectSyncedAt(state: RootState): string | null {
  return state.sync.syncedAt;
}
