import type {FeatureRoutes} from '../../navigation/types';

export const subjectChoiceRoutes: FeatureRoutes = {};
