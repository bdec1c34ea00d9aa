// Locale data differs between phones and lacks isiZulu and isiXhosa, so `Intl` is not used.
import dayjs from 'dayjs';
import type {TFunction} from 'i18next';

import {countDaysBetween, getLocalDate, splitIsoDate, type IsoDate} from '../domain/dates';

const NO_BREAK_SPACE = '\u00a0';

export function formatShortMonth(date: IsoDate, t: TFunction): string {
  const {month} = splitIsoDate(date);
  // One element by its key: `returnObjects` would translate all twelve on each call.
  return t(`dates.shortMonths.${month - 1}`, {defaultValue: String(month)});
}

/** "30 Sep" */
export function formatDayAndMonth(date: IsoDate, t: TFunction): string {
  return `${splitIsoDate(date).day} ${formatShortMonth(date, t)}`;
}

/** "30 Sep 2027" */
export function formatDate(date: IsoDate, t: TFunction): string {
  return `${formatDayAndMonth(date, t)} ${splitIsoDate(date).year}`;
}

/** "08:12" */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "today, 08:12", "yesterday, 18:40" or "30 Sep 2027" */
export function formatTimestamp(timestamp: string, localDate: IsoDate, t: TFunction): string {
  const date = getLocalDate(new Date(timestamp));
  switch (countDaysBetween(date, localDate)) {
    case 0:
      return t('dates.todayAt', {time: formatTime(timestamp)});
    case 1:
      return t('dates.yesterdayAt', {time: formatTime(timestamp)});
    default:
      return formatDate(date, t);
  }
}

/** "R25 000" */
export function formatRand(amount: number): string {
  return `R${String(amount).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE)}`;
}

/** "340 KB" or "2.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1e6
    ? `${Math.ceil(sizeBytes / 1e3)} KB`
    : `${(sizeBytes / 1e6).toFixed(1)} MB`;
}

/** "A, B and C" or "A, B or C" */
export function formatList(items: string[], conjunction: 'and' | 'or', t: TFunction): string {
  if (items.length <= 1) {
    return items.join('');
  }
  const parts = {first: items.slice(0, -1).join(', '), last: items[items.length - 1]};
  return t(conjunction === 'and' ? 'common.listAnd' : 'common.listOr', parts);
}

/** "UP · Degree", leaving out absent parts. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
