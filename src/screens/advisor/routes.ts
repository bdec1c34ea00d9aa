import type {FeatureRoutes} from '../../navigation/types';
import {AdvisorScreen} from './AdvisorScreen';

export const advisorRoutes: FeatureRoutes = {Advisor: AdvisorScreen};
