import {createRowSlice} from './rowSlice';

export const {
  reducer: applicationsReducer,
  saveRow: saveApplication,
  deleteRow: deleteApplication,
} = createRowSlice('application');
