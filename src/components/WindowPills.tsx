import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getWindowStatus, isClosingSoon, type ApplicationWindow} from '../domain/applicationWindow';
import {countDaysBetween, type IsoDate} from '../domain/dates';
import {formatClosingDate} from '../i18n/catalogueText';
import {formatDayAndMonth} from '../i18n/format';
import {getDeadlineTone} from '../theme/appearance';
import {Pill} from './Pill';

export interface WindowProps {
  window: ApplicationWindow;
  /** The date in South Africa. */
  today: IsoDate;
}

export function WindowStatusPill({window, today}: WindowProps): ReactNode {
  const {t} = useTranslation();
  const status = getWindowStatus(window, today);
  if (status === 'unannounced' || status === 'closed') {
    return <Pill tone="neutral" label={t(`catalogue.window.${status}`)} />;
  }
  if (window.opensOn === null) {
    // Without an opening date, it is not known that applications have opened.
    return <Pill tone="primary" label={formatClosingDate(window, today, t)} />;
  }
  return status === 'open' ? (
    <Pill tone="success" label={t('catalogue.window.open')} />
  ) : (
    <Pill
      tone="info"
      label={t('catalogue.window.opens', {date: formatDayAndMonth(window.opensOn, t)})}
    />
  );
}

export function ClosingSoonPill({window, today}: WindowProps): ReactNode {
  const {t} = useTranslation();
  if (window.closesOn === null || !isClosingSoon(window, today)) {
    return null;
  }
  const count = countDaysBetween(today, window.closesOn);
  const label =
    count === 0 ? t('catalogue.window.closesToday') : t('catalogue.window.daysLeft', {count});
  return <Pill tone={getDeadlineTone(count)} icon="clock-outline" label={label} />;
}
