import type {FeatureRoutes} from '../../navigation/types';

export const careersRoutes: FeatureRoutes = {};
