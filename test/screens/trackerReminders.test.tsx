import {act, screen, waitFor} from '@testing-library/react-native';

import {buildApplication} from '../factories/applications';
import type {FakeNotifier} from '../fakes/FakeNotifier';
import {listFireTimes} from '../support/reminders';
import {restartApp} from '../support/renderApp';
import {renderTracker} from '../support/tracker';
import {pressButton, returnToApp, setSwitch} from '../support/userActions';

const LLB = buildApplication({title: 'LLB'});

describe('reminders', () => {
  async function enableFirstReminder(notifierState: Partial<FakeNotifier>) {
    const {services} = await renderTracker([{...LLB, remind7d: false, remind1d: false}]);
    const notifier = Object.assign(services.notifier, notifierState);
    await pressButton(/LLB/);
    await setSwitch('1 day before', true);
    await pressButton('Back');
    return notifier;
  }

  it('cancels a reminder that is switched off', async () => {
    const {notifier} = (await renderTracker([LLB])).services;
    await pressButton(/LLB/);

    await setSwitch('7 days before', false);

    expect(listFireTimes(notifier)).toEqual(['2027-09-29 09:00']);
  });

  it('links to the system settings when permission is denied', async () => {
    const notifier = await enableFirstReminder({permissionAnswer: 'denied'});

    await pressButton('Open settings');

    expect(notifier.settingsOpenCount).toBe(1);
    expect(screen.getByRole('button', {name: /LLB/})).toHaveTextContent(/Reminders off/);
  });

  it('schedules what is due when permission is granted later', async () => {
    const notifier = await enableFirstReminder({permissionAnswer: 'denied'});
    await screen.findByText('Notifications are off');

    notifier.permission = 'granted';
    await returnToApp();

    expect(notifier.scheduled.size).toBe(1);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('offers a retry when scheduling fails', async () => {
    const notifier = await enableFirstReminder({pendingFailureCount: Infinity});
    await screen.findByText('Reminders need attention');

    notifier.pendingFailureCount = 0;
    await pressButton('Try again');

    expect(notifier.scheduled.size).toBe(1);
  });
});

describe('pressing a notification', () => {
  async function renderWithNotification() {
    const context = await renderTracker([LLB]);
    const {notifier} = context.services;
    await waitFor(() => expect(notifier.scheduled.size).toBe(2));
    return {context, notifier, id: (await notifier.getScheduledIds())[0]!};
  }

  it('opens its application', async () => {
    const {notifier, id} = await renderWithNotification();

    await act(async () => notifier.pressListener!(id));

    expect(screen.getByRole('heading', {name: 'LLB'})).toBeVisible();
  });

  it('opens its application from a cold start', async () => {
    const {context, notifier, id} = await renderWithNotification();

    notifier.initialPressId = id;
    await restartApp(context);

    expect(await screen.findByRole('heading', {name: 'LLB'})).toBeVisible();
  });

  it('is ignored when a later launch repeats it', async () => {
    const {context, notifier, id} = await renderWithNotification();
    notifier.initialPressId = id;
    await restartApp(context);

    await restartApp(context);

    expect(screen.getByRole('heading', {name: 'Next deadlines'})).toBeVisible();
  });

  it('explains that its application was deleted', async () => {
    const {notifier} = (await renderTracker([])).services;

    await act(async () => notifier.pressListener!(`${LLB.id}:deadline`));

    expect(screen.getByText('Application deleted')).toBeVisible();
  });
});
