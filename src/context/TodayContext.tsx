import {useEffect, useState, type ReactNode} from 'react';
import {shallowEqual} from 'react-redux';

import {getLocalDate, getSastDate, type IsoDate} from '../domain/dates';
import {subscribeToForeground} from '../platform/appState';
import {createRequiredContext} from './createRequiredContext';

const CHECK_INTERVAL_MILLISECONDS = 30_000;

interface Today {
  /** For catalogue windows. */
  sastDate: IsoDate;
  /** For the user's own deadlines. */
  localDate: IsoDate;
}

const [TodayContext, useToday] = createRequiredContext<Today>('TodayContext');
export {useToday};

function getToday(): Today {
  const now = new Date();
  return {sastDate: getSastDate(now), localDate: getLocalDate(now)};
}

/** Provides the date, and renders its consumers again when the day changes. */
export function TodayProvider({children}: {children: ReactNode}): ReactNode {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    function updateToday(): void {
      if (!shallowEqual(today, getToday())) {
        setToday(getToday());
      }
    }
    const timer = setInterval(updateToday, CHECK_INTERVAL_MILLISECONDS);
    const unsubscribe = subscribeToForeground(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
