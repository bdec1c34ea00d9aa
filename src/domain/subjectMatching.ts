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

interface GroupMatch {
  /** The first met option, else the taken option closest to its minimum, else the first option. */
  option: SubjectOption;
  /** The learner's mark for `option`. */
  mark: Mark | null;
  isMet: boolean;
}

export function matchGroup({anyOf}: SubjectGroup, marksBySubject: MarksBySubject): GroupMatch {
  // The API schema requires at least one option.
  let closestOption = anyOf[0] as SubjectOption;
  let closestMark: Mark | null = null;
  let smallestGap = 0;
  // This runs for every option in the catalogue, and for-of is slow without a JIT.
  for (let index = 0; index < anyOf.length; index++) {
    const option = anyOf[index] as SubjectOption;
    const mark = marksBySubject.get(option.subjectCode);
    if (mark !== undefined) {
      const gap = getMinimumPercent(option) - mark.percent;
      if (gap <= 0) {
        return {option, mark, isMet: true};
      }
      if (closestMark === null || gap < smallestGap) {
        closestOption = option;
        closestMark = mark;
        smallestGap = gap;
      }
    }
  }
  return {option: closestOption, mark: closestMark, isMet: false};
}
