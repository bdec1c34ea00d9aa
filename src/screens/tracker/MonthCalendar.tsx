import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {createRequiredContext} from '../../context/createRequiredContext';
import {splitIsoDate, type IsoDate} from '../../domain/dates';
import type {TrackerEvent} from '../../domain/trackerEvents';
import {layout, MIN_TOUCH_SIZE, spacing} from '../../theme';
import {CalendarDay, MARKERS} from './CalendarDay';

// The library reads its theme once, so every colour comes from the components passed to it.
const CALENDAR_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};
// Seven touch targets, plus the screen's padding, the card's border and the library's padding.
const MIN_INSET_WINDOW_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (spacing.lg + 1 + 5);

/** A month as `YYYY-MM`. */
export type IsoMonth = string;

interface MonthCalendarProps {
  month: IsoMonth;
  /** The events of `month`. */
  events: TrackerEvent[];
  today: IsoDate;
  selectedDate: IsoDate | null;
  onMonthChange: (month: IsoMonth) => void;
  onDateChange: (date: IsoDate | null) => void;
}

// The library passes a day component only its own props, and remounts one that is defined inline.
const [CalendarContext, useCalendarProps] =
  createRequiredContext<MonthCalendarProps>('CalendarContext');

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** "September 2027" */
export function formatMonth(isoMonth: IsoMonth, t: TFunction): string {
  const {year, month} = splitIsoDate(`${isoMonth}-01`);
  return `${t('tracker.calendar.months', {returnObjects: true})[month - 1]} ${year}`;
}

function Day({date}: {date?: DateData}): ReactNode {
  const {events, today, selectedDate, onDateChange} = useCalendarProps();
  if (date === undefined) {
    return null;
  }
  const {dateString} = date;
  const isSelected = dateString === selectedDate;
  return (
    <CalendarDay
      date={dateString}
      events={events.filter(event => event.date === dateString)}
      isToday={dateString === today}
      isSelected={isSelected}
      onPress={() => onDateChange(isSelected ? null : dateString)}
    />
  );
}

function WeekdayNames(): ReactNode {
  const {t} = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {t('tracker.calendar.weekdays', {returnObjects: true}).map((name, index) => (
        <AppText
          key={index}
          variant="captionStrong"
          tone="neutral"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={layout.fill}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const {t} = useTranslation();
  const {month, onMonthChange} = props;
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;

  function addMonths(monthCount: number): void {
    onMonthChange(dayjs(month).add(monthCount, 'month').format('YYYY-MM'));
  }

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <View style={layout.spreadRow}>
        <IconButton
          icon="chevron-left"
          label={t('tracker.calendar.previousMonth')}
          onPress={() => addMonths(-1)}
        />
        <AppText role="heading" aria-live="polite" variant="title" isCentered style={layout.fill}>
          {formatMonth(month, t)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('tracker.calendar.nextMonth')}
          onPress={() => addMonths(1)}
        />
      </View>
      <CalendarContext value={props}>
        {/* Without the key, the library announces each new month in English. */}
        <Calendar
          key={month}
          initialDate={`${month}-01`}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayNames}
          dayComponent={Day}
        />
      </CalendarContext>
      <View style={[layout.wrapRow, styles.legend]}>
        {MARKERS.map(({type, icon, tone}) => (
          <View key={type} style={layout.tightRow}>
            <Icon name={icon} tone={tone} size={12} />
            <AppText variant="caption" tone="neutral">
              {t(`tracker.calendar.markers.${type}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: 0},
  fullWidth: {marginHorizontal: -spacing.lg, borderRadius: 0},
  weekdays: {flexDirection: 'row', paddingBottom: spacing.xs},
  legend: {justifyContent: 'center', columnGap: spacing.lg, paddingHorizontal: spacing.md},
});
