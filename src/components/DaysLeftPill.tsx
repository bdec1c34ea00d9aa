import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {countDaysBetween, type IsoDate} from '../domain/dates';
import {getDeadlineTone} from '../theme/appearance';
import {Pill} from './Pill';

export function DaysLeftPill({date, today}: {date: IsoDate; today: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const count = countDaysBetween(today, date);
  const tone = getDeadlineTone(count);
  if (count < 0) {
    return <Pill tone={tone} icon="alert-circle" label={t('tracker.overdue')} />;
  }
  return <Pill tone={tone} label={count === 0 ? t('tracker.today') : t('tracker.days', {count})} />;
}
