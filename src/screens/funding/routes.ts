import type {FeatureRoutes} from '../../navigation/types';
import {BursaryDetailScreen} from './BursaryDetailScreen';
import {FundingScreen} from './FundingScreen';

export const fundingRoutes: FeatureRoutes = {
  Funding: FundingScreen,
  BursaryDetail: BursaryDetailScreen,
};
