import type {FeatureRoutes} from '../../navigation/types';
import {GuideReaderScreen} from './GuideReaderScreen';
import {GuideTableScreen} from './GuideTableScreen';

export const guidesRoutes: FeatureRoutes = {
  GuideReader: GuideReaderScreen,
  GuideTable: GuideTableScreen,
};
