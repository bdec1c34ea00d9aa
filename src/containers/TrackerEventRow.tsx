import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Application} from '../api/types';
import {AppText} from '../components/AppText';
import {DateTile} from '../components/DateTile';
import {DaysLeftRow} from '../components/DaysLeftRow';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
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
import {layout, spacing} from '../theme';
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
    <Touchable
      onPress={() => navigation.navigate('ApplicationDetail', {id: application.id})}
      style={[layout.row, styles.row]}>
      <DateTile date={date} tone={tone} />
      <View style={layout.fill}>
        <DaysLeftRow date={isPending ? date : null} today={localDate}>
          <AppText variant="subtitle">{milestone?.text ?? application.title}</AppText>
          <AppText tone="neutral">
            {joinDetails(
              findTrackedRecord(catalogue, application)?.providerName,
              milestone ? application.title : formatSummary(application, catalogue, sastDate, t),
              milestone?.done && t('common.done'),
            )}
          </AppText>
        </DaysLeftRow>
      </View>
      {!isPending && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
});
