// Finds the percentages with the lowest sum that reach a number of points.
import {MAXIMUM_PERCENT} from './aps';
import {BAND_WIDTH, getPoints, type PointsScale, TOP_BAND_PERCENT} from './pointsScales';
import {type Mark, raiseMark} from './subjects';
import {type SubjectSelection, sumPoints} from './subjectSelections';

/** A linked list of raised marks, so that extending a plan copies nothing. */
interface BandPlan {
  totalIncrease: number;
  target: Mark | null;
  previous: BandPlan | null;
}

/** The band starts at which `mark` gains points, lowest first, until `missingPoints` is reached. */
function listBandSteps(
  mark: Mark,
  scale: PointsScale,
  missingPoints: number,
): {target: Mark; increase: number; gain: number}[] {
  const steps = [];
  const currentPoints = getPoints(scale, mark.percent);
  let previousGain = 0;
  for (
    let percent = BAND_WIDTH;
    percent <= TOP_BAND_PERCENT && previousGain < missingPoints;
    percent += BAND_WIDTH
  ) {
    const gain = percent > mark.percent ? getPoints(scale, percent) - currentPoints : 0;
    if (gain > previousGain) {
      steps.push({
        target: {subjectCode: mark.subjectCode, percent},
        increase: percent - mark.percent,
        gain,
      });
      previousGain = gain;
    }
  }
  return steps;
}

/** A multiple-choice knapsack: each subject stays, or rises to the start of one higher band. */
function raiseBandedMarks(
  marks: readonly Mark[],
  selection: SubjectSelection,
  missingPoints: number,
): readonly Mark[] | null {
  // plans[points] is the cheapest plan so far that gains at least `points`.
  let plans = new Array<BandPlan | null>(missingPoints + 1).fill(null);
  plans[0] = {totalIncrease: 0, target: null, previous: null};
  for (const mark of marks) {
    const scale = selection.get(mark.subjectCode);
    const nextPlans = plans.slice();
    const steps = scale ? listBandSteps(mark, scale, missingPoints) : [];
    for (const {target, increase, gain} of steps.reverse()) {
      for (let points = 1; points <= missingPoints; points++) {
        const previous = plans[points > gain ? points - gain : 0];
        if (!previous) {
          break;
        }
        const totalIncrease = previous.totalIncrease + increase;
        // On a tie the smaller step wins, which spreads the increase over more subjects.
        if (totalIncrease <= (nextPlans[points]?.totalIncrease ?? Infinity)) {
          nextPlans[points] = {totalIncrease, target, previous};
        }
      }
    }
    plans = nextPlans;
  }

  if (!plans[missingPoints]) {
    return null;
  }
  let raisedMarks = marks;
  for (let plan: BandPlan | null = plans[missingPoints]; plan?.target; plan = plan.previous) {
    raisedMarks = raiseMark(raisedMarks, plan.target);
  }
  return raisedMarks;
}

/** Fills the subjects of the highest weight first, and splits the increase evenly among them. */
function raiseLinearMarks(
  marks: readonly Mark[],
  selection: SubjectSelection,
  requiredPoints: number,
): readonly Mark[] | null {
  const scoringSubjects = marks
    .flatMap(mark => {
      const scale = selection.get(mark.subjectCode);
      return scale?.kind === 'linear' && mark.percent >= scale.minPercent
        ? [{mark, weight: scale.weight}]
        : [];
    })
    // The highest mark goes first, so that the others absorb what it cannot take below 100%.
    .sort((left, right) => right.weight - left.weight || right.mark.percent - left.mark.percent);

  let missingPoints = requiredPoints - sumPoints(selection, marks);
  let raisedMarks = marks;
  scoringSubjects.forEach(({mark, weight}, index) => {
    if (missingPoints > 0) {
      const shareCount = scoringSubjects
        .slice(index)
        .filter(other => other.weight === weight).length;
      const increase = Math.min(
        Math.ceil(missingPoints / (weight * shareCount)),
        MAXIMUM_PERCENT - mark.percent,
      );
      raisedMarks = raiseMark(raisedMarks, {
        subjectCode: mark.subjectCode,
        percent: mark.percent + increase,
      });
      missingPoints -= increase * weight;
    }
  });
  return missingPoints > 0 ? null : raisedMarks;
}

