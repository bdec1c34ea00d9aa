import {createSlice} from '@reduxjs/toolkit';

export const remindersReducer = createSlice({
  name: 'reminders',
  initialState: {},
  reducers: {},
}).reducer;
