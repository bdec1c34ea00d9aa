import type {FeatureRoutes} from '../../navigation/types';

export const reflectionRoutes: FeatureRoutes = {};
