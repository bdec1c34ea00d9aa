import type {FeatureRoutes} from '../../navigation/types';

export const coursesRoutes: FeatureRoutes = {};
