import {createSlice} from '@reduxjs/toolkit';

export const compareReducer = createSlice({
  name: 'compare',
  initialState: {},
  reducers: {},
}).reducer;
