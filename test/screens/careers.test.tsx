import {screen} from '@testing-library/react-native';

import type {Course} from '../../src/api/types';
import {buildBursary, buildCareer, buildCourse} from '../factories/catalogue';
import {buildRunAction} from '../factories/guidance';
import {buildMarks} from '../factories/marks';
import {renderApp, type RenderOptions} from '../support/renderApp';
import {listTexts, openSearchResult, pressCard} from '../support/search';
import {openTab, pressButton, selectOption} from '../support/userActions';

const BURSARIES = [
  buildBursary({title: 'Science Bursary', fields: ['science']}),
  buildBursary({title: 'Law Bursary', fields: ['law']}),
];

async function openCareer(courses: Course[] = [], options?: RenderOptions) {
  const career = buildCareer({schoolSubjects: 'Geography', courseIds: courses.map(({id}) => id)});
  const context = await renderApp({
    catalogue: {careers: [career], courses, bursaries: BURSARIES},
    ...options,
  });
  await openSearchResult(career.title);
  await screen.findByRole('heading', {name: career.title});
  return context;
}

it('describes the work and the way into it', async () => {
  await openCareer();

  expect(screen.getByText('Studies rocks to find minerals and water.')).toBeVisible();
  expect(screen.getByText('Map rock layers')).toBeVisible();
  expect(screen.getByText('Geography. Each course sets its own entry requirements.')).toBeVisible();
  expect(screen.getByText('A BSc in Geology.')).toBeVisible();
});

it('labels the salary and the demand as estimates', async () => {
  await openCareer();

  expect(listTexts(/estimate|^R\d/i)).toEqual([
    'Medium demand (estimate)',
    'Estimate',
    'R20\u00a0000',
    'R60\u00a0000',
  ]);
});

it('previews three courses, those that the user qualifies for first', async () => {
  const marks = buildMarks({
    ENG_HL: 65,
    AFR_FAL: 65,
    MATH: 65,
    GEOG: 65,
    HIST: 65,
    LIFE_SCI: 65,
    LO: 65,
  });
  await openCareer(
    [
      buildCourse({name: 'Geology Honours', qualType: 'postgraduate', minAps: null}),
      buildCourse({name: 'Geology A', minAps: 40}),
      buildCourse({name: 'Geology B', minAps: null}),
      buildCourse({name: 'Geology C', minAps: 24}),
    ],
    {marks},
  );

  expect(listTexts(/^Geology /)).toEqual(['Geology C', 'Geology B', 'Geology A']);
});

it('opens the full list of courses', async () => {
  await openCareer(['A', 'B', 'C', 'D'].map(suffix => buildCourse({name: `Geology ${suffix}`})));

  await pressButton('See all 4');

  expect(await screen.findByText('Geology D')).toBeVisible();
});

it('marks a career that the latest assessment matched', async () => {
  await openCareer([], {actions: [buildRunAction([1, 5, 1, 1, 1, 1])]});

  expect(screen.getByText('Matches you')).toBeVisible();
});

it('claims no match without an assessment', async () => {
  await openCareer();

  expect(screen.queryByText('Matches you')).toBeNull();
});

it('says so when no course is listed', async () => {
  await openCareer();

  expect(screen.getByText('No courses listed for this career')).toBeVisible();
});

it.each([
  ['learner', 1],
  ['parent', 1],
  ['professional', 0],
] as const)('shows a %s %i subject choice button', async (role, expectedCount) => {
  await openCareer([], {profile: {role}});

  expect(screen.queryAllByText('See which subjects to choose')).toHaveLength(expectedCount);
});

it('opens the subject choice guide on the career', async () => {
  await openCareer([buildCourse()]);

  await pressButton('See which subjects to choose');

  expect(await screen.findByRole('button', {name: 'Career: Geologist'})).toBeVisible();
});

it("opens Funding filtered by the career's field", async () => {
  await openCareer();

  await pressCard('Funding in this field');

  expect(await screen.findByRole('button', {name: 'Field: Science'})).toBeVisible();
  expect(listTexts(/ Bursary$/)).toEqual(['Science Bursary']);
});

it("does not apply the career's field again when the user returns to Funding", async () => {
  await openCareer();
  await pressCard('Funding in this field');
  await pressButton('Field: Science');
  await selectOption('Law');

  await openTab('Home');
  await openTab('Funding');

  expect(listTexts(/ Bursary$/)).toEqual(['Law Bursary']);
});

it('shares the career with its estimates and source', async () => {
  const {services} = await openCareer();

  await pressButton('Share');

  expect(services.shareSheet.messages[0]!.split('\n\n')).toEqual([
    '*Geologist*\nStudies rocks to find minerals and water.',
    'Salary: R20\u00a0000 to R60\u00a0000 a month (estimate)\nMedium demand (estimate)',
    '*Typical work*\n• Map rock layers\n• Test samples',
    '*How to get there*\n• Useful school subjects: Geography\n• A BSc in Geology.',
    'Source: 2027 prospectus, page 1',
    'Shared from Tsela',
  ]);
});
