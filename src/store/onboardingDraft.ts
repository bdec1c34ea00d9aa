// What is chosen on Onboarding before a profile exists. A sign-in from there reads it too.
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {ProfileValues} from '../domain/profile';

const initialState: ProfileValues = {role: null, grade: null, childName: null};

const slice = createSlice({
  name: 'onboardingDraft',
  initialState,
  reducers: {setOnboardingDraft: (_state, action: PayloadAction<ProfileValues>) => action.payload},
});

export const onboardingDraftReducer = slice.reducer;
export const {setOnboardingDraft} = slice.actions;

export function selectOnboardingDraft(state: RootState): ProfileValues {
  return state.onboardingDraft;
}
