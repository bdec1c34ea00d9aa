import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import {INITIAL_CHOICE, type ChosenSubjects} from '../domain/chosenSubjects';

const slice = createSlice({
  name: 'subjectChoice',
  initialState: INITIAL_CHOICE,
  reducers: {
    saveSubjectChoice: (_state, action: PayloadAction<ChosenSubjects>) => action.payload,
  },
});

export const subjectChoiceReducer = slice.reducer;
export const {saveSubjectChoice} = slice.actions;

export function selectSubjectChoice(state: RootState): ChosenSubjects {
  return state.subjectChoice;
}
