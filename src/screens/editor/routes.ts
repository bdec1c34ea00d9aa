import type {FeatureRoutes} from '../../navigation/types';

export const editorRoutes: FeatureRoutes = {};
