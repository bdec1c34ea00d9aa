import type {FeatureRoutes} from '../../navigation/types';

export const exploreRoutes: FeatureRoutes = {};
