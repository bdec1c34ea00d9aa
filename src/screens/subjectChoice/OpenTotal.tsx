import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {getOpenFraction, type CourseAvailability} from '../../domain/subjectChoice';

interface OpenTotalProps {
  label: string;
  availability: CourseAvailability;
}

export function OpenTotal({label, availability}: OpenTotalProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="bodyStrong" aria-live="polite">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={getOpenFraction(availability)} />
      <AppText variant="caption" tone="neutral">
        {t('subjectChoice.results.bySubject')}
      </AppText>
    </>
  );
}
