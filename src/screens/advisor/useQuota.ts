import {useEffect} from 'react';

import type {Quota} from '../../domain/advisor/quota';
import {subscribeToForeground} from '../../platform/appState';
import {selectQuota, setQuota} from '../../store/advisor';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

/** Returns the known quota until its reset time, and null from then. */
export function useQuota(): Quota | null {
  const dispatch = useAppDispatch();
  const quota = useAppSelector(selectQuota);

  useEffect(() => {
    if (quota === null) {
      return;
    }
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(
        () => dispatch(setQuota(null)),
        Math.max(0, Date.parse(quota.resetsAt) - Date.now()),
      );
    let timer = startTimer();
    // A timer does not count the time for which the phone sleeps.
    const unsubscribe = subscribeToForeground(() => {
      clearTimeout(timer);
      timer = startTimer();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [dispatch, quota]);

  return quota;
}
