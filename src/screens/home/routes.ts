import type {FeatureRoutes} from '../../navigation/types';
import {HomeScreen} from './HomeScreen';

export const homeRoutes: FeatureRoutes = {Home: HomeScreen};
