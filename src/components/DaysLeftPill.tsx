import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {countDaysBetween, type IsoDate} from '../domain/dates';
import {getDeadlineTone} from '../theme/appearance';
import {TrailingPill} from './TrailingPill';

export function DaysLeftPill({date, today}: {date: IsoDate; today: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const count = countDaysBetween(today, date);
  const tone = getDeadlineTone(count);
  if (count < 0) {
    return <TrailingPill tone={tone} icon="alert-circle" label={t('tracker.overdue')} />;
  }
  const label = count === 0 ? t('tracker.today') : t('tracker.days', {count});
  return <TrailingPill tone={tone} label={label} />;
}
