import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {AssessmentRun} from '../api/types';
import {createRowSlice, sortNewestFirst} from './rowSlice';

export const {
  reducer: assessmentRunsReducer,
  saveRow: saveAssessmentRun,
  deleteRow: deleteAssessmentRun,
} = createRowSlice('assessmentRun');

const selectRuns = createSelector(
  (state: RootState) => state.assessmentRuns.rowsById,
  (rowsById): AssessmentRun[] => sortNewestFirst(rowsById, run => run.completedAt ?? run.updatedAt),
);

export function selectLatestCompletedRun(state: RootState): AssessmentRun | null {
  return selectRuns(state).find(run => run.completedAt !== null) ?? null;
}

/** The run to resume. Two phones on one account can each start one; the latest is returned. */
export function selectIncompleteRun(state: RootState): AssessmentRun | null {
  return selectRuns(state).find(run => run.completedAt === null) ?? null;
}
