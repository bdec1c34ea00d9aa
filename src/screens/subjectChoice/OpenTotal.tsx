import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import type {CourseAvailability} from '../../domain/subjectChoice';
import {formatOpenTotal} from './subjectChoiceText';

export function OpenTotal({availability}: {availability: CourseAvailability}): ReactNode {
  const {t} = useTranslation();
  const label = formatOpenTotal(availability, t);
  return (
    <>
      <AppText variant="bodyStrong" aria-live="polite">
        {label}
      </AppText>
      <ProgressBar
        label={label}
        fraction={availability.openCount / Math.max(1, availability.totalCount)}
      />
      <AppText variant="caption" tone="neutral">
        {t('subjectChoice.results.bySubject')}
      </AppText>
    </>
  );
}
