// The state and reducers that every kind of synced row shares.
import {createAction, createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import type {Row, RowData, RowKind} from '../api/types';
import {applySyncResult, detachFromAccount, switchDataset, type RowKey} from './sync';

const EARLIEST_TIMESTAMP = new Date(0).toISOString();

export interface RowState<Item> {
  rowsById: Record<string, Item>;
  /** Tombstones: when each deleted row was deleted. */
  deletedAtById: Record<string, string>;
  /** The rows and tombstones that the server has not acknowledged. */
  pendingIds: string[];
}

interface RowEdit {
  id: string;
  /** Null deletes the row. */
  data: object | null;
  editedAt: number;
}

interface RowVersion extends Pick<RowEdit, 'id' | 'data'> {
  updatedAt: string;
}

interface RowSlice<Kind extends RowKind> {
  reducer: Reducer<RowState<Row<Kind>>>;
  /** Inserts or replaces a row, and sets its `updatedAt`. */
  saveRow: (row: RowData<Kind> & {id: string}) => PayloadAction<RowEdit>;
  /** Saves a row that loses a sync to any version that the account already holds. */
  saveDefaultRow: (row: RowData<Kind> & {id: string}) => PayloadAction<{id: string}>;
  deleteRow: (id: string) => PayloadAction<RowEdit>;
}

export type AnyRowState = RowState<{id: string; updatedAt: string}>;

export const markRowsPending = createAction<RowKey[]>('markRowsPending');

export function createRowId(): string {
  return uuid.v4();
}

function getUpdatedAt(state: AnyRowState, id: string): string | undefined {
  return state.rowsById[id]?.updatedAt ?? state.deletedAtById[id];
}

function storeVersion(state: AnyRowState, {id, updatedAt, data}: RowVersion): void {
  if (data === null) {
    delete state.rowsById[id];
    state.deletedAtById[id] = updatedAt;
  } else {
    delete state.deletedAtById[id];
    state.rowsById[id] = {...data, id, updatedAt};
  }
}

function markPending(state: AnyRowState, id: string): void {
  if (!state.pendingIds.includes(id)) {
    state.pendingIds.push(id);
  }
}

function applyEdit(state: AnyRowState, {id, data, editedAt}: RowEdit): void {
  const replacedAt = getUpdatedAt(state, id);
  // The latest `updatedAt` wins a sync, so an edit must be later than what it replaces, even
  // when that came from a phone whose clock is ahead.
  const earliestTime = replacedAt === undefined ? 0 : Date.parse(replacedAt) + 1;
  const updatedAt = new Date(Math.max(editedAt, earliestTime)).toISOString();
  storeVersion(state, {id, updatedAt, data});
  markPending(state, id);
}

/** A row that was edited after the request was sent stays pending. */
function acknowledgeVersions(state: AnyRowState, sentVersions: RowVersion[]): void {
  const acknowledgedIds = new Set(
    sentVersions
      .filter(({id, updatedAt}) => updatedAt === getUpdatedAt(state, id))
      .map(({id}) => id),
  );
  if (acknowledgedIds.size > 0) {
    state.pendingIds = state.pendingIds.filter(id => !acknowledgedIds.has(id));
  }
}

function adoptVersions(state: AnyRowState, returnedVersions: RowVersion[]): void {
  // The server decides a pending row's conflict when it is sent, and returns the winner then.
  const pendingIds = new Set(state.pendingIds);
  for (const version of returnedVersions.filter(({id}) => !pendingIds.has(id))) {
    // Both sides use the format of `toISOString`, so string order equals time order.
    if (version.updatedAt >= (getUpdatedAt(state, version.id) ?? '')) {
      storeVersion(state, version);
    } else {
      markPending(state, version.id);
    }
  }
}

export function createRowSlice<Kind extends RowKind>(kind: Kind): RowSlice<Kind> {
  const initialState: AnyRowState = {rowsById: {}, deletedAtById: {}, pendingIds: []};
  const hasKind = (key: RowKey): boolean => key.kind === kind;
  const {reducer, actions} = createSlice({
    name: kind as RowKind,
    initialState,
    reducers: {
      editRow(state, action: PayloadAction<RowEdit>) {
        applyEdit(state, action.payload);
      },
      saveDefaultRow(state, {payload: row}: PayloadAction<{id: string}>) {
        storeVersion(state, {id: row.id, updatedAt: EARLIEST_TIMESTAMP, data: row});
        markPending(state, row.id);
      },
    },
    extraReducers: builder =>
      builder
        .addCase(applySyncResult, (state, {payload: {sentChanges, response}}) => {
          acknowledgeVersions(state, sentChanges.filter(hasKind));
          adoptVersions(state, response.changes.filter(hasKind));
        })
        .addCase(markRowsPending, (state, {payload: keys}) => {
          keys.filter(hasKind).forEach(({id}) => markPending(state, id));
        })
        .addCase(detachFromAccount, state => {
          state.deletedAtById = {};
          state.pendingIds = Object.keys(state.rowsById);
        })
        .addCase(switchDataset, state => {
          state.pendingIds = [...Object.keys(state.rowsById), ...Object.keys(state.deletedAtById)];
        }),
  });
  return {
    // The reducers treat every kind alike; the action creators and `hasKind` ensure the row type.
    reducer: reducer as unknown as RowSlice<Kind>['reducer'],
    saveRow: row => actions.editRow({id: row.id, data: row, editedAt: Date.now()}),
    saveDefaultRow: row => actions.saveDefaultRow(row),
    deleteRow: id => actions.editRow({id, data: null, editedAt: Date.now()}),
  };
}

/** Returns the rows ordered by the timestamp that `getTimestamp` picks, newest first. */
export function sortNewestFirst<Item>(
  rowsById: Record<string, Item>,
  getTimestamp: (row: Item) => string,
): Item[] {
  return Object.values(rowsById).sort(
    (left, right) => Date.parse(getTimestamp(right)) - Date.parse(getTimestamp(left)),
  );
}
