import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import type {Catalogue} from '../../domain/catalogue';
import type {ChosenSubjects} from '../../domain/chosenSubjects';
import {RequiredSubjects} from './RequiredSubjects';
import {resolveTarget, type Target} from './target';

interface TargetSubjectsProps {
  catalogue: Catalogue;
  target: Target;
  choice: ChosenSubjects;
}

export function TargetSubjects({catalogue, target, choice}: TargetSubjectsProps): ReactNode {
  const {t} = useTranslation();
  const resolvedTarget = resolveTarget(catalogue, target);
  if (resolvedTarget === null) {
    return (
      <EmptyState
        title={t('subjectChoice.target.emptyTitle')}
        message={t('subjectChoice.target.emptyMessage')}
      />
    );
  }
  const {career, courses} = resolvedTarget;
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
