import {createRowSlice} from './rowSlice';

export const {
  reducer: assessmentRunsReducer,
  saveRow: saveAssessmentRun,
  deleteRow: deleteAssessmentRun,
} = createRowSlice('assessmentRun');
