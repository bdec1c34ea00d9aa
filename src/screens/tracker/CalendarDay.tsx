import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {splitIsoDate, type IsoDate} from '../../domain/dates';
import type {TrackerEvent} from '../../domain/trackerEvents';
import {formatDate} from '../../i18n/format';
import {radius, spacing, useTheme} from '../../theme';
import type {Appearance} from '../../theme/appearance';

// Each marker has its own shape, so that colour is not the only signal.
export const MARKERS = [
  {type: 'deadline', icon: 'circle', tone: 'danger'},
  {type: 'milestone', icon: 'rhombus', tone: 'info'},
  {type: 'finished', icon: 'check-bold', tone: 'neutral'},
] as const satisfies (Appearance & {type: string})[];

interface CalendarDayProps {
  date: IsoDate;
  events: TrackerEvent[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function getMarkerType({isPending, milestone}: TrackerEvent): (typeof MARKERS)[number]['type'] {
  if (!isPending) {
    return 'finished';
  }
  return milestone === null ? 'deadline' : 'milestone';
}

export function CalendarDay({
  date,
  events,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const markerTypes = events.map(getMarkerType);
  const hasEvents = events.length > 0;
  const dateText = formatDate(date, t);
  const selectedColor = isSelected ? colors.onPrimary : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={
        hasEvents ? t('tracker.calendar.day', {date: dateText, count: events.length}) : dateText
      }
      onPress={onPress}
      style={[
        styles.day,
        hasEvents && {backgroundColor: tones.primary.container},
        isToday && {borderColor: colors.primary},
        isSelected && {backgroundColor: colors.primary},
      ]}>
      <AppText
        variant={hasEvents || isToday ? 'bodyStrong' : 'body'}
        color={selectedColor}
        maxFontSizeMultiplier={1.6}>
        {splitIsoDate(date).day}
      </AppText>
      <View style={styles.markers}>
        {MARKERS.filter(({type}) => markerTypes.includes(type)).map(({type, icon, tone}) => (
          <Icon key={type} name={icon} tone={tone} color={selectedColor} size={10} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  markers: {position: 'absolute', bottom: 1, flexDirection: 'row'},
});
