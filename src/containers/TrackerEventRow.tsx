import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Application} from '../api/types';
import {DateTile} from '../components/DateTile';
import {DaysLeftPill} from '../components/DaysLeftPill';
import {ListRow} from '../components/ListRow';
import {useCatalogue} from '../context/CatalogueContext';
import {useToday} from '../context/TodayContext';
import {countDoneItems, isAwaitingSubmission} from '../domain/applications';
import type {Catalogue} from '../domain/catalogue';
import {countDaysBetween, type IsoDate} from '../domain/dates';
import {
  findTrackedRecord,
  getChangedClosingDate,
  getEarlierClosingDate,
  isNoLongerListed,
} from '../domain/trackedRecords';
import type {TrackerEvent} from '../domain/trackerEvents';
import {joinDetails} from '../i18n/format';
import {getDeadlineTone} from '../theme/appearance';

/** Returns the most important fact about an application, since a row has room for one. */
function formatSummary(
  application: Application,
  catalogue: Catalogue | null,
  today: IsoDate,
  t: TFunction,
): string {
  const {status, checklist, isDeadlineExpected} = application;
  if (!isAwaitingSubmission(application)) {
    return t(`tracker.statuses.${status}`);
  }
  if (isNoLongerListed(catalogue, application)) {
    return t('catalogue.noLongerListed');
  }
  const record = findTrackedRecord(catalogue, application);
  if (getChangedClosingDate(application, record) !== null) {
    return t('tracker.dateChange.title');
  }
  if (getEarlierClosingDate(application, record, today) !== null) {
    return t('tracker.dateChange.lateTitle');
  }
  if (isDeadlineExpected) {
    return t('tracker.expectedDate');
  }
  const doneCount = countDoneItems(checklist);
  return doneCount === 0
    ? t(`tracker.statuses.${status}`)
    : t('tracker.checklist.stepsDone', {doneCount, count: checklist.length});
}

/** A deadline or milestone, which opens its application. */
export function TrackerEventRow({event}: {event: TrackerEvent}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const {localDate, sastDate} = useToday();
  const {application, milestone, date, isPending} = event;
  const tone = isPending ? getDeadlineTone(countDaysBetween(localDate, date)) : 'neutral';
  return (
    <ListRow
      leading={<DateTile date={date} tone={tone} />}
      title={milestone?.text ?? application.title}
      subtitle={joinDetails(
        findTrackedRecord(catalogue, application)?.providerName,
        milestone ? application.title : formatSummary(application, catalogue, sastDate, t),
        milestone?.done && t('common.done'),
      )}
      trailing={isPending ? <DaysLeftPill date={date} today={localDate} /> : undefined}
      onPress={() => navigation.navigate('ApplicationDetail', {id: application.id})}
    />
  );
}
