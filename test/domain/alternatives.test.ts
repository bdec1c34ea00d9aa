import {selectAlternativeCourses} from '../../src/domain/alternatives';
import {buildCourse} from '../factories/catalogue';
import {buildMarks, buildSubjectGroup} from '../factories/marks';

// APS 24 with a Bachelor's pass.
const PERCENTS = {ENG_HL: 55, AFR_FAL: 55, MATH: 55, HIST: 55, GEOG: 55, ACC: 55, LO: 55};
const MARKS = buildMarks(PERCENTS);

it('lists courses up to three APS points away as near misses, nearest first', () => {
  const courses = [28, 27, 25, 24].map(minAps => buildCourse({minAps}));

  expect(selectAlternativeCourses(courses, MARKS).nearMisses.map(course => course.minAps)).toEqual([
    25, 27,
  ]);
});

it("measures a near miss on the course's own scale", () => {
  const course = buildCourse({scoringMethod: 'uct_fps', minAps: 350});

  expect(selectAlternativeCourses([course], MARKS).nearMisses).toEqual([course]);
});

it.each([
  [{MATH: 5}, 1],
  [{MATH: 6}, 0],
  [{PHYS_SCI: 1}, 0],
])('for the subject minimum %j lists %i near misses', (minLevels, expected) => {
  const course = buildCourse({requiredSubjects: [buildSubjectGroup(minLevels)]});

  expect(selectAlternativeCourses([course], MARKS).nearMisses).toHaveLength(expected);
});

it.each([
  [45, 1],
  [35, 0],
])('for a degree and a fourth subject at %i lists %i near misses', (percent, expected) => {
  const marks = buildMarks({...PERCENTS, HIST: percent, GEOG: 30, ACC: 30});

  expect(selectAlternativeCourses([buildCourse({minAps: 18})], marks).nearMisses).toHaveLength(
    expected,
  );
});

it('lists only undergraduate checkInstitution courses whose known requirements are met', () => {
  const expected = buildCourse({minAps: null});
  const courses = [
    expected,
    buildCourse({minAps: null, requiredSubjects: [buildSubjectGroup({MATH: 5})]}),
    buildCourse({minAps: null, qualType: 'mba'}),
  ];

  expect(selectAlternativeCourses(courses, MARKS).checkInstitution).toEqual([expected]);
});

it('lists no checkInstitution course for incomplete marks', () => {
  const marks = buildMarks({...PERCENTS, ACC: undefined});

  expect(selectAlternativeCourses([buildCourse({minAps: null})], marks).checkInstitution).toEqual(
    [],
  );
});

it('lists NC(V) programmes and occupational certificates as routes without an APS', () => {
  const courses = (['nc_v', 'occupationalCertificate', 'postgraduate'] as const).map(qualType =>
    buildCourse({qualType, minAps: null}),
  );

  expect(selectAlternativeCourses(courses, MARKS).noApsRoutes).toEqual(courses.slice(0, 2));
});
