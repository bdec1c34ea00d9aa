import type {FeatureRoutes} from '../../navigation/types';

export const trackerRoutes: FeatureRoutes = {};
