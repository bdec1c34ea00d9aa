import {createAction, createNextState, createSelector, type UnknownAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {Reflection} from '../api/types';
import type {ReflectionAnswers, StepName} from '../domain/reflection';
import {createRowSlice, sortNewestFirst, type RowState} from './rowSlice';

interface ReflectionsState extends RowState<Reflection> {
  /** Text past the length limit, by row id. The server would reject it, so it is never synced. */
  overflowById?: Record<string, Partial<ReflectionAnswers>>;
}

const slice = createRowSlice('reflection');

export const {saveRow: saveReflection, deleteRow: deleteReflection} = slice;

export const saveAnswerOverflow = createAction<{
  id: string;
  stepName: StepName;
  overflowText: string;
}>('reflection/saveAnswerOverflow');

export function reflectionsReducer(
  state: ReflectionsState | undefined,
  action: UnknownAction,
): ReflectionsState {
  const rowState: ReflectionsState = slice.reducer(state, action);
  return createNextState(rowState, draft => {
    const overflowById = (draft.overflowById ??= {});
    if (saveAnswerOverflow.match(action)) {
      const {id, stepName, overflowText} = action.payload;
      (overflowById[id] ??= {})[stepName] = overflowText;
    }
    // Checked on every action, because a sync deletes rows too.
    for (const id of Object.keys(overflowById)) {
      if (!(id in rowState.rowsById)) {
        delete overflowById[id];
      }
    }
  });
}

export const selectReflections = createSelector(
  (state: RootState) => state.reflections.rowsById,
  (rowsById): Reflection[] => sortNewestFirst(rowsById, reflection => reflection.updatedAt),
);

export function selectReflection(state: RootState, id: string): Reflection | null {
  return state.reflections.rowsById[id] ?? null;
}
