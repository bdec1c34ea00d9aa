import {screen, waitFor} from '@testing-library/react-native';

import * as dateChangeNotice from '../../src/screens/tracker/DateChangeNotice';
import {buildApplication, buildChecklistItem} from '../factories/applications';
import {setCurrentTime} from '../support/clock';
import {restartApp} from '../support/renderApp';
import {loadStoredApplications, renderTracker} from '../support/tracker';
import {pressButton, pressCheckbox} from '../support/userActions';

const LLB = buildApplication({title: 'LLB', checklist: [buildChecklistItem({text: 'Pay fee'})]});

function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(element => element.props.children);
}

describe('list', () => {
  it('groups by status and orders by deadline', async () => {
    await renderTracker([
      {title: 'Card C', deadline: '2027-02-01', status: 'inProgress'},
      {title: 'Card A', deadline: '2027-06-01'},
      {title: 'Card B', deadline: '2027-03-01'},
    ]);

    expect(listTexts(/^(Card|Planned|In progress)/)).toEqual([
      'Planned',
      'Card B',
      'Card A',
      'In progress',
      'Card C',
    ]);
  });

  it('shows overdue, today or the days left', async () => {
    await renderTracker(['2027-01-07', '2027-01-08', '2027-01-09'].map(deadline => ({deadline})));

    expect(listTexts(/^(Overdue|Today|\d+ days?)$/)).toEqual(['Overdue', 'Today', '1 day']);
  });

  it.each([
    ['2027-01-16', '7 days, 1 day'],
    ['2027-01-15', '1 day'],
    ['2027-01-09', 'No reminders left'],
  ])('labels the reminders still to come for %s as "%s"', async (deadline, expected) => {
    await renderTracker([{deadline}]);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('shows the earliest unfinished milestone on the card', async () => {
    const checklist = [
      buildChecklistItem({text: 'Step later', dueOn: '2027-02-01'}),
      buildChecklistItem({text: 'Step next', dueOn: '2027-01-10'}),
      buildChecklistItem({text: 'Step done', dueOn: '2027-01-09', done: true}),
    ];

    await renderTracker([{status: 'accepted', checklist}]);

    expect(listTexts(/^(Step|Due) /)).toEqual(['Step next', 'Due 10 Jan']);
  });

  it("names the child on a parent's tracker", async () => {
    await renderTracker([], {profile: {role: 'parent', grade: null, childName: 'Naledi'}});

    expect(screen.getByRole('heading', {name: "Naledi's tracker"})).toBeVisible();
  });

  it('shares the tracker as text', async () => {
    const checklist = [
      buildChecklistItem({text: 'Pay fee', done: true}),
      buildChecklistItem({text: 'Write NBT', dueOn: '2027-06-05'}),
    ];
    const {services} = await renderTracker([{...LLB, checklist, notes: 'Ref <1> & {{date}}'}]);

    await pressButton('Share tracker');

    expect(services.shareSheet.messages[0]?.split('\n')).toEqual([
      'My applications, from Tsela',
      '',
      'PLANNED (1)',
      '',
      'LLB',
      'Due 30 Sep 2027',
      '[x] Pay fee',
      '[ ] Write NBT · Due 5 Jun 2027',
      'Notes: Ref <1> & {{date}}',
    ]);
  });
});

describe('status', () => {
  it.each([
    ['planned', ['Start application', 'Withdraw application']],
    ['inProgress', ['Mark as submitted', 'Withdraw application']],
    ['submitted', ['Mark as accepted', 'Mark as rejected', 'Withdraw application']],
    ['accepted', []],
    ['rejected', []],
    ['withdrawn', []],
  ] as const)('offers only the allowed moves from %s', async (status, expected) => {
    await renderTracker([{...LLB, status}]);

    await pressButton(/LLB/);

    expect(listTexts(/^(Start|Mark as|Withdraw) /).sort()).toEqual(expected);
  });

  it.each([
    ['ignores the second press of a double tap', '2027-01-08T10:00:00.100', 'inProgress'],
    ['accepts a later second press', '2027-01-08T10:00:05.000', 'submitted'],
  ])('%s', async (_title, secondPressTime, expected) => {
    const context = await renderTracker([LLB]);
    await pressButton(/LLB/);

    setCurrentTime('2027-01-08T10:00:00.000');
    await pressButton('Start application');
    setCurrentTime(secondPressTime);
    await pressButton('Mark as submitted');

    expect(await loadStoredApplications(context)).toMatchObject([{status: expected}]);
  });

  it('undoes a move without undoing a later edit', async () => {
    const context = await renderTracker([LLB]);
    await pressButton(/LLB/);

    await pressButton('Withdraw application');
    await pressCheckbox('Pay fee');
    await pressButton('Undo');

    expect(await loadStoredApplications(context)).toMatchObject([
      {status: 'planned', checklist: [{done: true}]},
    ]);
  });
});

describe('ticking a checklist item', () => {
  const checklist = [buildChecklistItem({text: 'Write NBT', dueOn: '2027-06-05'})];
  const rows = [{...LLB, checklist}, {title: 'BA'}, {title: 'NSFAS'}];

  it('renders no other card again', async () => {
    // Every card renders this component, and the spy calls the real one.
    const renderSpy = jest.spyOn(dateChangeNotice, 'DateChangeNotice');
    await renderTracker(rows);
    await pressButton(/LLB/);
    renderSpy.mockClear();

    await pressCheckbox(/Write NBT/);

    const titles = renderSpy.mock.calls.map(([props]) => props.application.title);
    expect(new Set(titles)).toEqual(new Set(['LLB']));
  });

  it('makes no notifier call for another card', async () => {
    const {notifier} = (await renderTracker(rows)).services;
    await pressButton(/LLB/);
    notifier.calls.length = 0;

    await pressCheckbox(/Write NBT/);

    const expectedCall = {method: 'cancel', id: expect.stringContaining(LLB.id)};
    expect(notifier.calls).toEqual([expectedCall, expectedCall]);
  });
});

describe('storage', () => {
  it('shows a failed write and retries it', async () => {
    const context = await renderTracker([LLB]);
    await pressButton(/LLB/);
    context.services.userStorage.failsWrites = true;
    await pressCheckbox('Pay fee');
    await screen.findByText(/aren't saved yet/);

    context.services.userStorage.failsWrites = false;

    await waitFor(() => expect(screen.queryAllByText(/aren't saved yet/).length).toBe(0));
    expect(await loadStoredApplications(context)).toMatchObject([{checklist: [{done: true}]}]);
  });

  it('keeps applications and reminders through a failed read', async () => {
    const context = await renderTracker([LLB]);
    context.services.userStorage.failsReads = true;
    await restartApp(context);

    context.services.userStorage.failsReads = false;
    await pressButton('Try again');

    expect(await screen.findByText('LLB')).toBeVisible();
    expect(context.services.notifier.calls.filter(call => call.method === 'cancel')).toEqual([]);
  });
});
