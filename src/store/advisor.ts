import {createSlice} from '@reduxjs/toolkit';

export const advisorReducer = createSlice({
  name: 'advisor',
  initialState: {},
  reducers: {},
}).reducer;
