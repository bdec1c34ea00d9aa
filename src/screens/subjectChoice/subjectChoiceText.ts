import type {TFunction} from 'i18next';

import type {Course, SubjectCode} from '../../api/types';
import {listChosenCodes, type ChosenSubjects} from '../../domain/chosenSubjects';
import {
  analyseSubjectChoice,
  createChosenSet,
  type CourseAvailability,
  type SubjectNeed,
} from '../../domain/subjectChoice';
import {formatSubjectGroup} from '../../i18n/admissionText';

export interface NeedGroup {
  subjectLabel: string;
  courses: Course[];
}

export function formatSubjectNeed({subjectCodes}: SubjectNeed, t: TFunction): string {
  return formatSubjectGroup(
    {anyOf: subjectCodes.map(subjectCode => ({subjectCode, minLevel: 1}))},
    t,
  );
}

/**
 * Groups `courses` by each need that `listNeeds` returns, largest group first. The key is the
 * label, since different language groups all read "Another language".
 */
export function groupCoursesByNeed(
  courses: Course[],
  listNeeds: (courses: Course[]) => SubjectNeed[],
  t: TFunction,
): NeedGroup[] {
  const labelsByCodes = new Map(
    listNeeds(courses).map(need => [need.subjectCodes.join(), formatSubjectNeed(need, t)]),
  );
  const coursesByLabel = new Map<string, Set<Course>>();
  for (const course of courses) {
    for (const {subjectCodes} of listNeeds([course])) {
      const label = labelsByCodes.get(subjectCodes.join())!;
      coursesByLabel.set(label, (coursesByLabel.get(label) ?? new Set<Course>()).add(course));
    }
  }
  return [...coursesByLabel]
    .map(([subjectLabel, courseSet]) => ({subjectLabel, courses: [...courseSet]}))
    .sort((left, right) => right.courses.length - left.courses.length);
}

export function groupClosedCourses(
  courses: Course[],
  choice: ChosenSubjects,
  t: TFunction,
): NeedGroup[] {
  const chosenCodes = listChosenCodes(choice);
  return groupCoursesByNeed(
    courses,
    subset => analyseSubjectChoice(subset, chosenCodes).missingSubjects,
    t,
  );
}

export function formatOpenTotal({openCount, totalCount}: CourseAvailability, t: TFunction): string {
  return t('subjectChoice.results.total', {open: openCount, total: totalCount});
}

export function formatShareText(
  chosenCodes: SubjectCode[],
  availability: CourseAvailability,
  t: TFunction,
): string {
  return [
    t('subjectChoice.share.subjects'),
    ...[...createChosenSet(chosenCodes)].map(code => `• ${t(`subjects.${code}`)}`),
    '',
    formatOpenTotal(availability, t),
    t('subjectChoice.results.marksCount'),
  ].join('\n');
}
