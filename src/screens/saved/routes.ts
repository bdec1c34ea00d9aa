import type {FeatureRoutes} from '../../navigation/types';

export const savedRoutes: FeatureRoutes = {};
