import type {FeatureRoutes} from '../../navigation/types';
import {CareerDetailScreen} from './CareerDetailScreen';

export const careersRoutes: FeatureRoutes = {CareerDetail: CareerDetailScreen};
