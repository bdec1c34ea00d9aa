import type {FeatureRoutes} from '../../navigation/types';
import {SavedScreen} from './SavedScreen';

export const savedRoutes: FeatureRoutes = {Saved: SavedScreen};
