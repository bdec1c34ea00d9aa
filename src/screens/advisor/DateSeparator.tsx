import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {useToday} from '../../context/TodayContext';
import {countDaysBetween, type IsoDate} from '../../domain/dates';
import {formatDate} from '../../i18n/format';

export function DateSeparator({date}: {date: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const labelsByDaysAgo = [t('advisor.today'), t('advisor.yesterday')];
  return (
    <AppText variant="caption" tone="neutral" isCentered>
      {labelsByDaysAgo[countDaysBetween(date, localDate)] ?? formatDate(date, t)}
    </AppText>
  );
}
