import type {FeatureRoutes} from '../../navigation/types';

export const guidesRoutes: FeatureRoutes = {};
