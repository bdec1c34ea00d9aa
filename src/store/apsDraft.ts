import {createSlice} from '@reduxjs/toolkit';

export const apsDraftReducer = createSlice({
  name: 'apsDraft',
  initialState: {},
  reducers: {},
}).reducer;
