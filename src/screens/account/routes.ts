import type {FeatureRoutes} from '../../navigation/types';

export const accountRoutes: FeatureRoutes = {};
