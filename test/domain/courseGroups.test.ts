import {groupCourses, sortQualifiedCourses} from '../../src/domain/courseGroups';
import {evaluateCourses} from '../../src/domain/eligibility';
import {buildCourse} from '../factories/catalogue';
import {buildMarks} from '../factories/marks';

/** APS 36; 420 UCT points. */
const marks = buildMarks({ENG_HL: 70, AFR_FAL: 70, MATH: 70, HIST: 70, GEOG: 70, IT: 70, LO: 70});
const courses = [
  buildCourse({name: 'A', minAps: 33}),
  buildCourse({name: 'B', minAps: 400, scoringMethod: 'uct_fps'}),
  buildCourse({name: 'C', minAps: 20}),
];

it.each([
  ['closestMatch', ['B', 'A', 'C']],
  ['largestMargin', ['C', 'A', 'B']],
  ['name', ['A', 'B', 'C']],
] as const)('sorts courses on different scales by %s', (order, expected) => {
  const sortedCourses = sortQualifiedCourses(courses, order, evaluateCourses(courses, marks));

  expect(sortedCourses.map(course => course.name)).toEqual(expected);
});

it('lists each programme without an APS once before repeating it', () => {
  const programmes = ['A', 'A', 'B'].map(name =>
    buildCourse({name, qualType: 'nc_v', minAps: null}),
  );

  const {noApsRoutes} = groupCourses(programmes, marks, evaluateCourses(programmes, marks));

  expect(noApsRoutes.map(course => course.name)).toEqual(['A', 'B', 'A']);
});
