import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Application} from '../../api/types';
import {useCatalogue} from '../../context/CatalogueContext';
import {useToday} from '../../context/TodayContext';
import {
  findTrackedRecord,
  getCatalogueDeadline,
  getChangedClosingDate,
  getEarlierClosingDate,
} from '../../domain/trackedRecords';
import {ClosingDateNotice} from './ClosingDateNotice';
import {useUpdateApplication} from './useUpdateApplication';

/** Offers the tracked record's closing date while that is new or precedes the deadline. */
export function DateChangeNotice({application}: {application: Application}): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const updateApplication = useUpdateApplication(application.id);
  const record = findTrackedRecord(useCatalogue(), application);
  const change = record && getCatalogueDeadline(record.window, sastDate);
  const isNew = getChangedClosingDate(application, record) !== null;
  const isEarlier = getEarlierClosingDate(application, record, sastDate) !== null;
  if (change === null || !(isNew || isEarlier)) {
    return null;
  }
  const {catalogueClosesOn} = change;
  return (
    <ClosingDateNotice
      tone={isEarlier ? 'danger' : 'warning'}
      title={t(isNew ? 'tracker.dateChange.title' : 'tracker.dateChange.lateTitle')}
      closesOn={catalogueClosesOn}
      onAccept={() => updateApplication(change)}
      onDecline={isNew ? () => updateApplication({catalogueClosesOn}) : undefined}
    />
  );
}
