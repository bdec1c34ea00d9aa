import type {SubjectCode} from '../api/types';
import {APS_SUBJECT_COUNT} from './aps';
import {getPoints, type PointsScale} from './pointsScales';
import type {ScoringFormula} from './scoringMethods';
import {isHomeLanguage, isLifeOrientation, type Mark} from './subjects';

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

function listCompulsoryAssignments(
  formula: ScoringFormula,
  subjectCodes: SubjectCode[],
): SubjectCode[][] {
  let assignments: SubjectCode[][] = [[]];
  for (const isAccepted of formula.compulsorySubjects ?? []) {
    assignments = assignments.flatMap(assignedCodes => {
      const candidates = subjectCodes.filter(
        code => isAccepted(code) && !assignedCodes.includes(code),
      );
      return candidates.length === 0
        ? [assignedCodes]
        : candidates.map(code => [...assignedCodes, code]);
    });
  }
  return assignments;
}

function createSelection(formula: ScoringFormula, subjectCodes: SubjectCode[]): SubjectSelection {
  const selection = new Map(
    subjectCodes.map(code => [code, formula.subjectScales?.[code] ?? formula.scale]),
  );
  const homeLanguage = subjectCodes.find(isHomeLanguage);
  if (formula.homeLanguageScale && homeLanguage) {
    selection.set(homeLanguage, formula.homeLanguageScale);
  }
  if (formula.lifeOrientationScale) {
    selection.set('LO', formula.lifeOrientationScale);
  }
  return selection;
}

/** Every choice of counted subjects that `formula` allows. There is always at least one. */
export function listSubjectSelections(
  formula: ScoringFormula,
  marks: readonly Mark[],
): SubjectSelection[] {
  const subjectCodes = marks.map(mark => mark.subjectCode).filter(code => !isLifeOrientation(code));
  const optionalCount =
    (formula.subjectCount ?? APS_SUBJECT_COUNT) - (formula.compulsorySubjects?.length ?? 0);
  return listCompulsoryAssignments(formula, subjectCodes).flatMap(compulsoryCodes => {
    const remainingCodes = subjectCodes.filter(code => !compulsoryCodes.includes(code));
    return listCombinations(remainingCodes, optionalCount).map(optionalCodes =>
      createSelection(formula, [...compulsoryCodes, ...optionalCodes]),
    );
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
