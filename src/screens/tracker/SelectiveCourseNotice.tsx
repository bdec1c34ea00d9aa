import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {useCatalogue} from '../../context/CatalogueContext';
import {mayCloseEarlier} from '../../domain/applicationWindow';
import {findRecord} from '../../domain/catalogue';

/** Renders only for a selective course whose date is its institution's general one. */
export function SelectiveCourseNotice({refId}: {refId: string | null}): ReactNode {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const course = catalogue && refId !== null && findRecord(catalogue, 'course', refId);
  if (!course || !mayCloseEarlier(course)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('catalogue.window.mayCloseEarlier')}
      message={t('tracker.earlyClosingMessage')}
    />
  );
}
