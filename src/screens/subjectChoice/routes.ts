import type {FeatureRoutes} from '../../navigation/types';
import {SubjectChoiceScreen} from './SubjectChoiceScreen';

export const subjectChoiceRoutes: FeatureRoutes = {SubjectChoice: SubjectChoiceScreen};