/**
 * A mark below its scale's `minPercent` either rises to `minPercent` or, if the other subjects can
 * reach `requiredPoints` without it, stays at 0 points.
 */
function listCutoffChoices(
  marks: readonly Mark[],
  selection: SubjectSelection,
  requiredPoints: number,
): (readonly Mark[])[] {
  const fullMarks = marks.map(({subjectCode}) => ({subjectCode, percent: MAXIMUM_PERCENT}));
  let choices = [{marks, sparePoints: sumPoints(selection, fullMarks) - requiredPoints}];
  for (const {subjectCode, percent} of marks) {
    const scale = selection.get(subjectCode);
    if (scale?.kind === 'linear' && percent < scale.minPercent) {
      const target = {subjectCode, percent: scale.minPercent};
      choices = choices.flatMap(choice => {
        const raisedChoice = {
          marks: raiseMark(choice.marks, target),
          sparePoints: choice.sparePoints,
        };
        const sparePoints = choice.sparePoints - getPoints(scale, MAXIMUM_PERCENT);
        return sparePoints < 0
          ? [raisedChoice]
          : [raisedChoice, {marks: choice.marks, sparePoints}];
      });
    }
  }
  return choices.map(choice => choice.marks);
}

/** Sums the cheapest points, as if a subject's bands could be reached in any order. */
function estimateBandedIncrease(
  marks: readonly Mark[],
  selection: SubjectSelection,
  requiredPoints: number,
): number {
  const missingPoints = Math.max(0, requiredPoints - sumPoints(selection, marks));
  const increasesPerPoint: number[] = [];
  for (const mark of marks) {
    const scale = selection.get(mark.subjectCode);
    let previous = {increase: 0, gain: 0};
    for (const step of scale ? listBandSteps(mark, scale, missingPoints) : []) {
      const gain = step.gain - previous.gain;
      for (let point = 0; point < gain; point++) {
        increasesPerPoint.push((step.increase - previous.increase) / gain);
      }
      previous = step;
    }
  }
  // A typed array sorts numerically without calling a comparator.
  return new Float64Array(increasesPerPoint)
    .sort()
    .subarray(0, missingPoints)
    .reduce((total, increase) => total + increase, 0);
}

/** Assumes that no scale has a cutoff and that every increase earns the highest weight. */
function estimateLinearIncrease(
  marks: readonly Mark[],
  selection: SubjectSelection,
  requiredPoints: number,
): number {
  let missingPoints = requiredPoints;
  let highestWeight = 1;
  for (const {subjectCode, percent} of marks) {
    const scale = selection.get(subjectCode);
    if (scale?.kind === 'linear') {
      missingPoints -= percent * scale.weight;
      highestWeight = Math.max(highestWeight, scale.weight);
    }
  }
  return Math.max(0, Math.ceil(missingPoints / highestWeight));
}

function isBanded(selection: SubjectSelection): boolean {
  return [...selection.values()].every(scale => scale.kind === 'banded');
}

/** A quick lower bound on the total increase that reaches `requiredPoints`. */
export function estimateLowestIncrease(
  marks: readonly Mark[],
  selection: SubjectSelection,
  requiredPoints: number,
): number {
  return isBanded(selection)
    ? estimateBandedIncrease(marks, selection, requiredPoints)
    : estimateLinearIncrease(marks, selection, requiredPoints);
}

/** Lists raised copies of `marks` that reach `requiredPoints`, including one with the lowest sum. */
export function listScoreTargets(
  marks: readonly Mark[],
  selection: SubjectSelection,
  requiredPoints: number,
): (readonly Mark[])[] {
  const missingPoints = requiredPoints - sumPoints(selection, marks);
  if (missingPoints <= 0) {
    return [marks];
  }
  const targets = isBanded(selection)
    ? [raiseBandedMarks(marks, selection, missingPoints)]
    : listCutoffChoices(marks, selection, requiredPoints).map(choice =>
        raiseLinearMarks(choice, selection, requiredPoints),
      );
  return targets.filter(target => target !== null);
}
