import {screen} from '@testing-library/react-native';

import {setComparedCourseIds} from '../../src/store/compare';
import {buildCourse} from '../factories/catalogue';
import {APS_27_PERCENTS, buildMarks, buildSubjectGroup} from '../factories/marks';
import {renderCourseDetail, renderExplore} from '../support/exploreActions';
import {pressButton} from '../support/userActions';

it('check 3: an APS of 27 is short by 3 of a minimum of 30', async () => {
  const marks = buildMarks(APS_27_PERCENTS);

  await renderCourseDetail({minAps: 30}, {marks});

  expect(screen.getByRole('heading', {name: "You're short by 3"})).toBeOnTheScreen();
});

it('check 4: Mathematics at level 4 misses a minimum of level 5, with an APS of 35', async () => {
  const marks = buildMarks({
    ENG_HL: 85,
    AFR_FAL: 75,
    MATH: 55,
    GEOG: 75,
    HIST: 75,
    ACC: 75,
    LO: 90,
  });

  await renderCourseDetail({requiredSubjects: [buildSubjectGroup({MATH: 5})]}, {marks});

  expect(
    screen.getByRole('heading', {name: 'Not qualified: Mathematics needs level 5'}),
  ).toBeOnTheScreen();
});

it('check 7: offline, Explore lists cached courses with a "last updated" note', async () => {
  await renderExplore({isOnline: false, catalogue: {courses: [buildCourse({name: 'Geology'})]}});

  expect(await screen.findByText('Geology')).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline\. Last updated today/)).toBeOnTheScreen();
});

it('check 10: Compare refuses a fourth course', async () => {
  const comparedCourses = ['Botany', 'Geology', 'Physics'].map(name => buildCourse({name}));
  await renderExplore({
    catalogue: {courses: [...comparedCourses, buildCourse({name: 'Zoology'})]},
    actions: [setComparedCourseIds(comparedCourses.map(({id}) => id))],
  });
  await pressButton('Zoology');

  await pressButton('Compare');

  expect(await screen.findByText('Compare up to 3')).toBeOnTheScreen();
  await pressButton('View');
  expect(await screen.findByText('Physics')).toBeOnTheScreen();
  expect(screen.queryByText('Zoology')).not.toBeOnTheScreen();
});
