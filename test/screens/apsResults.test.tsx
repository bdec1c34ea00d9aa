import {screen} from '@testing-library/react-native';

import type {Course} from '../../src/api/types';
import {GUIDE_IDS} from '../../src/domain/guideIds';
import {
  buildCourse,
  buildInstitution,
  buildResource,
  DEFAULT_INSTITUTION,
} from '../factories/catalogue';
import {buildSubjectGroup, NO_PASS_MARKS, TYPICAL_MARKS} from '../factories/marks';
import {renderApp} from '../support/renderApp';
import {enterText, pressButton, selectOption} from '../support/userActions';

const coastUniversity = buildInstitution({name: 'Coast University', province: 'Western Cape'});
const noApsCourse = buildCourse({name: 'Course in Welding', qualType: 'nc_v', minAps: null});
const COURSES = [
  buildCourse({name: 'Course in Botany', minAps: 20}),
  buildCourse({
    name: 'Course in Law',
    minAps: 30,
    field: 'law',
    qualType: 'diploma',
    institutionId: coastUniversity.id,
  }),
  buildCourse({name: 'Course in Drama', minAps: null}),
  buildCourse({name: 'Course in Physics', requiredSubjects: [buildSubjectGroup({MATH: 6})]}),
  buildCourse({name: 'Course in Medicine', minAps: 41}),
  noApsCourse,
];

async function openResults(courses: Course[] = COURSES) {
  const resources = [buildResource({id: GUIDE_IDS.upgradingMatric, title: 'Upgrade your matric'})];
  const institutions = [DEFAULT_INSTITUTION, coastUniversity];
  await renderApp({marks: TYPICAL_MARKS, catalogue: {courses, institutions, resources}});
  await pressButton(/Your APS is 31/);
}

function listCourseNames() {
  return screen.queryAllByText(/^Course in /).map(title => title.props.children);
}

it('lists the qualifying courses, the minimum closest to the score first', async () => {
  await openResults();

  expect(listCourseNames()).toEqual(['Course in Law', 'Course in Botany']);
});

it('says that a minimum does not guarantee a place', async () => {
  await openResults();

  expect(screen.getByText(/does not guarantee a place/)).toBeVisible();
});

it.each([
  ['Check institution', 'Course in Drama'],
  ['Almost there', 'Course in Physics'],
  ['No APS needed', 'Course in Welding'],
])('lists the group "%s"', async (groupLabel, courseName) => {
  await openResults();

  await selectOption(`${groupLabel}: 1 course`);

  expect(listCourseNames()).toEqual([courseName]);
});

it.each([
  ['Field', 'Law'],
  ['Province', 'Western Cape'],
  ['Institution', 'Coast University'],
  ['Qualification', 'Diploma'],
])('filters by %s', async (filterLabel, optionLabel) => {
  await openResults();

  await pressButton(filterLabel);
  await selectOption(optionLabel);

  expect(listCourseNames()).toEqual(['Course in Law']);
});

it('shows the first group in which a search has a match', async () => {
  await openResults();

  await enterText('Search your courses', 'physics');

  expect(screen.getByRole('radio', {name: 'Almost there: 1 course'})).toBeChecked();
});

it('clears a search without matches', async () => {
  await openResults();
  await enterText('Search your courses', 'zoology');

  await pressButton('Clear filters');

  expect(listCourseNames()).toHaveLength(2);
});

it('lists the courses that an improvement opens', async () => {
  await openResults();

  await pressButton(/2% more in Mathematics opens 1 more course/);

  expect(screen.getByRole('heading', {name: 'With 70% in Mathematics'})).toBeVisible();
  expect(listCourseNames()).toEqual(['Course in Physics']);
});

it('opens on the routes without an APS when no course qualifies', async () => {
  await openResults([noApsCourse]);

  expect(screen.getByText('There is a way forward')).toBeVisible();
  expect(listCourseNames()).toEqual(['Course in Welding']);
});

it('opens the guide on improving matric results', async () => {
  await openResults();

  await pressButton('Improve your matric');

  expect(screen.getByRole('heading', {name: 'Upgrade your matric'})).toBeVisible();
});

it('shows the marks that would give a pass to a learner without one', async () => {
  await renderApp({marks: NO_PASS_MARKS, catalogue: {courses: COURSES}});

  await pressButton(/Your APS is 13/);

  expect(screen.getByText('Closest way to a pass')).toBeVisible();
  expect(screen.getByText('+2% to 30%')).toBeVisible();
});
