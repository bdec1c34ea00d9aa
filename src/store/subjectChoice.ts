import {createSlice} from '@reduxjs/toolkit';

export const subjectChoiceReducer = createSlice({
  name: 'subjectChoice',
  initialState: {},
  reducers: {},
}).reducer;
