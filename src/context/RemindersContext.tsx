import {useCallback, useEffect, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {subscribeToForeground} from '../platform/appState';
import {createReminderService, type ReminderStatus} from '../services/reminders/reminderService';
import type {RootState} from '../store';
import {selectApplications} from '../store/applications';
import {useAppSelector} from '../store/hooks';
import {selectLanguage} from '../store/profile';
import {useCatalogue, useCatalogueStatus} from './CatalogueContext';
import {createRequiredContext} from './createRequiredContext';
import {usePlatformServices} from './PlatformContext';
import {useToday} from './TodayContext';

interface Reminders {
  status: ReminderStatus;
  reconcileReminders: () => void;
}

const [RemindersContext, useReminders] = createRequiredContext<Reminders>('RemindersContext');
export {useReminders};

/** Reconciles reminders at launch, on foreground, and when anything that they depend on changes. */
export function RemindersProvider({children}: {children: ReactNode}): ReactNode {
  const {i18n} = useTranslation();
  const store = useStore<RootState>();
  const {notifier} = usePlatformServices();
  const catalogue = useCatalogue();
  const {isReadingCache} = useCatalogueStatus();
  const {localDate} = useToday();
  const applications = useAppSelector(selectApplications);
  const language = useAppSelector(selectLanguage);
  const [status, setStatus] = useState<ReminderStatus>('ok');
  const [service] = useState(() => createReminderService(store, notifier, setStatus));

  const reconcileReminders = useCallback(() => {
    // Titles name the institution, so a run before the cache is read would replace them twice.
    if (!isReadingCache) {
      service.reconcileReminders({catalogue, t: i18n.getFixedT(language)});
    }
  }, [catalogue, i18n, isReadingCache, language, service]);

  useEffect(reconcileReminders, [reconcileReminders, applications, localDate]);
  // The permission and the time zone can change while the app is in the background.
  useEffect(
    () => subscribeToForeground(isForeground => isForeground && reconcileReminders()),
    [reconcileReminders],
  );

  const reminders = useMemo(() => ({status, reconcileReminders}), [status, reconcileReminders]);
  return <RemindersContext value={reminders}>{children}</RemindersContext>;
}
