import type {FeatureRoutes} from '../../navigation/types';

export const apsRoutes: FeatureRoutes = {};
