import dayjs from 'dayjs';

import type {Application} from '../../src/api/types';
import {createI18n} from '../../src/i18n';
import {createReminderService} from '../../src/services/reminders/reminderService';
import {createAppStore} from '../../src/store';
import {saveApplication} from '../../src/store/applications';
import {FakeNotifier} from '../fakes/FakeNotifier';

const englishT = createI18n().t;

/** Returns the local time of each scheduled notification as `YYYY-MM-DD HH:mm`, earliest first. */
export function listFireTimes(notifier: FakeNotifier) {
  return [...notifier.scheduled.values()]
    .map(({fireAt}) => dayjs(fireAt).format('YYYY-MM-DD HH:mm'))
    .sort();
}

/** Creates a store and a reminder service. Passing an earlier `notifier` simulates a restart. */
export function createReminderContext(applications: Application[], notifier = new FakeNotifier()) {
  const store = createAppStore();
  applications.forEach(application => store.dispatch(saveApplication(application)));
  const onStatusChange = jest.fn();
  const service = createReminderService(store, notifier, onStatusChange);
  const reconcileReminders = (t = englishT) => service.reconcileReminders({catalogue: null, t});
  return {store, notifier, onStatusChange, reconcileReminders};
}

/** Returns a context whose first reconciliation has finished. */
export async function scheduleReminders(applications: Application[], notifier?: FakeNotifier) {
  const context = createReminderContext(applications, notifier);
  await context.reconcileReminders();
  return context;
}
