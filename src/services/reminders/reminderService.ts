import type {TFunction} from 'i18next';

import type {Catalogue} from '../../domain/catalogue';
import {listExpectedReminders} from '../../domain/reminders';
import type {NotificationPermission, Notifier} from '../../platform/types';
import type {AppStore} from '../../store';
import {selectApplications} from '../../store/applications';
import {recordPermissionRequest, selectHasRequestedPermission} from '../../store/reminders';
import {buildNotification, parseReminderKey, type ReminderNotification} from './notifications';

// Notifee rejects a time that has passed when the call reaches it.
const SCHEDULING_MARGIN_MILLISECONDS = 5_000;

export type ReminderStatus = 'ok' | 'permissionDenied' | 'failed';

/** What the text of a notification depends on, besides its application. */
interface TextSources {
  catalogue: Catalogue | null;
  t: TFunction;
}

export interface ReminderService {
  /** Makes the scheduled notifications match the store. Runs are serial, and never reject. */
  reconcileReminders(textSources: TextSources): Promise<void>;
}

/** Makes every call, whichever of them reject, and returns the number that did. */
async function callEach<Item>(items: Item[], call: (item: Item) => Promise<void>): Promise<number> {
  const results = await Promise.allSettled(items.map(call));
  return results.filter(result => result.status === 'rejected').length;
}

export function createReminderService(
  store: AppStore,
  notifier: Notifier,
  onStatusChange: (status: ReminderStatus) => void,
): ReminderService {
  let status: ReminderStatus = 'ok';
  let lastRun = Promise.resolve();
  // An Android force stop deletes the app's alarms while `getScheduledIds` still lists them, so
  // each process schedules every notification once. Scheduling an existing id replaces it.
  const idsScheduledByProcess = new Set<string>();

  async function resolvePermission(isNeeded: boolean): Promise<NotificationPermission> {
    const reported = await notifier.getPermission();
    // Android reports `denied` before the first request too.
    const hasRequested = selectHasRequestedPermission(store.getState());
    const permission = reported === 'denied' && !hasRequested ? 'undetermined' : reported;
    if (permission !== 'undetermined' || !isNeeded) {
      return permission;
    }
    const answer = await notifier.requestPermission();
    store.dispatch(recordPermissionRequest());
    return answer;
  }

  async function applyChanges({catalogue, t}: TextSources): Promise<ReminderStatus> {
    const scheduledIds = await notifier.getScheduledIds();
    const now = new Date();
    const upcoming: ReminderNotification[] = [];
    // These are due but perhaps undelivered. They cannot be scheduled again, so any version stays.
    const dueKeys = new Set<string>();
    for (const reminder of listExpectedReminders(selectApplications(store.getState()), now)) {
      if (reminder.fireAt.getTime() > now.getTime() + SCHEDULING_MARGIN_MILLISECONDS) {
        upcoming.push(buildNotification(reminder, catalogue, t));
      } else {
        dueKeys.add(reminder.key);
      }
    }

    const upcomingIds = new Set(upcoming.map(({id}) => id));
    const staleIds = scheduledIds.filter(
      id => !upcomingIds.has(id) && !dueKeys.has(parseReminderKey(id)),
    );
    // Cancelling first keeps the count within the system's limit.
    let failureCount = await callEach(staleIds, id => notifier.cancel(id));

    const permission = await resolvePermission(upcoming.length > 0);
    if (permission === 'denied') {
      return 'permissionDenied';
    }
    const missing = upcoming.filter(
      ({id}) => !scheduledIds.includes(id) || !idsScheduledByProcess.has(id),
    );
    if (missing.length > 0) {
      await notifier.createChannel(t('tracker.notification.channel'));
      failureCount += await callEach(missing, async ({id, fireAt, title, body}) => {
        await notifier.schedule(id, fireAt, title, body);
        idsScheduledByProcess.add(id);
      });
    }
    return failureCount === 0 ? 'ok' : 'failed';
  }

  return {
    reconcileReminders(textSources) {
      lastRun = lastRun.then(async () => {
        const previousStatus = status;
        status = await applyChanges(textSources).catch(() => 'failed' as const);
        if (status !== previousStatus) {
          onStatusChange(status);
        }
      });
      return lastRun;
    },
  };
}
