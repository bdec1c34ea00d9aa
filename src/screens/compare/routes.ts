import type {FeatureRoutes} from '../../navigation/types';

export const compareRoutes: FeatureRoutes = {};
