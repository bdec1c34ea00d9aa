import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';

const slice = createSlice({
  name: 'compare',
  initialState: {courseIds: [] as string[]},
  reducers: {
    setComparedCourseIds(state, {payload}: PayloadAction<string[]>) {
      state.courseIds = payload;
    },
  },
});

export const compareReducer = slice.reducer;
export const {setComparedCourseIds} = slice.actions;

/** Includes the ids of courses that were retired after they were added. */
export function selectComparedCourseIds(state: RootState): string[] {
  return state.compare.courseIds;
}
