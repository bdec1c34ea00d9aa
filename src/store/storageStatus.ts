import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';

const slice = createSlice({
  name: 'storageStatus',
  initialState: {hasWriteFailed: false},
  reducers: {
    setHasWriteFailed(state, action: PayloadAction<boolean>) {
      state.hasWriteFailed = action.payload;
    },
  },
});

export const storageStatusReducer = slice.reducer;
export const {setHasWriteFailed} = slice.actions;

export function selectHasWriteFailed(state: RootState): boolean {
  return state.storageStatus.hasWriteFailed;
}
