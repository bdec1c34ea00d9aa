import {createI18n} from '../../src/i18n';
import {listExpectedReminders} from '../../src/domain/reminders';
import {buildNotification} from '../../src/services/reminders/notifications';
import {clearUserData} from '../../src/store';
import {deleteApplication} from '../../src/store/applications';
import {buildApplication, buildChecklistItem} from '../factories/applications';
import {FakeNotifier} from '../fakes/FakeNotifier';
import {setCurrentTime} from '../support/clock';
import {createReminderContext, listFireTimes, scheduleReminders} from '../support/reminders';

const application = buildApplication({title: 'LLB', deadline: '2027-09-30'});

function listTexts(notifier: FakeNotifier) {
  return [...notifier.scheduled.values()].map(({title, body}) => `${title}: ${body}`);
}

function createNotifier(overrides: Partial<FakeNotifier>) {
  return Object.assign(new FakeNotifier(), overrides);
}

beforeEach(() => setCurrentTime('2027-01-08T10:00:00'));

it.each([
  ['planned', ['2027-05-31 09:00', '2027-09-29 09:00']],
  ['inProgress', ['2027-05-31 09:00', '2027-09-29 09:00']],
  ['submitted', ['2027-05-31 09:00']],
  ['accepted', ['2027-05-31 09:00']],
  ['rejected', []],
  ['withdrawn', []],
] as const)('schedules the pending events of the status %s', async (status, expected) => {
  const checklist = [
    buildChecklistItem({dueOn: '2027-06-01'}),
    buildChecklistItem({dueOn: '2027-07-01', done: true}),
  ];

  const {notifier} = await scheduleReminders([
    {...application, status, checklist, remind7d: false},
  ]);

  expect(listFireTimes(notifier)).toEqual(expected);
});

it('says that an expected deadline is not confirmed', async () => {
  const {notifier} = await scheduleReminders([{...application, isDeadlineExpected: true}]);

  expect(listTexts(notifier)[0]).toMatch(/^LLB: Expected to close in 7 days, on 30 Sep 2027/);
});

it('replaces the text of an edit that was saved just before a crash', async () => {
  const {notifier} = await scheduleReminders([application]);

  await scheduleReminders([{...application, title: 'BA Law'}], notifier);

  expect(listTexts(notifier)).toEqual([
    'BA Law: The deadline is in 7 days, on 30 Sep 2027.',
    'BA Law: The deadline is tomorrow, 30 Sep 2027.',
  ]);
});

it('replaces the text and channel name when the language changes', async () => {
  const {notifier, reconcileReminders} = await scheduleReminders([
    {...application, remind7d: false},
  ]);
  const i18n = createI18n('af');
  const notification = {deadline1d: 'Môre', channel: 'Sperdatums'};
  i18n.addResourceBundle('af', 'translation', {tracker: {notification}});

  await reconcileReminders(i18n.t);

  expect(listTexts(notifier)).toEqual(['LLB: Môre']);
  expect(notifier.channelName).toBe('Sperdatums');
});

it('changes the id when a time zone change moves the fire time', () => {
  const reminder = listExpectedReminders([application], new Date())[0]!;
  const movedReminder = {...reminder, fireAt: new Date(reminder.fireAt.getTime() + 3_600_000)};
  const {t} = createI18n();

  expect(buildNotification(movedReminder, null, t).id).not.toBe(
    buildNotification(reminder, null, t).id,
  );
});

it('makes no call in a second run without changes', async () => {
  const {notifier, reconcileReminders} = await scheduleReminders([application]);
  notifier.calls.length = 0;

  await reconcileReminders();

  expect(notifier.calls).toEqual([]);
});

describe('after a restart, which can follow a force stop', () => {
  it('schedules each listed id again', async () => {
    const {notifier} = await scheduleReminders([application]);
    const listedIds = await notifier.getScheduledIds();
    notifier.calls.length = 0;

    await scheduleReminders([application], notifier);

    expect(notifier.calls).toEqual(listedIds.map(id => ({method: 'schedule', id})));
  });

  it('repeats a failed call for a listed id in the next run', async () => {
    const {notifier} = await scheduleReminders([application]);
    const [firstId] = await notifier.getScheduledIds();
    notifier.pendingFailureCount = 1;
    const {reconcileReminders} = await scheduleReminders([application], notifier);
    notifier.calls.length = 0;

    await reconcileReminders();

    expect(notifier.calls).toEqual([{method: 'schedule', id: firstId}]);
  });
});

it('cancels everything when the user data is cleared', async () => {
  const {store, notifier, reconcileReminders} = await scheduleReminders([application]);

  store.dispatch(clearUserData());
  await reconcileReminders();

  expect(notifier.scheduled.size).toBe(0);
});

it('schedules the rest when one call fails', async () => {
  const notifier = createNotifier({pendingFailureCount: 1});

  const {onStatusChange} = await scheduleReminders([application], notifier);

  expect(listFireTimes(notifier)).toEqual(['2027-09-29 09:00']);
  expect(onStatusChange).toHaveBeenLastCalledWith('failed');
});

it('recovers in the run after getScheduledIds rejects', async () => {
  const {notifier, onStatusChange, reconcileReminders} = createReminderContext([application]);
  jest.spyOn(notifier, 'getScheduledIds').mockRejectedValueOnce(new Error('Database is locked'));

  await reconcileReminders();
  await reconcileReminders();

  expect(onStatusChange.mock.calls).toEqual([['failed'], ['ok']]);
  expect(notifier.scheduled.size).toBe(2);
});

it('cancels the reminders of an application deleted while a run awaits permission', async () => {
  const {store, notifier, reconcileReminders} = createReminderContext([application]);
  let secondRun;
  jest.spyOn(notifier, 'requestPermission').mockImplementationOnce(async () => {
    store.dispatch(deleteApplication(application.id));
    secondRun = reconcileReminders();
    await new Promise<void>(resolve => setImmediate(resolve));
    return 'granted';
  });

  await reconcileReminders();
  await secondRun;

  expect(notifier.scheduled.size).toBe(0);
});

describe('permission', () => {
  it('is not requested before the first reminder', async () => {
    const {notifier} = await scheduleReminders([
      {...application, remind7d: false, remind1d: false},
    ]);

    expect(notifier.permissionRequestCount).toBe(0);
  });

  it.each([
    ['iOS', 'undetermined'],
    ['Android', 'denied'],
  ] as const)('is requested once on %s, which starts as %s', async (_platform, permission) => {
    const notifier = createNotifier({permission, permissionAnswer: 'denied'});
    const {reconcileReminders} = await scheduleReminders([application], notifier);

    await reconcileReminders();

    expect(notifier.permissionRequestCount).toBe(1);
  });

  it('is not reported as denied before it was requested', async () => {
    const {onStatusChange} = await scheduleReminders([], createNotifier({permission: 'denied'}));

    expect(onStatusChange).not.toHaveBeenCalled();
  });
});
