import type {FeatureRoutes} from '../../navigation/types';
import {ApplicationDetailScreen} from './ApplicationDetailScreen';
import {ApplicationFormScreen} from './ApplicationFormScreen';
import {TrackerScreen} from './TrackerScreen';

export const trackerRoutes: FeatureRoutes = {
  Tracker: TrackerScreen,
  ApplicationDetail: ApplicationDetailScreen,
  ApplicationForm: ApplicationFormScreen,
};
