import {fireEventAsync, screen} from '@testing-library/react-native';

import type {Application, Course} from '../../src/api/types';
import {setComparedCourseIds} from '../../src/store/compare';
import {buildChecklistItem} from '../factories/applications';
import {buildBursary, buildCourse} from '../factories/catalogue';
import {listFireTimes} from '../support/reminders';
import {renderApp, type RenderOptions} from '../support/renderApp';
import {loadStoredApplications, renderTracker} from '../support/tracker';
import {
  enterText,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  setSwitch,
} from '../support/userActions';

async function openBlankForm(options?: RenderOptions) {
  const context = await renderTracker([], options);
  await pressButton('Add your first application');
  return context;
}

async function openEditForm(row: Partial<Application> = {}) {
  const context = await renderTracker([{title: 'LLB', ...row}]);
  await pressButton(/LLB/);
  await pressButton('Edit');
  return context;
}

describe('form', () => {
  it('stores every field while offline', async () => {
    const context = await openBlankForm({isOnline: false, isCatalogueCached: false});

    await enterText('Title', '  Sasol ');
    await selectOption('Bursary');
    await pickDate('Deadline', '2027-04-30');
    await pressButton('Add a step');
    await enterText('Step 1', 'Interview');
    await pickDate('Due date \\(optional\\)', '2027-05-10');
    await setSwitch('1 day before', false);
    await enterText('Notes', 'Ref 12');
    await pressButton('Save');

    const [row] = await loadStoredApplications(context);
    expect(row).toMatchObject({
      title: 'Sasol',
      kind: 'bursary',
      deadline: '2027-04-30',
      remind7d: true,
      remind1d: false,
      notes: 'Ref 12',
    });
    expect(row?.checklist).toEqual([
      {id: expect.any(String), text: 'Interview', done: false, dueOn: '2027-05-10'},
    ]);
  });

  it('reports a missing title and date, and keeps the notes', async () => {
    await openBlankForm();

    await enterText('Title', '   ');
    await enterText('Notes', 'Ref 12');
    await pressButton('Save');

    expect(screen.getByText('Give this application a title.')).toBeVisible();
    expect(screen.getByText('Choose a deadline.')).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ref 12');
  });

  it.each([
    ['Title', 200],
    ['Notes', 5000],
  ])('reports %s over %d characters, and keeps the text', async (label, maximum) => {
    const text = '🎓'.repeat(maximum + 2);
    await openEditForm();

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      `This is 2 characters too long. The limit is ${maximum}.`,
    );
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('reports a step that has a date but no text', async () => {
    await openEditForm();

    await pressButton('Add a step');
    await pickDate('Due date \\(optional\\)', '2027-05-10');
    await pressButton('Add a step');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Say what is due on this date.');
  });

  it('drops removed and blank steps, and keeps the others as they were', async () => {
    const checklist = [buildChecklistItem(), buildChecklistItem({text: 'Pay', done: true})];
    const context = await openEditForm({checklist});

    await pressButton('Remove step 1');
    await pressButton('Add a step');
    await pressButton('Save');

    expect((await loadStoredApplications(context))[0]?.checklist).toEqual([checklist[1]]);
  });

  it('removes the step that is being edited', async () => {
    const context = await openEditForm({checklist: [buildChecklistItem({text: 'Pay'})]});

    await pressButton('Pay');
    await pressButton('Remove step 1');
    await pressButton('Save');

    expect((await loadStoredApplications(context))[0]?.checklist).toEqual([]);
  });

  it('offers no 51st step', async () => {
    await openEditForm({checklist: Array.from({length: 50}, () => buildChecklistItem())});

    expect(screen.getByText('A checklist can have up to 50 steps.')).toBeVisible();
    expect(screen.queryByText('Add a step')).toBeNull();
  });

  it('reschedules the reminders of an edited deadline', async () => {
    const {services} = await openEditForm();

    await pickDate('Deadline', '2027-06-30');
    await pressButton('Save');

    expect(listFireTimes(services.notifier)).toEqual(['2027-06-23 09:00', '2027-06-29 09:00']);
  });

  it('asks before discarding changes', async () => {
    await openBlankForm();

    await enterText('Title', 'Sasol');
    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('adding a course', () => {
  async function openCourseForm(overrides: Partial<Course>, options?: RenderOptions) {
    const courses = [buildCourse({name: 'LLB', ...overrides})];
    const context = await renderTracker([], {catalogue: {courses}, ...options});
    await pressButton(/Find a course/);
    await pressButton('LLB');
    await pressButton('Add to tracker');
    return context;
  }

  it('tracks a closed course by its expected date in two taps', async () => {
    const context = await openCourseForm({closesOn: '2026-09-30'});

    await pressButton('Save');

    expect(await loadStoredApplications(context)).toMatchObject([
      {
        title: 'LLB',
        deadline: '2027-09-30',
        isDeadlineExpected: true,
        catalogueClosesOn: '2026-09-30',
      },
    ]);
  });

  it('asks for a deadline when the course has no date', async () => {
    await openCourseForm({closesOn: null});

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a deadline.');
  });

  it('opens the application of a course that is already tracked', async () => {
    await openCourseForm({closesOn: '2027-09-30'});
    await pressButton('Save');

    await pressButton('View in tracker');

    expect(screen.getByRole('button', {name: 'Start application'})).toBeVisible();
  });

  it('warns that a health course may close before the general date', async () => {
    await openCourseForm({field: 'health', closesOn: null});

    expect(screen.getByText('May close earlier')).toBeVisible();
  });

  it('tells a Grade 11 learner when applications are made', async () => {
    await openCourseForm({}, {profile: {grade: 11}});

    expect(screen.getByText(/University applications are made in Grade 12/)).toBeVisible();
  });
});

it('tracks the course of the pressed column in Compare', async () => {
  const courses = ['Botany', 'Geology'].map(name => buildCourse({name, closesOn: '2027-09-30'}));
  const actions = [setComparedCourseIds(courses.map(({id}) => id))];
  const context = await renderApp({catalogue: {courses}, actions});
  await openTab('Explore');
  await pressButton(/^Compare/);

  await fireEventAsync.press(screen.getAllByRole('button', {name: 'Track'})[1]!);
  await pressButton('Save');

  expect(await loadStoredApplications(context)).toMatchObject([{refId: courses[1]!.id}]);
});

it('tracks an open bursary by its closing date in two taps', async () => {
  const bursary = buildBursary({closesOn: '2027-03-31'});
  const {services} = await renderTracker([], {catalogue: {bursaries: [bursary]}});
  await pressButton(/Find a bursary/);
  await pressButton(bursary.title);

  await pressButton('Add to tracker');
  await pressButton('Save');

  expect([...services.notifier.scheduled.values()][0]).toMatchObject({
    title: 'Karoo Bursary · Karoo Trust',
    body: 'The deadline is in 7 days, on 31 Mar 2027.',
  });
});
