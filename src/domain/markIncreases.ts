// "Closest way there". Subject minimums and the pass type leave a few alternative lower bounds on
// the marks. Each is raised to the minimum score, and the result with the lowest sum wins.
import type {SubjectCode} from '../api/types';
import {getMaximumScore, getRequiredPoints, getScoringFormula} from './admissionScore';
import {calculateAps} from './aps';
import {type AdmissionRules, getMinimumScore, listSubjectGroups} from './eligibility';
import {
  isPassConditionMet,
  listPassConditions,
  type PassCondition,
  REQUIRED_PASS_TYPES,
} from './passType';
import {estimateLowestIncrease, listScoreTargets} from './scoreTargets';
import {getMinimumPercent, indexMarks, selectTakenOptions} from './subjectMatching';
import {isLifeOrientation, type Mark, raiseMark} from './subjects';
import {
  listSubjectSelections,
  selectMatchableMarks,
  type SubjectSelection,
} from './subjectSelections';

export interface MarkIncrease {
  subjectCode: SubjectCode;
  currentPercent: number;
  targetPercent: number;
  /** In percentage points. */
  increase: number;
}

type Marks = readonly Mark[];

/** One choice of counted subjects, with the points that it must reach. */
interface ScoreGoal {
  selection: SubjectSelection;
  requiredPoints: number;
  matchableMarks: Marks;
}

export function createMarkIncrease(mark: Mark, targetPercent: number): MarkIncrease {
  return {
    subjectCode: mark.subjectCode,
    currentPercent: mark.percent,
    targetPercent,
    increase: targetPercent - mark.percent,
  };
}

function sumPercents(marks: Marks): number {
  return marks.reduce((total, mark) => total + mark.percent, 0);
}

function removeDuplicates(bounds: Marks[]): Marks[] {
  if (bounds.length < 2) {
    return bounds;
  }
  return [
    ...new Map(bounds.map(bound => [bound.map(mark => mark.percent).join(), bound])).values(),
  ];
}

function listScoreGoals(course: AdmissionRules, marks: Marks): ScoreGoal[] {
  const formula = getScoringFormula(course.scoringMethod, marks);
  const minimumScore = getMinimumScore(course, indexMarks(marks));
  if (formula === null || minimumScore === null) {
    return [{selection: new Map(), requiredPoints: 0, matchableMarks: marks}];
  }
  if (minimumScore > getMaximumScore(course.scoringMethod)) {
    return [];
  }
  const requiredPoints = getRequiredPoints(formula, minimumScore);
  return listSubjectSelections(formula, marks).map(selection => ({
    selection,
    requiredPoints,
    matchableMarks: selectMatchableMarks(formula, selection, marks),
  }));
}

/** Returns `bound` if it reaches one of `targets`, otherwise one raised copy per target. */
function raiseToAnyTarget(bound: Marks, targets: Marks): Marks[] {
  const isReached = targets.some(target =>
    bound.some(mark => mark.subjectCode === target.subjectCode && mark.percent >= target.percent),
  );
  return isReached ? [bound] : targets.map(target => raiseMark(bound, target));
}

/**
 * Raises one more subject to `condition.minPercent`. Subjects on the same scale can exchange
 * their final marks without changing the score, so only the highest of each scale is tried.
 */
function raiseOneSubject(
  bound: Marks,
  condition: PassCondition,
  selection: SubjectSelection,
): Marks[] {
  const ascendingMarks = bound
    .filter(
      mark =>
        mark.percent < condition.minPercent && condition.subjectCodes.includes(mark.subjectCode),
    )
    .sort((left, right) => left.percent - right.percent);
  // Life Orientation counts in fewer pass conditions, so it is never exchangeable.
  const highestByScale = new Map(
    ascendingMarks.map(({subjectCode}) => [
      isLifeOrientation(subjectCode) ? subjectCode : selection.get(subjectCode),
      subjectCode,
    ]),
  );
  return [...highestByScale.values()].map(subjectCode =>
    raiseMark(bound, {subjectCode, percent: condition.minPercent}),
  );
}

