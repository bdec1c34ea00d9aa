import type {SubjectCode, SubjectGroup, SubjectOption} from '../api/types';
import {getLevelMinimumPercent} from './aps';
import type {Mark} from './subjects';

export type MarksBySubject = ReadonlyMap<SubjectCode, Mark>;

export function indexMarks(marks: readonly Mark[]): MarksBySubject {
  return new Map(marks.map(mark => [mark.subjectCode, mark]));
}

export function getMinimumPercent(option: SubjectOption): number {
  return option.minPercent ?? getLevelMinimumPercent(option.minLevel);
}

/** The options of `group` that the learner takes, whatever the mark. */
export function selectTakenOptions(
  group: SubjectGroup,
  subjectCodes: readonly SubjectCode[],
): SubjectOption[] {
  return group.anyOf.filter(option => subjectCodes.includes(option.subjectCode));
}

export function acceptsSubject(group: SubjectGroup, subjectCode: SubjectCode): boolean {
  return group.anyOf.some(option => option.subjectCode === subjectCode);
}

/** The groups that accept none of `subjectCodes`, whatever the mark. */
export function selectMissingGroups(
  groups: readonly SubjectGroup[],
  subjectCodes: ReadonlySet<SubjectCode>,
): SubjectGroup[] {
  const isTaken = (option: SubjectOption): boolean => subjectCodes.has(option.subjectCode);
  return groups.filter(group => !group.anyOf.some(isTaken));
}

export function isGroupMet({anyOf}: SubjectGroup, marksBySubject: MarksBySubject): boolean {
  // This runs for every option in the catalogue, and for-of is slow without a JIT.
  for (let index = 0; index < anyOf.length; index++) {
    const option = anyOf[index] as SubjectOption;
    const mark = marksBySubject.get(option.subjectCode);
    if (mark !== undefined && mark.percent >= getMinimumPercent(option)) {
      return true;
    }
  }
  return false;
}

export interface GroupMatch {
  /** The taken option with the best margin over its minimum, or the first if none is taken. */
  option: SubjectOption;
  /** The learner's mark for `option`. */
  mark: Mark | null;
}

export function matchGroup(group: SubjectGroup, marksBySubject: MarksBySubject): GroupMatch {
  // The API schema requires at least one option.
  let bestOption = group.anyOf[0] as SubjectOption;
  let bestMark: Mark | null = null;
  let bestMargin = -Infinity;
  for (let index = 0; index < group.anyOf.length; index++) {
    const option = group.anyOf[index] as SubjectOption;
    const mark = marksBySubject.get(option.subjectCode);
    if (mark !== undefined) {
      const margin = mark.percent - getMinimumPercent(option);
      if (margin > bestMargin) {
        bestOption = option;
        bestMark = mark;
        bestMargin = margin;
      }
    }
  }
  return {option: bestOption, mark: bestMark};
}
