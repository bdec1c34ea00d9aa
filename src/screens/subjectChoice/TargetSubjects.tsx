import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {findRecord, getCareerCourses, type Catalogue} from '../../domain/catalogue';
import type {ChosenSubjects} from '../../domain/chosenSubjects';
import {isUndergraduateCourse} from '../../domain/eligibility';
import {RequiredSubjects} from './RequiredSubjects';
import type {Target} from './TargetPicker';

interface TargetSubjectsProps {
  catalogue: Catalogue;
  target: Target;
  choice: ChosenSubjects;
}

export function TargetSubjects({
  catalogue,
  target: {careerId, field},
  choice,
}: TargetSubjectsProps): ReactNode {
  const {t} = useTranslation();
  const career = careerId ? findRecord(catalogue, 'career', careerId) : undefined;
  if (!career && !field) {
    return (
      <EmptyState
        title={t('subjectChoice.target.emptyTitle')}
        message={t('subjectChoice.target.emptyMessage')}
      />
    );
  }
  const targetCourses = career
    ? getCareerCourses(catalogue, career)
    : catalogue.courses.filter(course => course.field === field);
  const courses = targetCourses.filter(isUndergraduateCourse);
  return (
    <>
      {courses.length > 0 ? (
        <RequiredSubjects courses={courses} choice={choice} />
      ) : (
        <Notice
          tone="info"
          icon="sign-direction"
          title={t('subjectChoice.target.noCoursesTitle')}
          message={career?.qualifications ?? t('subjectChoice.target.noCoursesMessage')}
        />
      )}
      {career?.schoolSubjects ? (
        <Notice
          tone="primary"
          icon="book-open-variant"
          title={t('subjectChoice.target.useful')}
          message={career.schoolSubjects}
        />
      ) : null}
    </>
  );
}
