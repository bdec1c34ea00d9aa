// Device state about notifications. It is never synced.
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';

const MAX_PRESSED_ID_COUNT = 20;

interface RemindersState {
  hasRequestedPermission: boolean;
  /** Newest first. */
  pressedNotificationIds: string[];
}

const initialState: RemindersState = {hasRequestedPermission: false, pressedNotificationIds: []};

const slice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    recordPermissionRequest(state) {
      state.hasRequestedPermission = true;
    },
    recordNotificationPress(state, action: PayloadAction<string>) {
      state.pressedNotificationIds.unshift(action.payload);
      state.pressedNotificationIds.splice(MAX_PRESSED_ID_COUNT);
    },
  },
});

export const remindersReducer = slice.reducer;
export const {recordPermissionRequest, recordNotificationPress} = slice.actions;

export function selectHasRequestedPermission(state: RootState): boolean {
  return state.reminders.hasRequestedPermission;
}

export function selectWasNotificationPressed(state: RootState, id: string): boolean {
  return state.reminders.pressedNotificationIds.includes(id);
}
