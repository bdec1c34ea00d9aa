// The catalogue stores "any two of N subjects" as N groups, each of which omits one of the subjects.
import type {SubjectGroup, SubjectOption} from '../api/types';
import type {CheckedRequirement, SubjectRequirement} from './eligibility';
import {acceptsSubject, getMinimumPercent} from './subjectMatching';
import {removeLanguageLevel} from './subjects';

const MIN_GROUP_COUNT = 3;

export interface AnyTwoRequirement {
  kind: 'anyTwo';
  /** Every option of the rule. A language is one subject, though it has an option for each level. */
  group: SubjectGroup;
  /** One option of `group`. All of them have the same minimum. */
  option: SubjectOption;
  /** How many of the two subjects are met. Null without marks. */
  metCount: number | null;
  isMet: boolean | null;
}

export type DisplayRequirement = CheckedRequirement | AnyTwoRequirement;

type CheckedGroup = CheckedRequirement & SubjectRequirement;

function countSubjects(options: SubjectOption[]): number {
  return new Set(options.map(({subjectCode}) => removeLanguageLevel(subjectCode))).size;
}

function listDistinctOptions(members: CheckedGroup[]): SubjectOption[] {
  const options = members.flatMap(({group}) => group.anyOf);
  return [...new Map(options.map(option => [option.subjectCode, option])).values()];
}

/** Returns the groups that each omit one subject of `options`, or none unless every subject has one. */
function selectRuleMembers(candidates: CheckedGroup[], options: SubjectOption[]): CheckedGroup[] {
  const subjectCount = countSubjects(options);
  const members = candidates.filter(
    ({group}) =>
      countSubjects(group.anyOf) === subjectCount - 1 &&
      group.anyOf.every(({subjectCode}) => acceptsSubject({anyOf: options}, subjectCode)),
  );
  const isOmittedOnce = ({subjectCode}: SubjectOption): boolean =>
    members.filter(({group}) => !acceptsSubject(group, subjectCode)).length === 1;
  return options.every(isOmittedOnce) ? members : [];
}

/** Returns the groups that make up the first rule in `candidates`, or none. */
function findRuleMembers(candidates: CheckedGroup[]): CheckedGroup[] {
  for (const first of candidates) {
    const peers = candidates.filter(({group}) =>
      group.anyOf.every(option => getMinimumPercent(option) === getMinimumPercent(first.option)),
    );
    for (const second of peers.filter(peer => peer !== first)) {
      // Any two groups of a rule hold all of its options between them.
      const members = selectRuleMembers(peers, listDistinctOptions([first, second]));
      if (members.length >= MIN_GROUP_COUNT) {
        return members;
      }
    }
  }
  return [];
}

/** With one subject met, only the group that omits it is unmet. With none, every group is. */
function countMetSubjects(members: CheckedGroup[]): number {
  if (members.every(({isMet}) => isMet)) {
    return 2;
  }
  return members.some(({isMet}) => isMet) ? 1 : 0;
}

/** Replaces the groups of an "any two" rule with one requirement, if all of them are listed. */
export function mergeAnyTwoRule(requirements: CheckedRequirement[]): DisplayRequirement[] {
  const members = findRuleMembers(requirements.filter(other => other.kind === 'subject'));
  const [firstMember] = members;
  if (firstMember === undefined) {
    return requirements;
  }
  const hasMarks = firstMember.isMet !== null;
  const rule: AnyTwoRequirement = {
    kind: 'anyTwo',
    group: {anyOf: listDistinctOptions(members)},
    option: firstMember.option,
    metCount: hasMarks ? countMetSubjects(members) : null,
    isMet: hasMarks ? members.every(({isMet}) => isMet) : null,
  };
  return requirements
    .map(requirement => (requirement === firstMember ? rule : requirement))
    .filter(requirement => members.every(member => member !== requirement));
}
