import fc from 'fast-check';

import type {Course, ScoringMethod, SubjectCode} from '../../src/api/types';
import {calculateAdmissionScore, getMaximumScore} from '../../src/domain/admissionScore';
import {evaluateCourse} from '../../src/domain/eligibility';
import {findMinimumMarkIncreases} from '../../src/domain/markIncreases';
import {SCORING_METHODS} from '../../src/domain/scoringMethods';
import type {Mark} from '../../src/domain/subjects';
import {buildCourse} from '../factories/catalogue';

const SEED = 20270108;
const EXHAUSTIVE_SEARCH_LIMIT = 6;
const SUBJECT_CHOICES: SubjectCode[][] = [
  ['ZUL_HL', 'ENG_FAL', 'MATH', 'PHYS_SCI', 'ACC', 'GEOG', 'LO'],
  ['ENG_HL', 'AFR_HL', 'MATH_LIT', 'XHO_FAL', 'HIST', 'GEOG', 'LO'],
  ['ENG_HL', 'AFR_FAL', 'MATH', 'PHYS_SCI', 'ACC', 'HIST', 'IT'],
];

/** A learner, and a course whose minimums are at most the given margins above their results. */
function generateCase(
  percent: fc.Arbitrary<number>,
  subjectMargin: number,
  scoreMarginPerMille: number,
) {
  const option = fc.record({index: fc.nat(6), margin: fc.integer({min: -1, max: subjectMargin})});
  return fc
    .record({
      subjectCodes: fc.constantFrom(...SUBJECT_CHOICES),
      percents: fc.array(percent, {minLength: 7, maxLength: 7}),
      scoringMethod: fc.constantFrom(...(Object.keys(SCORING_METHODS) as ScoringMethod[])),
      qualType: fc.constantFrom('degree', 'diploma', 'higherCertificate'),
      scoreMargin: fc.nat(scoreMarginPerMille),
      groups: fc.array(fc.array(option, {minLength: 1, maxLength: 3}), {maxLength: 3}),
    })
    .map(({subjectCodes, percents, scoringMethod, qualType, scoreMargin, groups}) => {
      const marks = subjectCodes.map((subjectCode, index) => ({
        subjectCode,
        percent: percents[index]!,
      }));
      const score = calculateAdmissionScore(scoringMethod, marks) ?? 0;
      const minAps = Math.round(score + (getMaximumScore(scoringMethod) * scoreMargin) / 1000);
      const requiredSubjects = groups.map(options => ({
        anyOf: options.map(({index, margin}) => ({
          subjectCode: subjectCodes[index]!,
          minLevel: 1,
          minPercent: Math.min(percents[index]! + margin, 100),
        })),
      }));
      return {marks, course: buildCourse({scoringMethod, qualType, minAps, requiredSubjects})};
    });
}

function meetsRequirements(course: Course, marks: Mark[]) {
  return evaluateCourse(course, marks).unmetRequirements.length === 0;
}

/** Every way to add exactly `total` percentage points to `marks`. */
function listDistributions([mark, ...otherMarks]: Mark[], total: number): Mark[][] {
  if (!mark) {
    return total === 0 ? [[]] : [];
  }
  return Array.from({length: total + 1}, (_, increase) =>
    listDistributions(otherMarks, total - increase).map(others => [
      {...mark, percent: mark.percent + increase},
      ...others,
    ]),
  ).flat();
}

const anyCase = generateCase(fc.nat(100), 30, 400);

it('meets every requirement once the increases are applied', () => {
  const property = fc.property(anyCase, ({course, marks}) => {
    const increases = findMinimumMarkIncreases(course, marks);
    fc.pre(increases !== null);

    const raisedMarks = marks.map(({subjectCode, percent}) => ({
      subjectCode,
      percent:
        increases.find(increase => increase.subjectCode === subjectCode)?.targetPercent ?? percent,
    }));

    expect(evaluateCourse(course, raisedMarks).unmetRequirements).toEqual([]);
    expect(Math.max(...raisedMarks.map(mark => mark.percent))).toBeLessThanOrEqual(100);
  });
  fc.assert(property, {seed: SEED, numRuns: 1000});
});

it('returns null only when full marks miss a requirement', () => {
  const property = fc.property(anyCase, ({course, marks}) => {
    const fullMarks = marks.map(mark => ({...mark, percent: 100}));

    expect(findMinimumMarkIncreases(course, marks) !== null).toBe(
      meetsRequirements(course, fullMarks),
    );
  });
  fc.assert(property, {seed: SEED, numRuns: 1000});
});

it('matches an exhaustive search on small shortfalls', () => {
  const percentNearBand = fc
    .tuple(fc.integer({min: 3, max: 9}), fc.nat(3))
    .map(([band, distance]) => band * 10 - distance);
  const property = fc.property(generateCase(percentNearBand, 4, 50), ({course, marks}) => {
    const increases = findMinimumMarkIncreases(course, marks) ?? [];
    const total = increases.reduce((sum, {increase}) => sum + increase, 0);
    fc.pre(total > 0 && total <= EXHAUSTIVE_SEARCH_LIMIT);

    // A higher mark never loses a requirement, so `total - 1` covers every smaller total.
    const cheaperSolutions = listDistributions(marks, total - 1).filter(raisedMarks =>
      meetsRequirements(course, raisedMarks),
    );

    expect(cheaperSolutions).toEqual([]);
  });
  fc.assert(property, {seed: SEED, numRuns: 200});
});
