import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course, Institution} from '../../api/types';
import {Button} from '../../components/Button';
import {SectionHeader} from '../../components/SectionHeader';
import {CourseCard} from '../../containers/recordCards/CourseCard';
import {sortCoursesByRelevance} from '../../domain/courseRanking';
import {useEligibility} from '../../hooks/useEligibility';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';

const PREVIEW_COURSE_COUNT = 3;

export function InstitutionCourses({
  institution,
  courses,
}: {
  institution: Institution;
  courses: Course[];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const role = useAppSelector(selectRole);
  const sortedCourses = sortCoursesByRelevance(courses, role, useEligibility());
  return (
    <>
      <SectionHeader title={t('catalogue.kinds.course')} />
      {sortedCourses.slice(0, PREVIEW_COURSE_COUNT).map(course => (
        <CourseCard key={course.id} course={course} />
      ))}
      {courses.length > PREVIEW_COURSE_COUNT && (
        <Button
          variant="outlined"
          label={t('courses.institution.allCourses', {count: courses.length})}
          onPress={() =>
            navigation.navigate('CourseList', {
              title: institution.name,
              courseIds: sortedCourses.map(course => course.id),
            })
          }
        />
      )}
    </>
  );
}
