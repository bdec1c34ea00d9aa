import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Application} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DaysLeftRow} from '../../components/DaysLeftRow';
import {Divider} from '../../components/Divider';
import {IconLabel} from '../../components/IconLabel';
import {IconTile} from '../../components/IconTile';
import {Pill} from '../../components/Pill';
import {Touchable} from '../../components/Touchable';
import {useCatalogue} from '../../context/CatalogueContext';
import {useReminders} from '../../context/RemindersContext';
import {useToday} from '../../context/TodayContext';
import {isAwaitingSubmission} from '../../domain/applications';
import {splitIsoDate, type IsoDate} from '../../domain/dates';
import {listReminderOffsets, listUpcomingOffsets} from '../../domain/reminders';
import {findTrackedRecord, isNoLongerListed} from '../../domain/trackedRecords';
import {findNextMilestone} from '../../domain/trackerEvents';
import {formatDate, formatDayAndMonth, joinDetails} from '../../i18n/format';
import {layout, spacing, useTheme} from '../../theme';
import {ChecklistProgress} from './ChecklistProgress';
import {DateChangeNotice} from './DateChangeNotice';
import {STATUS_APPEARANCE} from './statusAppearance';

function formatShortDate(date: IsoDate, today: IsoDate, t: TFunction): string {
  const isThisYear = splitIsoDate(date).year === splitIsoDate(today).year;
  return isThisYear ? formatDayAndMonth(date, t) : formatDate(date, t);
}

function formatDeadline(application: Application, today: IsoDate, t: TFunction): string {
  const {deadline, isDeadlineExpected} = application;
  const date = formatShortDate(deadline, today, t);
  if (!isAwaitingSubmission(application)) {
    return t('tracker.deadlineDate', {date});
  }
  return t(isDeadlineExpected ? 'catalogue.window.expected' : 'tracker.due', {date});
}

function ReminderLabel({application}: {application: Application}): ReactNode {
  const {t} = useTranslation();
  const {status} = useReminders();
  if (listReminderOffsets(application).length === 0 || status === 'permissionDenied') {
    return <IconLabel icon="bell-off-outline" label={t('tracker.reminders.off')} />;
  }
  const offsets = listUpcomingOffsets(application, new Date());
  return offsets.length === 0 ? (
    <IconLabel icon="bell-off-outline" label={t('tracker.reminders.noneLeft')} />
  ) : (
    <IconLabel
      icon="bell-ring-outline"
      label={offsets.map(count => t('tracker.days', {count})).join(', ')}
    />
  );
}

function NextMilestone({application}: {application: Application}): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const event = findNextMilestone(application);
  if (!event?.milestone) {
    return null;
  }
  return (
    <>
      <Divider />
      <DaysLeftRow date={event.date} today={localDate}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {event.milestone.text}
        </AppText>
        <IconLabel
          icon="flag-outline"
          label={t('tracker.due', {date: formatShortDate(event.date, localDate, t)})}
        />
      </DaysLeftRow>
    </>
  );
}

export const ApplicationCard = memo(({application}: {application: Application}): ReactNode => {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const {localDate} = useToday();
  const {id, title, deadline, status, checklist} = application;
  const appearance = STATUS_APPEARANCE[status];
  const isPending = isAwaitingSubmission(application);
  const canRemind = isPending && deadline > localDate;
  return (
    <Card edgeColor={tones[appearance.tone].foreground}>
      {/* The notice's buttons lie outside this one, for screen readers. */}
      <Touchable
        onPress={() => navigation.navigate('ApplicationDetail', {id})}
        style={styles.summary}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <DaysLeftRow date={isPending ? deadline : null} today={localDate}>
              <AppText variant="subtitle" numberOfLines={3}>
                {title}
              </AppText>
              <AppText tone="neutral">
                {joinDetails(
                  findTrackedRecord(catalogue, application)?.providerName,
                  formatDeadline(application, localDate, t),
                )}
              </AppText>
            </DaysLeftRow>
          </View>
          {!isPending && <IconTile {...appearance} size={36} />}
        </View>
        {(canRemind || checklist.length > 0) && (
          <View style={layout.grid}>
            {checklist.length > 0 && <ChecklistProgress checklist={checklist} />}
            {canRemind && <ReminderLabel application={application} />}
          </View>
        )}
        {isNoLongerListed(catalogue, application) && (
          <View style={layout.wrapRow}>
            <Pill tone="warning" icon="archive-outline" label={t('catalogue.noLongerListed')} />
          </View>
        )}
        <NextMilestone application={application} />
      </Touchable>
      <DateChangeNotice application={application} />
    </Card>
  );
});

const styles = StyleSheet.create({
  // The negative margin extends the touch target over the card's padding.
  summary: {gap: spacing.md, margin: -spacing.md, padding: spacing.md},
});
