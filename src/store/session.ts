import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {Account} from '../api/types';

interface SessionState {
  user: Account | null;
  /** The account that the phone's data belongs to. Only its id remains after a sign-out. */
  dataOwnerId: string | null;
  /** Set from the expiry of a session until the user signs in or continues as a guest. */
  expiredUser: Account | null;
}

const initialState: SessionState = {user: null, dataOwnerId: null, expiredUser: null};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser(_state, {payload: user}: PayloadAction<Account>) {
      return {user, dataOwnerId: user.id, expiredUser: null};
    },
    endSession(state) {
      state.user = null;
    },
    expireSession(state) {
      state.expiredUser = state.user;
      state.user = null;
    },
    dismissSessionExpiry(state) {
      state.expiredUser = null;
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
export function selectDataOwnerId(state: RootState): string | null {
  return state.session.dataOwnerId;
}

export function selectExpiredUser(state: RootState): Account | null {
  return state.session.expiredUser;
}

export function selectHasSessionExpired(state: RootState): boolean {
  return selectExpiredUser(state) !== null;
}

/** Stays true while an editor whose session expired signs in again, so an open form is kept. */
export function selectHasEditorRoute({session}: RootState): boolean {
  return (session.user ?? session.expiredUser)?.isEditor === true;
}
