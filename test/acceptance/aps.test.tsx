import {screen} from '@testing-library/react-native';

import type {Course} from '../../src/api/types';
import {buildCourse} from '../factories/catalogue';
import {
  APS_27_PERCENTS,
  buildMarks,
  buildSubjectGroup,
  DIPLOMA_PASS_PERCENTS,
  MATHS_LITERACY_PERCENTS,
} from '../factories/marks';
import {enterMarks, openCalculator, saveMarks} from '../support/apsCalculator';
import {enterText, pressButton} from '../support/userActions';

async function calculateFor(course: Partial<Course>, percents: Parameters<typeof buildMarks>[0]) {
  await openCalculator({
    catalogue: {courses: [buildCourse({...course, name: 'Bachelor of Arts'})]},
  });
  await enterMarks(buildMarks(percents));
  await saveMarks();
}

const getCourseCard = () => screen.getByRole('button', {name: /^Bachelor of Arts/});

it('check 2: shows an APS of 27 for 85, 72, 65, 55, 48 and 35 with Life Orientation at 90', async () => {
  await openCalculator();

  await enterMarks(buildMarks(APS_27_PERCENTS));

  expect(screen.getByText('Your APS is 27')).toBeVisible();
});

it('meets a Wits minimum of 37 with an APS of 32', async () => {
  await calculateFor({scoringMethod: 'wits_aps', minAps: 37}, MATHS_LITERACY_PERCENTS);

  expect(screen.getByText('Your APS is 32')).toBeVisible();
  expect(getCourseCard()).toHaveTextContent(/Wits APS 37.*You qualify/);
});

it('does not qualify for a degree with enough points and a Diploma pass', async () => {
  await calculateFor({minAps: 24}, DIPLOMA_PASS_PERCENTS);

  expect(screen.getByText('Your APS is 28')).toBeVisible();
  expect(screen.getByText('Diploma pass')).toBeVisible();
  expect(getCourseCard()).toHaveTextContent(/Not qualified: needs a Bachelor's pass/);
});

it('qualifies for that degree when a fourth subject reaches 50%', async () => {
  await calculateFor({minAps: 24}, DIPLOMA_PASS_PERCENTS);

  await pressButton('Edit marks');
  await enterText('Mark for Geography', '50');
  await saveMarks();

  expect(screen.getByText('Your APS is 29')).toBeVisible();
  expect(screen.getByText("Bachelor's pass")).toBeVisible();
  expect(getCourseCard()).toHaveTextContent(/You qualify/);
});

it.each([{MATH_LIT: undefined, TECH_MATH: 82}, {MATH_LIT: 90}])(
  'does not accept %j as Mathematics',
  async mathematics => {
    await calculateFor(
      {requiredSubjects: [buildSubjectGroup({MATH: 4})]},
      {...MATHS_LITERACY_PERCENTS, ...mathematics},
    );

    // A course whose subject was not taken is in none of the result groups.
    await enterText('Search your courses', 'arts');
    await pressButton('See all matches');

    expect(getCourseCard()).toHaveTextContent(/Not qualified: Mathematics needs level 4/);
  },
);

it('applies the First Additional minimum to English First Additional Language', async () => {
  await calculateFor(
    {requiredSubjects: [buildSubjectGroup({ENG_HL: 5, ENG_FAL: 6})]},
    MATHS_LITERACY_PERCENTS,
  );

  expect(getCourseCard()).toHaveTextContent(
    /Not qualified: English First Additional Language needs level 6/,
  );
});
