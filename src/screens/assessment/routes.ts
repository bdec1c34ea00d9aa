import type {FeatureRoutes} from '../../navigation/types';
import {AssessmentQuestionsScreen} from './AssessmentQuestionsScreen';
import {AssessmentScreen} from './AssessmentScreen';

export const assessmentRoutes: FeatureRoutes = {
  Assessment: AssessmentScreen,
  AssessmentQuestions: AssessmentQuestionsScreen,
};
