import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {ApsResult} from '../api/types';
import {calculateAps} from '../domain/aps';
import type {Mark} from '../domain/subjects';
import {createRowSlice, sortNewestFirst} from './rowSlice';

export const {
  reducer: apsResultsReducer,
  saveRow: saveApsResult,
  deleteRow: deleteApsResult,
} = createRowSlice('apsResult');

export const selectApsResults = createSelector(
  (state: RootState) => state.apsResults.rowsById,
  (rowsById): ApsResult[] => sortNewestFirst(rowsById, result => result.createdAt),
);

export function selectLatestApsResult(state: RootState): ApsResult | null {
  return selectApsResults(state)[0] ?? null;
}

/** The marks that badges are computed from: those of the latest result, if it is complete. */
export const selectEligibilityMarks = createSelector(
  selectLatestApsResult,
  (result): Mark[] | null =>
    result !== null && calculateAps(result.subjects).isComplete ? result.subjects : null,
);
