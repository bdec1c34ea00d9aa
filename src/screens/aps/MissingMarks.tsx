import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScrollBody';
import type {Mark} from '../../domain/subjects';
import {ApsSummary} from './ApsSummary';
import {useOpenCalculator} from './useOpenCalculator';

/** The body of a screen that needs a complete result, while `marks` is empty or incomplete. */
export function MissingMarks({marks}: {marks: readonly Mark[]}): ReactNode {
  const {t} = useTranslation();
  const openCalculator = useOpenCalculator();
  const state = marks.length > 0 ? 'incomplete' : 'none';
  return (
    <ScrollBody>
      {marks.length > 0 && <ApsSummary marks={marks} />}
      <EmptyState
        title={t(`aps.missingMarks.${state}.title`)}
        message={t(`aps.missingMarks.${state}.message`)}
        action={{label: t(`aps.missingMarks.${state}.action`), onPress: openCalculator}}
      />
    </ScrollBody>
  );
}
