import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {Account} from '../api/types';

interface SessionState {
  user: Account | null;
  /** The account that the phone's data belongs to. It remains after a sign-out. */
  dataOwner: Account | null;
  /** The session ended without the user's action, and the user has not yet responded. */
  hasExpired: boolean;
}

const initialState: SessionState = {user: null, dataOwner: null, hasExpired: false};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser(_state, {payload: user}: PayloadAction<Account>) {
      return {user, dataOwner: user, hasExpired: false};
    },
    endSession(state) {
      state.user = null;
    },
    expireSession(state) {
      state.user = null;
      state.hasExpired = true;
    },
    dismissSessionExpiry(state) {
      state.hasExpired = false;
    },
  },
});

export const sessionReducer = slice.reducer;
export const {setUser, endSession, expireSession, dismissSessionExpiry} = slice.actions;

/** Returns null for a guest. */
export function selectUser(state: RootState): Account | null {
  return state.session.user;
}

/** Returns null when nobody has signed in since the phone's data was created. */
export function selectDataOwner(state: RootState): Account | null {
  return state.session.dataOwner;
}

export function selectHasSessionExpired(state: RootState): boolean {
  return state.session.hasExpired;
}

/** Stays true while an editor whose session expired signs in again, so an open form is kept. */
export function selectHasEditorRoute({session}: RootState): boolean {
  return (session.hasExpired ? session.dataOwner : session.user)?.isEditor === true;
}
