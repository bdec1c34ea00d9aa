// The state and reducers that every kind of synced row shares.
import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import type {Row, RowData, RowKind} from '../api/types';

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

interface RowSlice<Kind extends RowKind> {
  reducer: Reducer<RowState<Row<Kind>>>;
  /** Inserts or replaces a row, and sets its `updatedAt`. */
  saveRow: (row: RowData<Kind> & {id: string}) => PayloadAction<RowEdit>;
  deleteRow: (id: string) => PayloadAction<RowEdit>;
}

type AnyRowState = RowState<{id: string; updatedAt: string}>;

export function createRowId(): string {
  return uuid.v4();
}

function applyEdit(state: AnyRowState, {id, data, editedAt}: RowEdit): void {
  const replacedAt = state.rowsById[id]?.updatedAt ?? state.deletedAtById[id];
  // The latest `updatedAt` wins a sync, so an edit must be later than what it replaces, even
  // when that came from a phone whose clock is ahead.
  const earliestTime = replacedAt === undefined ? 0 : Date.parse(replacedAt) + 1;
  const updatedAt = new Date(Math.max(editedAt, earliestTime)).toISOString();
  if (data === null) {
    delete state.rowsById[id];
    state.deletedAtById[id] = updatedAt;
  } else {
    delete state.deletedAtById[id];
    state.rowsById[id] = {...data, id, updatedAt};
  }
  if (!state.pendingIds.includes(id)) {
    state.pendingIds.push(id);
  }
}

export function createRowSlice<Kind extends RowKind>(kind: Kind): RowSlice<Kind> {
  const initialState: RowState<Row<Kind>> = {rowsById: {}, deletedAtById: {}, pendingIds: []};
  const {reducer, actions} = createSlice({
    name: kind as RowKind,
    initialState,
    reducers: {
      editRow(state, action: PayloadAction<RowEdit>) {
        applyEdit(state as AnyRowState, action.payload);
      },
    },
  });
  return {
    reducer,
    saveRow: row => actions.editRow({id: row.id, data: row, editedAt: Date.now()}),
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
