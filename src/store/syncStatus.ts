import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

const slice = createSlice({
  name: 'syncStatus',
  initialState: 'idle' as SyncStatus,
  reducers: {setSyncStatus: (_state, action: PayloadAction<SyncStatus>) => action.payload},
});

export const syncStatusReducer = slice.reducer;
export const {setSyncStatus} = slice.actions;

export function selectSyncStatus(state: RootState): SyncStatus {
  return state.syncStatus;
}
