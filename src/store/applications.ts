import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {Application} from '../api/types';
import {sortByDeadline} from '../domain/applications';
import {createRowSlice} from './rowSlice';

export const {
  reducer: applicationsReducer,
  saveRow: saveApplication,
  deleteRow: deleteApplication,
} = createRowSlice('application');

/** Returns every application, earliest deadline first. */
export const selectApplications = createSelector(
  (state: RootState) => state.applications.rowsById,
  (rowsById): Application[] => sortByDeadline(Object.values(rowsById)),
);

export function selectApplication(state: RootState, id: string): Application | null {
  return state.applications.rowsById[id] ?? null;
}

/** Returns the id of the application that tracks the catalogue record `refId`. */
export function selectApplicationIdByRefId(state: RootState, refId: string): string | null {
  return selectApplications(state).find(application => application.refId === refId)?.id ?? null;
}
