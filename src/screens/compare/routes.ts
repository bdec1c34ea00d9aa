import type {FeatureRoutes} from '../../navigation/types';
import {CompareScreen} from './CompareScreen';

export const compareRoutes: FeatureRoutes = {Compare: CompareScreen};
