import type {FeatureRoutes} from '../../navigation/types';

export const assessmentRoutes: FeatureRoutes = {};
