import type {FeatureRoutes} from '../../navigation/types';

export const advisorRoutes: FeatureRoutes = {};
