import type {TFunction} from 'i18next';

import type {Course, SubjectCode} from '../../api/types';
import {
  createChosenSet,
  getOpenFraction,
  type CourseAvailability,
  type SubjectNeed,
} from '../../domain/subjectChoice';
import {formatSubjectGroup} from '../../i18n/admissionText';
import {formatBulletList, joinParagraphs} from '../../i18n/shareMessage';

interface NeedGroup {
  subjectLabel: string;
  courses: Course[];
}

export function formatSubjectNeed({subjectCodes}: SubjectNeed, t: TFunction): string {
  return formatSubjectGroup(
    {anyOf: subjectCodes.map(subjectCode => ({subjectCode, minLevel: 1}))},
    t,
  );
}

/** Largest group first. Different language groups merge, since all read "Another language". */
export function groupNeedsByLabel(needs: SubjectNeed[], t: TFunction): NeedGroup[] {
  const coursesByLabel = new Map<string, Course[]>();
  for (const need of needs) {
    const label = formatSubjectNeed(need, t);
    coursesByLabel.set(label, [...(coursesByLabel.get(label) ?? []), ...need.courses]);
  }
  return [...coursesByLabel]
    .map(([subjectLabel, courses]) => ({subjectLabel, courses: [...new Set(courses)]}))
    .sort((left, right) => right.courses.length - left.courses.length);
}

export function formatOpenCount(
  {openCourses, totalCount}: CourseAvailability,
  t: TFunction,
): string {
  return t('subjectChoice.results.total', {open: openCourses.length, total: totalCount});
}

export function formatOpenPercent(availability: CourseAvailability, t: TFunction): string {
  return t('subjectChoice.results.percent', {
    percent: Math.round(100 * getOpenFraction(availability)),
  });
}

export function formatSubjectChoiceMessage(
  chosenCodes: SubjectCode[],
  availability: CourseAvailability,
  t: TFunction,
): string {
  const subjectNames = [...createChosenSet(chosenCodes)].map(code => t(`subjects.${code}`));
  return joinParagraphs(formatBulletList(t('subjectChoice.share.subjects'), subjectNames), [
    formatOpenPercent(availability, t),
    t('subjectChoice.results.marksCount'),
  ]);
}
