import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import {createMarkRows, DEFAULT_MARK_ROWS, parseMarkRows, type MarkRow} from '../domain/markRows';
import {hasSameMarks, selectLatestApsResult} from './apsResults';

interface ApsDraftState {
  /** Null while the calculator is unedited, when it follows the latest saved result. */
  rows: MarkRow[] | null;
}

const initialState: ApsDraftState = {rows: null};

const slice = createSlice({
  name: 'apsDraft',
  initialState,
  reducers: {
    setApsDraft(state, action: PayloadAction<MarkRow[] | null>) {
      state.rows = action.payload;
    },
  },
});

export const apsDraftReducer = slice.reducer;
export const {setApsDraft} = slice.actions;

export function selectApsDraft(state: RootState): MarkRow[] | null {
  return state.apsDraft.rows;
}

export const selectCalculatorRows = createSelector(
  selectApsDraft,
  selectLatestApsResult,
  (draft, result): MarkRow[] =>
    draft ?? (result ? createMarkRows(result.subjects) : DEFAULT_MARK_ROWS),
);

export const selectCalculatorMarks = createSelector(selectCalculatorRows, parseMarkRows);

export const selectHasUnsavedMarks = createSelector(
  selectCalculatorMarks,
  selectLatestApsResult,
  (marks, result): boolean => result === null || !hasSameMarks(result, marks),
);
