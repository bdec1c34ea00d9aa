import {createSelector, type UnknownAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {SavedItem} from '../api/types';
import {createRowSlice, sortNewestFirst} from './rowSlice';

export type SaveTarget = Pick<SavedItem, 'kind' | 'refId' | 'title'>;

const slice = createRowSlice('savedItem');

export const {
  reducer: savedItemsReducer,
  saveRow: restoreSavedItem,
  deleteRow: deleteSavedItem,
} = slice;

/** The row's id is its `refId`, so that two phones saving one record make one row. */
export function saveItem({kind, refId, title}: SaveTarget): UnknownAction {
  return slice.saveRow({id: refId, kind, refId, title, savedAt: new Date().toISOString()});
}

export const selectSavedItems = createSelector(
  (state: RootState) => state.savedItems.rowsById,
  (rowsById): SavedItem[] => sortNewestFirst(rowsById, item => item.savedAt),
);

export function selectIsSaved(state: RootState, refId: string): boolean {
  return refId in state.savedItems.rowsById;
}
