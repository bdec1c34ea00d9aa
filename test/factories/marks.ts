import type {SubjectCode, SubjectGroup} from '../../src/api/types';
import type {Mark} from '../../src/domain/subjects';

type ValuesBySubject = Partial<Record<SubjectCode, number>>;

function listEntries(values: ValuesBySubject) {
  return Object.entries(values).filter(([, value]) => value !== undefined) as [
    SubjectCode,
    number,
  ][];
}

/** `buildMarks({MATH: 70})`. An undefined percentage omits the subject. */
export function buildMarks(percents: ValuesBySubject): Mark[] {
  return listEntries(percents).map(([subjectCode, percent]) => ({subjectCode, percent}));
}

/** `buildSubjectGroup({ENG_HL: 5, ENG_FAL: 6})` accepts either subject at its minimum level. */
export function buildSubjectGroup(minLevels: ValuesBySubject): SubjectGroup {
  return {
    anyOf: listEntries(minLevels).map(([subjectCode, minLevel]) => ({subjectCode, minLevel})),
  };
}
