import type {FeatureRoutes} from '../../navigation/types';
import {CourseDetailScreen} from './CourseDetailScreen';
import {CourseListScreen} from './CourseListScreen';
import {InstitutionDetailScreen} from './InstitutionDetailScreen';

export const coursesRoutes: FeatureRoutes = {
  CourseDetail: CourseDetailScreen,
  CourseList: CourseListScreen,
  InstitutionDetail: InstitutionDetailScreen,
};
