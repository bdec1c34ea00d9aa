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

function listBandSteps(
  mark: Mark,
  scale: PointsScale,
): {target: Mark; increase: number; gain: number}[] {
  const steps = [];
  const currentPoints = getPoints(scale, mark.percent);
  for (let percent = TOP_BAND_PERCENT; percent > mark.percent; percent -= BAND_WIDTH) {
    steps.push({
      target: {subjectCode: mark.subjectCode, percent},
      increase: percent - mark.percent,
      gain: getPoints(scale, percent) - currentPoints,
    });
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
    for (const {target, increase, gain} of scale ? listBandSteps(mark, scale) : []) {
      for (let points = 1; points <= missingPoints; points++) {
        const previous = plans[points > gain ? points - gain : 0];
        if (!previous) {
          break;
        }
        const totalIncrease = previous.totalIncrease + increase;
        // On a tie the later plan wins, which spreads the increase over more subjects.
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

/** A mark below its scale's `minPercent` either stays at 0 points or rises to `minPercent`. */
function listCutoffChoices(
  marks: readonly Mark[],
  selection: SubjectSelection,
): (readonly Mark[])[] {
  let choices = [marks];
  for (const {subjectCode, percent} of marks) {
    const scale = selection.get(subjectCode);
    if (scale?.kind === 'linear' && percent < scale.minPercent) {
      choices = choices.flatMap(choice => [
        choice,
        raiseMark(choice, {subjectCode, percent: scale.minPercent}),
      ]);
    }
  }
  return choices;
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
  const targets = [...selection.values()].every(scale => scale.kind === 'banded')
    ? [raiseBandedMarks(marks, selection, missingPoints)]
    : listCutoffChoices(marks, selection).map(choice =>
        raiseLinearMarks(choice, selection, requiredPoints),
      );
  return targets.filter(target => target !== null);
}
