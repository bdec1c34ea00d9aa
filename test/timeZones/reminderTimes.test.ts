// Times without an offset are local, so these tests hold in every value of TEST_TIME_ZONE.
import dayjs from 'dayjs';

import {countDaysBetween} from '../../src/domain/dates';
import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../factories/applications';
import {setCurrentTime} from '../support/clock';
import {listFireTimes, scheduleReminders} from '../support/reminders';

beforeEach(() => setCurrentTime('2027-01-08T00:10:00'));

it.each([
  ['2027-09-30', ['2027-09-23 09:00', '2027-09-29 09:00']],
  // Los Angeles changes its clocks on 14 March and 7 November 2027.
  ['2027-03-15', ['2027-03-08 09:00', '2027-03-14 09:00']],
  ['2027-11-08', ['2027-11-01 09:00', '2027-11-07 09:00']],
  ['2028-03-01', ['2028-02-23 09:00', '2028-02-29 09:00']],
])('schedules the deadline %s at 09:00 local time', async (deadline, expected) => {
  const {notifier} = await scheduleReminders([buildApplication({deadline})]);

  expect(listFireTimes(notifier)).toEqual(expected);
});

it('counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-08', '2027-03-15')).toBe(7);
});

it.each([
  ['08:59:00', ['2027-09-23 09:00', '2027-09-29 09:00']],
  ['08:59:58', ['2027-09-29 09:00']],
  ['23:59:00', ['2027-09-29 09:00']],
])('skips only past times at %s on a reminder day', async (time, expected) => {
  setCurrentTime(`2027-09-23T${time}`);

  const {notifier} = await scheduleReminders([buildApplication({deadline: '2027-09-30'})]);

  expect(listFireTimes(notifier)).toEqual(expected);
});

describe('a reminder that the system has not delivered on time', () => {
  const application = buildApplication({deadline: '2027-09-30', remind1d: false});

  it.each([
    ['stays for the rest of the day', '2027-09-23T23:50:00', {}, 1],
    ['stays when the title changes', '2027-09-23T09:30:00', {title: 'Renamed'}, 1],
    ['is cancelled the next day', '2027-09-24T00:10:00', {}, 0],
    ['is cancelled on submission', '2027-09-23T09:30:00', {status: 'submitted'}, 0],
  ] as const)('%s', async (_title, now, changes, expectedCount) => {
    const {store, notifier, reconcileReminders} = await scheduleReminders([application]);

    setCurrentTime(now);
    store.dispatch(saveApplication({...application, ...changes}));
    await reconcileReminders();

    expect(notifier.scheduled.size).toBe(expectedCount);
  });
});

describe('40 applications with two reminders each', () => {
  const deadlines = Array.from({length: 40}, (_, index) =>
    dayjs('2027-02-01T09:00').add(index * 10, 'day'),
  );
  const applications = deadlines.map(date =>
    buildApplication({deadline: date.format('YYYY-MM-DD')}),
  );
  const fireTimes = deadlines.flatMap(date =>
    [7, 1].map(days => date.subtract(days, 'day').format('YYYY-MM-DD [09:00]')),
  );

  it('schedules the nearest 50', async () => {
    const {notifier} = await scheduleReminders(applications);

    expect(listFireTimes(notifier)).toEqual(fireTimes.slice(0, 50));
  });

  it('schedules later ones as earlier ones pass', async () => {
    const {notifier, reconcileReminders} = await scheduleReminders(applications);

    setCurrentTime('2027-02-11T00:10:00');
    await reconcileReminders();

    expect(listFireTimes(notifier)).toEqual(fireTimes.slice(4, 54));
  });
});
