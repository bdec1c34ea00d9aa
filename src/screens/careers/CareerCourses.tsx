import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Career} from '../../api/types';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {CourseCard} from '../../containers/recordCards/CourseCard';
import {getCareerCourses, type Catalogue} from '../../domain/catalogue';
import {sortCoursesByAudience, sortCoursesByEligibility} from '../../domain/courseRanking';
import {useEligibility} from '../../hooks/useEligibility';
import type {RootNavigation} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';

const PREVIEW_COUNT = 3;

export function CareerCourses({
  career,
  catalogue,
}: {
  career: Career;
  catalogue: Catalogue;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const role = useAppSelector(selectRole);
  const eligibilityByCourseId = useEligibility();
  const courses = sortCoursesByAudience(
    sortCoursesByEligibility(getCareerCourses(catalogue, career), eligibilityByCourseId),
    role,
  );
  const seeAllAction = {
    label: t('careers.courses.all', {total: courses.length}),
    onPress: () =>
      navigation.navigate('CourseList', {
        title: career.title,
        courseIds: courses.map(({id}) => id),
      }),
  };
  return (
    <>
      <SectionHeader
        title={t('careers.courses.title')}
        action={courses.length > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      {courses.slice(0, PREVIEW_COUNT).map(course => (
        <CourseCard key={course.id} course={course} />
      ))}
      {courses.length === 0 && (
        <Notice
          tone="info"
          icon="school-outline"
          title={t('careers.courses.emptyTitle')}
          message={t('careers.courses.emptyMessage')}
        />
      )}
    </>
  );
}
