import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {countDaysBetween, type IsoDate} from '../domain/dates';
import {useScaledWindowWidth} from '../hooks/useScaledWindowWidth';
import {layout} from '../theme';
import {getDeadlineTone} from '../theme/appearance';
import {Pill} from './Pill';

const SINGLE_ROW_MIN_WIDTH = 340;

interface DaysLeftRowProps {
  /** Null once the date no longer applies. */
  date: IsoDate | null;
  today: IsoDate;
  children: ReactNode;
}

function DaysLeftPill({dayCount}: {dayCount: number}): ReactNode {
  const {t} = useTranslation();
  const tone = getDeadlineTone(dayCount);
  if (dayCount < 0) {
    return <Pill tone={tone} icon="alert-circle" label={t('tracker.overdue')} />;
  }
  const label = dayCount === 0 ? t('tracker.today') : t('tracker.days', {count: dayCount});
  return <Pill tone={tone} label={label} />;
}

/** Shows the days until `date` beside `children`, or under them where both do not fit. */
export function DaysLeftRow({date, today, children}: DaysLeftRowProps): ReactNode {
  const isSingleRow = useScaledWindowWidth() >= SINGLE_ROW_MIN_WIDTH;
  return (
    <View style={isSingleRow ? layout.spreadRow : layout.tightStack}>
      <View style={isSingleRow && layout.fill}>{children}</View>
      {date !== null && (
        <View style={layout.tightRow}>
          <DaysLeftPill dayCount={countDaysBetween(today, date)} />
        </View>
      )}
    </View>
  );
}
