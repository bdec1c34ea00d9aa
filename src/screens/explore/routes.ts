import type {FeatureRoutes} from '../../navigation/types';
import {ExploreScreen} from './ExploreScreen';

export const exploreRoutes: FeatureRoutes = {Explore: ExploreScreen};
