import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Application} from '../../api/types';
import {CardList} from '../../components/CardList';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {TextLink} from '../../components/TextLink';
import {TrackerEventRow} from '../../containers/TrackerEventRow';
import {useToday} from '../../context/TodayContext';
import type {IsoDate} from '../../domain/dates';
import {listTrackerEvents, type TrackerEvent} from '../../domain/trackerEvents';
import {formatDate} from '../../i18n/format';
import {layout} from '../../theme';
import {formatMonth, getIsoMonth, MonthCalendar} from './MonthCalendar';
import {ReminderBanner} from './ReminderBanner';

function renderEvent({item}: {item: TrackerEvent}): ReactElement {
  return (
    <RowGroup>
      <TrackerEventRow event={item} />
    </RowGroup>
  );
}

/** A month calendar above the events of that month, or of the selected day. */
export function CalendarView({applications}: {applications: Application[]}): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const [month, setMonth] = useState(getIsoMonth(localDate));
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const events = useMemo(() => listTrackerEvents(applications), [applications]);
  const period = selectedDate ?? month;
  const nextDate = events.find(event => event.isPending && event.date > period)?.date;

  return (
    <CardList
      data={events.filter(event => event.date.startsWith(period))}
      renderItem={renderEvent}
      keyExtractor={event => event.key}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={layout.stack}>
          <ReminderBanner />
          <MonthCalendar
            month={month}
            events={events.filter(event => event.date.startsWith(month))}
            today={localDate}
            selectedDate={selectedDate}
            onDateChange={setSelectedDate}
            onMonthChange={newMonth => {
              setMonth(newMonth);
              setSelectedDate(null);
            }}
          />
        </View>
      }
      ListEmptyComponent={
        <Notice
          tone="neutral"
          icon="calendar-check-outline"
          message={
            selectedDate === null
              ? t('tracker.calendar.emptyMonth', {month: formatMonth(month, t)})
              : t('tracker.calendar.emptyDay', {date: formatDate(selectedDate, t)})
          }>
          {nextDate !== undefined && (
            <TextLink
              icon="arrow-right"
              label={t('tracker.calendar.showNext', {date: formatDate(nextDate, t)})}
              onPress={() => {
                setMonth(getIsoMonth(nextDate));
                setSelectedDate(nextDate);
              }}
            />
          )}
        </Notice>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
