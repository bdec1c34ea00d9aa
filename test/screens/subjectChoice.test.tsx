import {screen} from '@testing-library/react-native';

import {GUIDE_IDS} from '../../src/domain/guideIds';
import {saveSubjectChoice} from '../../src/store/subjectChoice';
import {buildCareer, buildCourse, buildResource} from '../factories/catalogue';
import {buildChosenSubjects} from '../factories/guidance';
import {buildSubjectGroup} from '../factories/marks';
import {renderApp, restartApp, type RenderOptions} from '../support/renderApp';
import {enterText, pressButton, pressCheckbox, selectOption} from '../support/userActions';

const SCIENCE_COURSE = buildCourse({requiredSubjects: [buildSubjectGroup({MATH: 5})]});
const CATALOGUE = {
  courses: [SCIENCE_COURSE, buildCourse({name: 'Bachelor of Laws', field: 'law'})],
  careers: [
    buildCareer({courseIds: [SCIENCE_COURSE.id]}),
    buildCareer({title: 'Plumber', qualifications: 'An apprenticeship and a trade test.'}),
  ],
};

async function openSubjectChoice(options: RenderOptions = {}) {
  const actions = [saveSubjectChoice(buildChosenSubjects())];
  const context = await renderApp({catalogue: CATALOGUE, actions, ...options});
  await pressButton('Subject choice');
  await screen.findByText('Your two languages');
  return context;
}

async function selectCareer(title: string) {
  await selectOption('Career or field');
  await pressButton(/^Career:/);
  await enterText('Search careers', title.slice(0, 4));
  await pressButton(title);
}

it('keeps the chosen subjects after a restart', async () => {
  const context = await openSubjectChoice({actions: []});
  await pressButton(/^Home language:/);
  await selectOption('isiZulu Home Language');
  await selectOption('Maths Lit');
  await pressCheckbox('History');

  await restartApp(context);
  await pressButton('Subject choice');

  expect(await screen.findByRole('checkbox', {name: 'History'})).toBeChecked();
  expect(screen.getByText('50% of university courses stay open')).toBeVisible();
});

it('does not accept Technical Mathematics for Mathematics', async () => {
  await openSubjectChoice();

  await selectOption('Technical');

  expect(screen.getByText('Needs Mathematics')).toBeVisible();
});

it('lists the courses that a missing subject closes', async () => {
  await openSubjectChoice();

  await pressButton('Needs Mathematics');
  await pressButton('1 course');

  expect(await screen.findByText('Bachelor of Science')).toBeOnTheScreen();
  expect(screen.queryByText('Bachelor of Laws')).toBeNull();
});

it('refuses a fourth elective', async () => {
  await openSubjectChoice();

  await pressCheckbox('Accounting');

  expect(await screen.findByText('You already have three. Remove one first.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'Accounting'})).not.toBeChecked();
});

it('applies the best swap', async () => {
  await openSubjectChoice();

  await pressButton('Make this swap');

  expect(screen.getByText('100% of university courses stay open')).toBeVisible();
});

it('does not offer a swap that gains under 2% of the courses', async () => {
  const openCourses = Array.from({length: 50}, () => buildCourse({field: 'law'}));

  await openSubjectChoice({catalogue: {courses: [SCIENCE_COURSE, ...openCourses]}});

  expect(screen.getByText(/would add only 1 course overall/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Make this swap'})).toBeNull();
});

it('undoes a swap', async () => {
  await openSubjectChoice();
  await pressButton('Make this swap');

  await pressButton('Undo');

  expect(screen.getByRole('radio', {name: 'Maths Lit'})).toBeChecked();
});

it('shares the subjects with the open percentage and its caveat', async () => {
  const {services} = await openSubjectChoice();

  await pressButton('Share');

  expect(services.shareSheet.messages[0]).toMatch(
    /Mathematical Literacy.*Life Orientation.*50% of university courses.*marks still count/s,
  );
});

it('marks a subject that a career needs and the choice lacks', async () => {
  await openSubjectChoice();

  await selectCareer('Geologist');

  expect(screen.getByRole('button', {name: /1 is closed to you/})).toHaveTextContent(/Mathematics/);
});

it('counts only the closed courses of language groups that share a label', async () => {
  const courses = [
    buildSubjectGroup({ZUL_HL: 4, XHO_HL: 4, SSW_HL: 4, NBL_HL: 4}),
    buildSubjectGroup({NSO_HL: 4, SOT_HL: 4, TSN_HL: 4, VEN_HL: 4}),
  ].map(group => buildCourse({requiredSubjects: [group]}));
  const careers = [buildCareer({courseIds: courses.map(course => course.id)})];
  await openSubjectChoice({catalogue: {courses, careers}});

  await selectCareer('Geologist');

  expect(screen.getByText('2 of 2 courses · 1 is closed to you')).toBeVisible();
});

it('shows the route to a career without university courses', async () => {
  await openSubjectChoice();

  await selectCareer('Plumber');

  expect(screen.getByText('An apprenticeship and a trade test.')).toBeVisible();
});

it('lists the subjects that a field needs', async () => {
  await openSubjectChoice({actions: []});

  await selectOption('Career or field');
  await pressButton(/^Field:/);
  await selectOption('Science');

  expect(screen.getByRole('button', {name: /1 of 1 course/})).toHaveTextContent(/Mathematics/);
});

it("updates the selected career's open count while subjects are edited", async () => {
  await openSubjectChoice();
  await selectCareer('Geologist');
  await pressButton('Choose my subjects');

  await selectOption('Mathematics');

  expect(screen.getByRole('button', {name: /Geologist/})).toHaveTextContent(/open: 1 of 1/);
});

it('opens the guide of an explanation', async () => {
  const guide = buildResource({id: GUIDE_IDS.tvetAfterGrade9, title: 'Go to a TVET college'});
  await openSubjectChoice({catalogue: {resources: [guide]}});

  await pressButton('TVET after Grade 9');

  expect(await screen.findByText('Go to a TVET college')).toBeVisible();
});