function raiseToSubjectCount(
  bounds: Marks[],
  condition: PassCondition,
  selection: SubjectSelection,
): Marks[] {
  const metBounds: Marks[] = [];
  const raisedBounds: Marks[] = [];
  for (const bound of removeDuplicates(bounds)) {
    if (isPassConditionMet(condition, bound)) {
      metBounds.push(bound);
    } else {
      raisedBounds.push(...raiseOneSubject(bound, condition, selection));
    }
  }
  return raisedBounds.length === 0
    ? metBounds
    : [...metBounds, ...raiseToSubjectCount(raisedBounds, condition, selection)];
}

/** The alternative lowest marks that meet the subject groups and the pass conditions. */
function listLowerBounds(
  course: AdmissionRules,
  marks: Marks,
  passConditions: PassCondition[],
  goal: ScoreGoal,
): Marks[] {
  const matchableCodes = goal.matchableMarks.map(mark => mark.subjectCode);
  const groupTargets = listSubjectGroups(course).map(group =>
    selectTakenOptions(group, matchableCodes).map(option => ({
      subjectCode: option.subjectCode,
      percent: getMinimumPercent(option),
    })),
  );
  const languageTargets = passConditions
    .filter(condition => condition.minCount === 1)
    .map(({subjectCodes, minPercent}) =>
      subjectCodes.map(subjectCode => ({subjectCode, percent: minPercent})),
    );

  // Rules that name subjects go first: raiseOneSubject's exchange must not affect them.
  let bounds = [marks];
  for (const targets of [...groupTargets, ...languageTargets]) {
    bounds = removeDuplicates(bounds.flatMap(bound => raiseToAnyTarget(bound, targets)));
  }
  for (const condition of passConditions.filter(({minCount}) => minCount > 1)) {
    bounds = raiseToSubjectCount(bounds, condition, goal.selection);
  }
  return bounds;
}

/**
 * Returns the fewest extra percentage points, by subject, that meet the course's known
 * requirements: an empty list if they are already met. Returns null if the marks are incomplete,
 * a required subject is not taken, or the minimum score is unreachable.
 */
export function findMinimumMarkIncreases(
  course: AdmissionRules,
  marks: Marks,
): MarkIncrease[] | null {
  if (!calculateAps(marks).isComplete) {
    return null;
  }
  const passType = REQUIRED_PASS_TYPES[course.qualType];
  const passConditions = passType ? listPassConditions(passType, marks) : [];
  const candidates = listScoreGoals(course, marks).flatMap(goal =>
    listLowerBounds(course, marks, passConditions, goal).map(bound => ({
      goal,
      bound,
      lowestSum:
        sumPercents(bound) + estimateLowestIncrease(bound, goal.selection, goal.requiredPoints),
    })),
  );
  candidates.sort((left, right) => left.lowestSum - right.lowestSum);

  let best: {target: Marks; sum: number} | null = null;
  for (const {goal, bound, lowestSum} of candidates) {
    if (best !== null && lowestSum >= best.sum) {
      break;
    }
    for (const target of listScoreTargets(bound, goal.selection, goal.requiredPoints)) {
      const sum = sumPercents(target);
      if (best === null || sum < best.sum) {
        best = {target, sum};
      }
    }
  }
  if (best === null) {
    return null;
  }
  const bestTarget = indexMarks(best.target);
  return marks
    .map(mark => createMarkIncrease(mark, (bestTarget.get(mark.subjectCode) ?? mark).percent))
    .filter(({increase}) => increase > 0);
}

const LOWEST_PASS_RULES: AdmissionRules = {
  qualType: 'higherCertificate',
  scoringMethod: 'standard_aps',
  minAps: null,
  minApsWithMathsLiteracy: null,
  minApsWithTechnicalMaths: null,
  requiredSubjects: [],
};

/** The fewest extra percentage points that give a Higher Certificate pass. */
export function findPassIncreases(marks: Marks): MarkIncrease[] | null {
  return findMinimumMarkIncreases(LOWEST_PASS_RULES, marks);
}
