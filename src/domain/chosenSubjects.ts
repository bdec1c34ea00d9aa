// Edits to a learner's Grade 10 subjects. No edit leaves two subjects that exclude each other.
import type {SubjectCode} from '../api/types';
import {areSubjectsExclusive, isEnglish} from './subjects';
import type {SubjectSwap} from './subjectSwap';

const ELECTIVE_COUNT = 3;

export interface ChosenSubjects {
  homeLanguage: SubjectCode | null;
  /** A First Additional Language, or a second Home Language. */
  secondLanguage: SubjectCode | null;
  mathematics: SubjectCode | null;
  electives: SubjectCode[];
}

export const INITIAL_CHOICE: ChosenSubjects = {
  homeLanguage: null,
  secondLanguage: 'ENG_FAL',
  mathematics: null,
  electives: [],
};

export function listChosenCodes(choice: ChosenSubjects): SubjectCode[] {
  const {homeLanguage, secondLanguage, mathematics, electives} = choice;
  return [homeLanguage, secondLanguage, mathematics, ...electives].filter(code => code !== null);
}

/** Until this holds, a course could count as closed for a subject that every learner takes. */
export function hasCompulsorySubjects(choice: ChosenSubjects): boolean {
  return ![choice.homeLanguage, choice.secondLanguage, choice.mathematics].includes(null);
}

export function countMissingElectives(choice: ChosenSubjects): number {
  return ELECTIVE_COUNT - choice.electives.length;
}

export function canAddSubject(
  subjectCode: SubjectCode,
  chosenCodes: readonly (SubjectCode | null)[],
): boolean {
  return chosenCodes.every(
    code => code === null || (code !== subjectCode && !areSubjectsExclusive(code, subjectCode)),
  );
}

/** Replaces a missing or conflicting `secondLanguage` with English, unless that is `homeLanguage`. */
export function setLanguages(
  choice: ChosenSubjects,
  homeLanguage: SubjectCode | null,
  secondLanguage: SubjectCode | null,
): ChosenSubjects {
  const defaultLanguage = homeLanguage !== null && isEnglish(homeLanguage) ? null : 'ENG_FAL';
  const isValid = secondLanguage !== null && canAddSubject(secondLanguage, [homeLanguage]);
  const validLanguage = isValid ? secondLanguage : defaultLanguage;
  return {
    ...choice,
    homeLanguage,
    secondLanguage: validLanguage,
    electives: choice.electives.filter(code => canAddSubject(code, [homeLanguage, validLanguage])),
  };
}

export function applySubjectSwap(
  choice: ChosenSubjects,
  {
    removedSubjectCode,
    addedSubjectCode,
  }: Pick<SubjectSwap, 'removedSubjectCode' | 'addedSubjectCode'>,
): ChosenSubjects {
  return {
    ...choice,
    mathematics: choice.mathematics === removedSubjectCode ? addedSubjectCode : choice.mathematics,
    electives: choice.electives.map(code =>
      code === removedSubjectCode ? addedSubjectCode : code,
    ),
  };
}
