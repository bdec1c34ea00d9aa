import {homeRoutes} from '../screens/home/routes';
import {apsRoutes} from '../screens/aps/routes';
import {exploreRoutes} from '../screens/explore/routes';
import {coursesRoutes} from '../screens/courses/routes';
import {compareRoutes} from '../screens/compare/routes';
import {fundingRoutes} from '../screens/funding/routes';
import {careersRoutes} from '../screens/careers/routes';
import {guidesRoutes} from '../screens/guides/routes';
import {savedRoutes} from '../screens/saved/routes';
import {searchRoutes} from '../screens/search/routes';
import {trackerRoutes} from '../screens/tracker/routes';
import {assessmentRoutes} from '../screens/assessment/routes';
import {reflectionRoutes} from '../screens/reflection/routes';
import {subjectChoiceRoutes} from '../screens/subjectChoice/routes';
import {accountRoutes} from '../screens/account/routes';
import {settingsRoutes} from '../screens/settings/routes';
import {advisorRoutes} from '../screens/advisor/routes';
import {editorRoutes} from '../screens/editor/routes';
import type {FeatureRoutes} from './types';

export const ROUTES: FeatureRoutes = {
  ...homeRoutes,
  ...apsRoutes,
  ...exploreRoutes,
  ...coursesRoutes,
  ...compareRoutes,
  ...fundingRoutes,
  ...careersRoutes,
  ...guidesRoutes,
  ...savedRoutes,
  ...searchRoutes,
  ...trackerRoutes,
  ...assessmentRoutes,
  ...reflectionRoutes,
  ...subjectChoiceRoutes,
  ...accountRoutes,
  ...settingsRoutes,
  ...advisorRoutes,
  ...editorRoutes,
};
