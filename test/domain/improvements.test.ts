import type {Course} from '../../src/api/types';
import {
  findSubjectImprovement,
  rankImprovements,
  selectImprovableCourses,
} from '../../src/domain/improvements';
import type {Mark} from '../../src/domain/subjects';
import {buildCourse} from '../factories/catalogue';
import {buildMarks, buildSubjectGroup} from '../factories/marks';

const MARKS = buildMarks({
  ENG_HL: 61,
  AFR_FAL: 60,
  MATH: 58,
  PHYS_SCI: 55,
  HIST: 60,
  GEOG: 54,
  LO: 79,
});
const MATHEMATICS_60 = {requiredSubjects: [buildSubjectGroup({MATH: 5})]};
const SCIENCE_60 = {requiredSubjects: [buildSubjectGroup({PHYS_SCI: 5})]};

function findBestImprovements(courses: Course[], marks: Mark[]) {
  const improvableCourses = selectImprovableCourses(courses, marks);
  return rankImprovements(
    marks.map(mark => findSubjectImprovement(improvableCourses, marks, mark)),
  );
}

it('returns the smallest increase and only the courses that it opens', () => {
  const missedCourse = buildCourse(MATHEMATICS_60);

  expect(findBestImprovements([buildCourse(), missedCourse], MARKS)).toEqual([
    {
      subjectCode: 'MATH',
      currentPercent: 58,
      targetPercent: 60,
      increase: 2,
      openedCourses: [missedCourse],
    },
  ]);
});

it.each([
  [2, ['MATH', 'PHYS_SCI']],
  [3, ['PHYS_SCI', 'MATH']],
])(
  'ranks %i courses for 5 points against 1 course for 2 points as %j',
  (scienceCourseCount, expected) => {
    const scienceCourses = Array.from({length: scienceCourseCount}, () => buildCourse(SCIENCE_60));

    const improvements = findBestImprovements(
      [buildCourse(MATHEMATICS_60), ...scienceCourses],
      MARKS,
    );

    expect(improvements.map(improvement => improvement.subjectCode)).toEqual(expected);
  },
);

it('omits an increase of more than 10 percentage points', () => {
  const course = buildCourse({requiredSubjects: [buildSubjectGroup({MATH: 6})]});

  expect(findBestImprovements([course], MARKS)).toEqual([]);
});

it('omits a course that needs two subjects to improve', () => {
  const course = buildCourse({
    requiredSubjects: [...MATHEMATICS_60.requiredSubjects, ...SCIENCE_60.requiredSubjects],
  });

  expect(findBestImprovements([course], MARKS)).toEqual([]);
});

it('omits a course that would become checkInstitution', () => {
  const course = buildCourse({...MATHEMATICS_60, conditions: ['unlisted_condition']});

  expect(findBestImprovements([course], MARKS)).toEqual([]);
});
