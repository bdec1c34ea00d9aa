import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import type {Account} from '../api/types';

interface SessionState {
  user: Account | null;
}

const initialState: SessionState = {user: null};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser(state, action: PayloadAction<Account | null>) {
      state.user = action.payload;
    },
  },
});

export const sessionReducer = slice.reducer;
export const {setUser} = slice.actions;

/** Returns null for a guest. */
export function selectUser(state: RootState): Account | null {
  return state.session.user;
}
