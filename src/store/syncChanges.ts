// Selectors that read the row slices as the changes of `PUT /sync`.
import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {RowKind, SyncChange} from '../api/types';
import type {AnyRowState} from './rowSlice';
import type {Rejection, RowKey} from './sync';

type RowStates = Record<RowKind, AnyRowState>;
export type RejectedChange = SyncChange & Pick<Rejection, 'reason'>;

/** Returns the same object until a row, tombstone or pending id changes. */
export const selectRowStates = createSelector(
  [
    (state: RootState) => state.profile,
    (state: RootState) => state.applications,
    (state: RootState) => state.apsResults,
    (state: RootState) => state.savedItems,
    (state: RootState) => state.assessmentRuns,
    (state: RootState) => state.reflections,
  ],
  (profile, application, apsResult, savedItem, assessmentRun, reflection): RowStates => ({
    profile,
    application,
    apsResult,
    savedItem,
    assessmentRun,
    reflection,
  }),
);

function buildChange(rowStates: RowStates, {kind, id}: RowKey): SyncChange {
  const {rowsById, deletedAtById} = rowStates[kind];
  const row = rowsById[id];
  if (row === undefined) {
    return {kind, id, updatedAt: deletedAtById[id]!, data: null};
  }
  const {id: rowId, updatedAt, ...data} = row;
  return {kind, id: rowId, updatedAt, data} as SyncChange;
}

export const selectPendingChanges = createSelector(selectRowStates, (rowStates): SyncChange[] =>
  (Object.keys(rowStates) as RowKind[]).flatMap(kind =>
    rowStates[kind].pendingIds.map(id => buildChange(rowStates, {kind, id})),
  ),
);

export function selectPendingCount(state: RootState): number {
  return Object.values(selectRowStates(state)).reduce(
    (count, {pendingIds}) => count + pendingIds.length,
    0,
  );
}

/** Omits a rejection whose row has since been replaced, or is about to be sent again. */
export const selectRejectedChanges = createSelector(
  [selectRowStates, (state: RootState) => state.sync.rejections],
  (rowStates, rejections): RejectedChange[] =>
    rejections.flatMap(({kind, id, updatedAt, reason}) => {
      const change = buildChange(rowStates, {kind, id});
      const isCurrent = change.updatedAt === updatedAt && !rowStates[kind].pendingIds.includes(id);
      return isCurrent ? [{...change, reason}] : [];
    }),
);

/** Counts the changes that exist only on this phone. */
export function selectUnsyncedCount(state: RootState): number {
  return selectPendingCount(state) + selectRejectedChanges(state).length;
}
