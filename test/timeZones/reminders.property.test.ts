import fc from 'fast-check';

import type {Application} from '../../src/api/types';
import {getNextStatuses} from '../../src/domain/applications';
import {deleteApplication, saveApplication, selectApplications} from '../../src/store/applications';
import {buildApplication, buildChecklistItem} from '../factories/applications';
import {setCurrentTime} from '../support/clock';
import {createReminderContext} from '../support/reminders';

type ReminderContext = ReturnType<typeof createReminderContext>;

// The range includes past dates and the clock change of 14 March.
const dateArbitrary = fc
  .integer({min: 1, max: 31})
  .map(day => `2027-03-${String(day).padStart(2, '0')}`);
const fieldArbitraries = {
  title: fc.constantFrom('Aa', 'BB', 'LLB', 'NSFAS: #1'),
  deadline: dateArbitrary,
  remind7d: fc.boolean(),
  remind1d: fc.boolean(),
  checklist: fc.array(
    fc.record({done: fc.boolean(), dueOn: fc.option(dateArbitrary)}).map(buildChecklistItem),
    {maxLength: 2},
  ),
};
const commandArbitrary = fc.record({
  type: fc.constantFrom('add', 'edit', 'move', 'delete', 'restart'),
  index: fc.nat(),
  fields: fc.record(fieldArbitraries, {requiredKeys: []}),
  // `skipped` is a crash between saving and scheduling; `started` overlaps the next command.
  run: fc.constantFrom('finished', 'started', 'skipped'),
});
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyCommand({store}: ReminderContext, {type, index, fields}: Command) {
  // Insertion order does not depend on the random ids, so a seed always replays the same run.
  const applications = Object.values(store.getState().applications.rowsById);
  const target = applications[index % applications.length];
  // Eight applications have at most 48 reminders, which is within the limit.
  if (type === 'add' && applications.length < 8) {
    store.dispatch(saveApplication(buildApplication(fields)));
  } else if (target && type === 'edit') {
    store.dispatch(saveApplication({...target, ...fields}));
  } else if (target && type === 'move') {
    const statuses = getNextStatuses(target.status);
    const status = statuses[index % statuses.length] ?? target.status;
    store.dispatch(saveApplication({...target, status}));
  } else if (target && type === 'delete') {
    store.dispatch(deleteApplication(target.id));
  }
}

/** An independent statement of the rules, as `<title> <timestamp>` entries. */
function listExpectedEntries({title, deadline, status, checklist, ...toggles}: Application) {
  const dates = [
    ...(['planned', 'inProgress'].includes(status) ? [deadline] : []),
    ...(['rejected', 'withdrawn'].includes(status) ? [] : checklist).flatMap(item =>
      item.done ? [] : (item.dueOn ?? []),
    ),
  ];
  const offsets = [...(toggles.remind7d ? [7] : []), ...(toggles.remind1d ? [1] : [])];
  return dates
    .flatMap(date => {
      const [year, month, day] = date.split('-').map(Number);
      return offsets.map(offset => new Date(year!, month! - 1, day! - offset, 9).getTime());
    })
    .filter(timestamp => timestamp > Date.now())
    .map(timestamp => `${title} ${timestamp}`);
}

async function expectReconciled({store, notifier, reconcileReminders}: ReminderContext) {
  await reconcileReminders();
  const actual = [...notifier.scheduled.values()].map(
    ({title, fireAt}) => `${title} ${fireAt.getTime()}`,
  );
  const expected = selectApplications(store.getState()).flatMap(listExpectedEntries);
  expect(actual.sort()).toEqual(expected.sort());
}

it('schedules exactly the expected set after any sequence of changes and restarts', async () => {
  setCurrentTime('2027-03-06T10:00:00');

  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, {maxLength: 40, size: 'max'}), async commands => {
      let context = createReminderContext([]);
      let lastRun = Promise.resolve();
      for (const command of commands) {
        if (command.type === 'restart') {
          await lastRun;
          const applications = Object.values(context.store.getState().applications.rowsById);
          context = createReminderContext(applications, context.notifier);
        }
        applyCommand(context, command);
        if (command.run === 'finished') {
          await expectReconciled(context);
        } else if (command.run === 'started') {
          lastRun = context.reconcileReminders();
        }
      }
      await expectReconciled(context);
    }),
  );
});
