import type {FeatureRoutes} from '../../navigation/types';
import {SearchScreen} from './SearchScreen';

export const searchRoutes: FeatureRoutes = {Search: SearchScreen};
