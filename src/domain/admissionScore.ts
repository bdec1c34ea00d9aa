import type {ScoringMethod, SubjectGroup} from '../api/types';
import {SCORING_METHODS, type ScoringFormula} from './scoringMethods';
import {indexMarks, type MarksBySubject, matchGroup} from './subjectMatching';
import type {Mark} from './subjects';
import {
  listSubjectSelections,
  selectMatchableMarks,
  type SubjectSelection,
  sumPoints,
} from './subjectSelections';

export type ScoreCalculator = (requiredSubjects: readonly SubjectGroup[]) => number | null;

/** A newer server can send a method that this release does not define. */
export function isKnownScoringMethod(scoringMethod: ScoringMethod): boolean {
  return scoringMethod in SCORING_METHODS;
}

/** `scoringMethod` must be known, as any method that has given a score is. */
export function getMaximumScore(scoringMethod: ScoringMethod): number {
  return SCORING_METHODS[scoringMethod].maximumScore;
}

export function getScoringFormula(
  scoringMethod: ScoringMethod,
  marks: readonly Mark[],
): ScoringFormula | null {
  const formula = isKnownScoringMethod(scoringMethod)
    ? SCORING_METHODS[scoringMethod].formula
    : null;
  return marks.some(mark => formula?.unscoredSubjects?.includes(mark.subjectCode)) ? null : formula;
}

/**
 * Rounds down to one decimal. An integer divided by 10 is the same double as the decimal literal,
 * so 304 points compare equal to a minimum of 30.4.
 */
function convertPointsToScore(formula: ScoringFormula, points: number): number {
  return Math.floor((points * 10) / (formula.divisor ?? 1)) / 10;
}

/** The fewest points that give at least `minimumScore`. */
export function getRequiredPoints(formula: ScoringFormula, minimumScore: number): number {
  let points = Math.floor(minimumScore * (formula.divisor ?? 1));
  while (convertPointsToScore(formula, points) < minimumScore) {
    points += 1;
  }
  return points;
}

/** A met option must be counted; failing that, the closest taken option, if there is one. */
function isGroupCounted(
  group: SubjectGroup,
  countedMarks: MarksBySubject,
  allMarks: MarksBySubject,
): boolean {
  if (matchGroup(group, countedMarks).isMet) {
    return true;
  }
  const {mark} = matchGroup(group, allMarks);
  return mark === null || countedMarks.has(mark.subjectCode);
}

/** Does the work that depends only on `marks` once, for use on many courses. */
export function createScoreCalculator(
  scoringMethod: ScoringMethod,
  marks: readonly Mark[],
): ScoreCalculator {
  const formula = getScoringFormula(scoringMethod, marks);
  if (!formula) {
    return () => null;
  }
  const selections = listSubjectSelections(formula, marks);
  const calculateScore = (selection: SubjectSelection): number =>
    convertPointsToScore(formula, sumPoints(selection, marks));
  const scores = selections.map(calculateScore);
  const highestScore = Math.max(...scores);
  const lowestScore = Math.min(...scores);
  if (!formula.countsRequiredSubjects || highestScore === lowestScore) {
    return () => highestScore;
  }

  const allMarks = indexMarks(marks);
  const candidates = selections
    .map(selection => ({
      score: calculateScore(selection),
      countedMarks: indexMarks(selectMatchableMarks(formula, selection, marks)),
    }))
    .sort((left, right) => right.score - left.score);
  // No candidate fits when a course requires more subjects than the method counts.
  return requiredSubjects =>
    candidates.find(({countedMarks}) =>
      requiredSubjects.every(group => isGroupCounted(group, countedMarks, allMarks)),
    )?.score ?? lowestScore;
}

/**
 * Returns the highest score that the method allows, or null if marks alone do not determine it.
 * `requiredSubjects` matters only when the learner has more subjects than the method counts.
 */
export function calculateAdmissionScore(
  scoringMethod: ScoringMethod,
  marks: readonly Mark[],
  requiredSubjects: readonly SubjectGroup[] = [],
): number | null {
  return createScoreCalculator(scoringMethod, marks)(requiredSubjects);
}
