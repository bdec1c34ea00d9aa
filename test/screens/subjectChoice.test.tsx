import {screen} from '@testing-library/react-native';

import {saveSubjectChoice} from '../../src/store/subjectChoice';
import {buildCareer, buildCourse} from '../factories/catalogue';
import {buildChosenSubjects} from '../factories/guidance';
import {buildSubjectGroup} from '../factories/marks';
import {renderApp, restartApp} from '../support/renderApp';
import {enterText, pressButton, pressCheckbox, selectOption} from '../support/userActions';

const SCIENCE_COURSE = buildCourse({requiredSubjects: [buildSubjectGroup({MATH: 5})]});
const CATALOGUE = {
  courses: [SCIENCE_COURSE, buildCourse({name: 'Bachelor of Laws', field: 'law'})],
  careers: [
    buildCareer({courseIds: [SCIENCE_COURSE.id]}),
    buildCareer({title: 'Plumber', qualifications: 'An apprenticeship and a trade test.'}),
  ],
};
const ONE_OPEN = 'University courses open: 1 of 2';

async function openSubjectChoice(actions = [saveSubjectChoice(buildChosenSubjects())]) {
  const context = await renderApp({catalogue: CATALOGUE, actions});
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
  const context = await openSubjectChoice([]);
  await pressButton(/^Home language:/);
  await selectOption('isiZulu Home Language');
  await selectOption('Maths Lit');
  await pressCheckbox('History');

  await restartApp(context);
  await pressButton('Subject choice');

  expect(await screen.findByRole('checkbox', {name: 'History'})).toBeChecked();
  expect(screen.getByText(ONE_OPEN)).toBeVisible();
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

  expect(screen.getByText('University courses open: 2 of 2')).toBeVisible();
});

it('undoes a swap', async () => {
  await openSubjectChoice();
  await pressButton('Make this swap');

  await pressButton('Undo');

  expect(screen.getByRole('radio', {name: 'Maths Lit'})).toBeChecked();
});

it('shares the subjects with the open count and its caveat', async () => {
  const {services} = await openSubjectChoice();

  await pressButton('Share');

  expect(services.shareSheet.messages[0]).toMatch(
    /Mathematical Literacy.*Life Orientation.*1 of 2.*marks still count/s,
  );
});

it('marks a subject that a career needs and the choice lacks', async () => {
  await openSubjectChoice();

  await selectCareer('Geologist');

  expect(screen.getByRole('button', {name: /Not in your choice/})).toHaveTextContent(/Mathematics/);
});

it('shows the route to a career without university courses', async () => {
  await openSubjectChoice();

  await selectCareer('Plumber');

  expect(screen.getByText('An apprenticeship and a trade test.')).toBeVisible();
});

it('lists the subjects that a field needs', async () => {
  await openSubjectChoice([]);

  await selectOption('Career or field');
  await pressButton(/^Field:/);
  await selectOption('Science');

  expect(screen.getByRole('button', {name: /1 of 1 course/})).toHaveTextContent(/Mathematics/);
});
