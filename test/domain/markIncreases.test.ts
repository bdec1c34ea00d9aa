import {findMinimumMarkIncreases} from '../../src/domain/markIncreases';
import {buildCourse} from '../factories/catalogue';
import {buildMarks, buildSubjectGroup} from '../factories/marks';

// APS 27; the six percentages sum to 346.
const PERCENTS = {ENG_HL: 61, AFR_FAL: 68, MATH: 53, PHYS_SCI: 50, HIST: 60, GEOG: 54, LO: 79};

function findTargets(courseOverrides = {}, percentOverrides = {}) {
  const increases = findMinimumMarkIncreases(
    buildCourse(courseOverrides),
    buildMarks({...PERCENTS, ...percentOverrides}),
  );
  return (
    increases &&
    Object.fromEntries(
      increases.map(({subjectCode, targetPercent}) => [subjectCode, targetPercent]),
    )
  );
}

it('raises the subject that is closest to its next level', () => {
  expect(findMinimumMarkIncreases(buildCourse({minAps: 28}), buildMarks(PERCENTS))).toEqual([
    {subjectCode: 'AFR_FAL', currentPercent: 68, targetPercent: 70, increase: 2},
  ]);
});

it('returns no increase when the requirements are met', () => {
  expect(findTargets({minAps: 27})).toEqual({});
});

it("counts a required subject's increase towards the score", () => {
  expect(findTargets({minAps: 28, requiredSubjects: [buildSubjectGroup({MATH: 5})]})).toEqual({
    MATH: 60,
  });
});

it('raises Life Orientation where the method counts it', () => {
  expect(findTargets({scoringMethod: 'wits_aps', minAps: 32})).toEqual({LO: 80});
});

it('raises a fourth subject for the pass type', () => {
  expect(findTargets({minAps: 20}, {MATH: 45, PHYS_SCI: 41, GEOG: 47})).toEqual({GEOG: 50});
});

it('splits an increase evenly among the doubled subjects', () => {
  expect(findTargets({scoringMethod: 'uct_fps_science', minAps: 346 + 53 + 50 + 8})).toEqual({
    MATH: 55,
    PHYS_SCI: 52,
  });
});

it("raises a mark to UCT's cutoff of 40 when that is cheapest", () => {
  expect(findTargets({scoringMethod: 'uct_fps', minAps: 330}, {GEOG: 37})).toEqual({GEOG: 40});
});

it('prefers one level in each of two subjects to two levels in one', () => {
  const targets = findTargets(
    {minAps: 32},
    {ENG_HL: 60, AFR_FAL: 60, MATH: 60, PHYS_SCI: 60, GEOG: 60},
  );

  expect(Object.values(targets!)).toEqual([70, 70]);
});

it('meets the subjects of a course that has no minAps', () => {
  expect(findTargets({minAps: null, requiredSubjects: [buildSubjectGroup({MATH: 5})]})).toEqual({
    MATH: 60,
  });
});

it('returns null when a required subject is not taken', () => {
  expect(findTargets({requiredSubjects: [buildSubjectGroup({ACC: 3})]})).toBeNull();
});

it('returns null when the minimum exceeds the maximum score', () => {
  expect(findTargets({minAps: 43})).toBeNull();
});

it('returns null for incomplete marks', () => {
  expect(findTargets({}, {GEOG: undefined})).toBeNull();
});
