import {createSelector, type UnknownAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {ApsResult} from '../api/types';
import {calculateAps, getAchievementLevel} from '../domain/aps';
import type {Mark} from '../domain/subjects';
import {createRowId, createRowSlice, sortNewestFirst} from './rowSlice';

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

export function hasSameMarks({subjects}: ApsResult, marks: readonly Mark[]): boolean {
  return (
    subjects.length === marks.length &&
    subjects.every(({subjectCode, percent}) =>
      marks.some(mark => mark.subjectCode === subjectCode && mark.percent === percent),
    )
  );
}

/** Makes `marks` the latest of `results` (newest first), reusing a row that has the same marks. */
export function saveLatestMarks(
  marks: readonly Mark[],
  results: readonly ApsResult[],
): UnknownAction {
  const [latestResult] = results;
  // The latest result can come from a phone whose clock is ahead, and must still be superseded.
  const earliestTime = latestResult ? Date.parse(latestResult.createdAt) + 1 : 0;
  return saveApsResult({
    id: results.find(result => hasSameMarks(result, marks))?.id ?? createRowId(),
    subjects: marks.map(mark => ({...mark, level: getAchievementLevel(mark.percent)})),
    total: calculateAps(marks).total,
    createdAt: new Date(Math.max(Date.now(), earliestTime)).toISOString(),
  });
}
