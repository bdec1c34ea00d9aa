import type {SubjectCode} from '../api/types';
import {APS_SUBJECT_COUNT} from './aps';
import {getPoints, type PointsScale} from './pointsScales';
import type {ScoringFormula} from './scoringMethods';
import {isLifeOrientation, type Mark} from './subjects';

/** The subjects that a score counts, each with its scale. */
export type SubjectSelection = ReadonlyMap<SubjectCode, PointsScale>;

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 0) {
    return [[]];
  }
  if (items.length <= size) {
    return [items];
  }
  const head = items.slice(0, 1);
  const tail = items.slice(1);
  return [
    ...listCombinations(tail, size - 1).map(combination => [...head, ...combination]),
    ...listCombinations(tail, size),
  ];
}

function getSubjectScale(formula: ScoringFormula, subjectCode: SubjectCode): PointsScale {
  return formula.subjectScales?.[subjectCode] ?? formula.scale;
}

/** Every way to fill the formula's compulsory subjects, with Life Orientation if it counts. */
function listCompulsorySelections(
  formula: ScoringFormula,
  subjectCodes: SubjectCode[],
): SubjectSelection[] {
  const {lifeOrientationScale, compulsorySubjects = []} = formula;
  let selections: SubjectSelection[] = [
    new Map(lifeOrientationScale ? [['LO', lifeOrientationScale]] : []),
  ];
  for (const {isAccepted, scale} of compulsorySubjects) {
    selections = selections.flatMap(selection => {
      const candidates = subjectCodes.filter(code => isAccepted(code) && !selection.has(code));
      return candidates.length === 0
        ? [selection]
        : candidates.map(code =>
            new Map(selection).set(code, scale ?? getSubjectScale(formula, code)),
          );
    });
  }
  return selections;
}

/** Every choice of counted subjects that `formula` allows. There is always at least one. */
export function listSubjectSelections(
  formula: ScoringFormula,
  marks: readonly Mark[],
): SubjectSelection[] {
  const subjectCodes = marks.map(mark => mark.subjectCode).filter(code => !isLifeOrientation(code));
  const optionalCount =
    (formula.subjectCount ?? APS_SUBJECT_COUNT) - (formula.compulsorySubjects?.length ?? 0);
  return listCompulsorySelections(formula, subjectCodes).flatMap(compulsorySelection => {
    const remainingCodes = subjectCodes.filter(code => !compulsorySelection.has(code));
    return listCombinations(remainingCodes, optionalCount).map(optionalCodes => {
      const selection = new Map(compulsorySelection);
      optionalCodes.forEach(code => selection.set(code, getSubjectScale(formula, code)));
      return selection;
    });
  });
}

/** The marks that may meet a course's required subjects when `selection` gives the score. */
export function selectMatchableMarks(
  formula: ScoringFormula,
  selection: SubjectSelection,
  marks: readonly Mark[],
): readonly Mark[] {
  return formula.countsRequiredSubjects
    ? marks.filter(mark => selection.has(mark.subjectCode) || isLifeOrientation(mark.subjectCode))
    : marks;
}

export function sumPoints(selection: SubjectSelection, marks: readonly Mark[]): number {
  return marks.reduce((total, mark) => {
    const scale = selection.get(mark.subjectCode);
    return scale ? total + getPoints(scale, mark.percent) : total;
  }, 0);
}
