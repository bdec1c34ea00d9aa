import {createRowSlice} from './rowSlice';

export const {
  reducer: reflectionsReducer,
  saveRow: saveReflection,
  deleteRow: deleteReflection,
} = createRowSlice('reflection');
