import type {UnknownAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {Language, Profile, Role, RowData} from '../api/types';
import {createRowSlice} from './rowSlice';

// The same on every phone, so that two phones on one account share one profile.
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';

const slice = createRowSlice('profile');

export const profileReducer = slice.reducer;

export function saveProfile(profile: RowData<'profile'>): UnknownAction {
  return slice.saveRow({...profile, id: PROFILE_ID});
}

/** Saves a profile that applies only if the account has none. */
export function saveDefaultProfile(profile: RowData<'profile'>): UnknownAction {
  return slice.saveDefaultRow({...profile, id: PROFILE_ID});
}

/** Returns null until onboarding is complete. */
export function selectProfile(state: RootState): Profile | null {
  return state.profile.rowsById[PROFILE_ID] ?? null;
}

export function selectRole(state: RootState): Role {
  return selectProfile(state)?.role ?? 'learner';
}

export function selectLanguage(state: RootState): Language {
  return selectProfile(state)?.language ?? 'en';
}
