import type {FeatureRoutes} from '../../navigation/types';

export const fundingRoutes: FeatureRoutes = {};
