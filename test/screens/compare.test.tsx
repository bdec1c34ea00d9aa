import {screen} from '@testing-library/react-native';

import type {Course} from '../../src/api/types';
import {setComparedCourseIds} from '../../src/store/compare';
import {buildCourse} from '../factories/catalogue';
import {buildSubjectGroup, MATHS_LITERACY_MARKS} from '../factories/marks';
import {renderCourseDetail, renderExplore} from '../support/exploreActions';
import {restartApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

const marks = MATHS_LITERACY_MARKS;
const BOTANY = buildCourse({
  name: 'Botany',
  minAps: 30,
  requiredSubjects: [buildSubjectGroup({LIFE_SCI: 5})],
});
const GEOLOGY = buildCourse({name: 'Geology', scoringMethod: 'wits_aps', minAps: 40});

async function renderCompare(courses: Course[]) {
  const context = await renderExplore({
    marks,
    catalogue: {courses},
    actions: [setComparedCourseIds(courses.map(({id}) => id))],
  });
  await pressButton(/^Compare/);
  return context;
}

it("shows the user's score on the scale of each column", async () => {
  await renderCompare([BOTANY, GEOLOGY]);

  expect(screen.getByLabelText(/^APS 30, You: 32, Botany/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wits APS 40, You: 37, Not met, Geology/)).toBeOnTheScreen();
});

it('marks an unmet subject only in the column that requires it', async () => {
  await renderCompare([BOTANY, GEOLOGY]);

  expect(screen.getByRole('heading', {name: 'Life Sciences · You: Level 4'})).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Level 5, Not met, Botany/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Not needed, Geology/)).toBeOnTheScreen();
});

it('does not say "Not needed" for a course whose subject rules are not all known', async () => {
  await renderCompare([BOTANY, {...GEOLOGY, conditions: ['unlisted_condition']}]);

  expect(screen.getByLabelText(/^Not listed, Geology/)).toBeOnTheScreen();
});

it('puts English in one row, whether or not its two levels share a minimum', async () => {
  await renderCompare([
    {...BOTANY, requiredSubjects: [buildSubjectGroup({ENG_HL: 4, ENG_FAL: 4})]},
    {...GEOLOGY, requiredSubjects: [buildSubjectGroup({ENG_HL: 5, ENG_FAL: 6})]},
  ]);

  expect(screen.getAllByRole('heading', {name: /^English/})).toHaveLength(1);
  expect(screen.queryByText('Not needed')).not.toBeOnTheScreen();
});

it('shows both minimums of a subject that two groups name', async () => {
  const requiredSubjects = [
    buildSubjectGroup({LIFE_SCI: 4}),
    buildSubjectGroup({LIFE_SCI: 5, ACC: 5}),
  ];

  await renderCompare([{...BOTANY, requiredSubjects}]);

  expect(screen.getByLabelText(/^Level 4, Botany/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^And Level 5, Or Accounting: Level 5, Not met/)).toBeOnTheScreen();
});

it('shows a two-of-three rule as one row', async () => {
  const requiredSubjects = [
    {HIST: 4, ACC: 4},
    {HIST: 4, ECON: 4},
    {ACC: 4, ECON: 4},
  ].map(buildSubjectGroup);

  await renderCompare([{...BOTANY, requiredSubjects}]);

  expect(
    screen.getByText('Any two of History, Accounting or Economics · You: 1 of 2'),
  ).toBeOnTheScreen();
});

it('asks for confirmation beside the result of an unconfirmed course', async () => {
  await renderCompare([buildCourse({needsConfirmation: true})]);

  expect(screen.getByLabelText(/^You qualify, Confirm with the institution/)).toBeOnTheScreen();
});

it('shows which course needs the NBTs', async () => {
  await renderCompare([BOTANY, {...GEOLOGY, conditions: ['nbt']}]);

  expect(screen.getByLabelText(/^NBTs needed, Geology/)).toBeOnTheScreen();
});

it('opens the tracker form for the course of a column', async () => {
  await renderCompare([BOTANY]);

  await pressButton('Track');

  expect(await screen.findByDisplayValue(/Botany/)).toBeOnTheScreen();
});

it('removes a course, with undo', async () => {
  await renderCompare([BOTANY, GEOLOGY]);

  await pressButton('Remove Botany at Karoo University');
  expect(screen.queryByText('Botany')).not.toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText('Botany')).toBeOnTheScreen();
});

it('shares every compared course in one message', async () => {
  const {services} = await renderCompare([BOTANY, GEOLOGY]);

  await pressButton('Share');

  expect(services.shareSheet.messages).toEqual([expect.stringMatching(/\*Botany\*.*\*Geology\*/s)]);
});

it('leads from the empty state to the course list', async () => {
  await renderCompare([]);

  await pressButton('Find courses');

  expect(screen.getByLabelText('Search courses')).toBeOnTheScreen();
});

it('does not count retired courses towards the limit', async () => {
  const retiredIds = [buildCourse().id, buildCourse().id, buildCourse().id];
  await renderCourseDetail({}, {actions: [setComparedCourseIds(retiredIds)]});

  await pressButton('Compare');

  expect(screen.getByRole('button', {name: 'Compare 1'})).toBeOnTheScreen();
});

it('keeps the compared courses after a restart', async () => {
  const context = await renderCourseDetail({});
  await pressButton('Compare');

  await restartApp(context);
  await openTab('Explore');

  expect(await screen.findByRole('button', {name: 'Compare 1'})).toBeOnTheScreen();
});
