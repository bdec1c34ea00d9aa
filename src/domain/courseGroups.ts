// The lists of the APS results screen.
import type {Course} from '../api/types';
import {getMaximumScore} from './admissionScore';
import {type AlternativeCourses, selectAlternativeCourses} from './alternatives';
import type {Eligibility, EligibilityByCourseId} from './eligibility';
import {isCourseQualified} from './qualifiedCourses';
import type {Mark} from './subjects';

export interface CourseGroups extends AlternativeCourses {
  qualified: Course[];
}

export type CourseGroupName = keyof CourseGroups;

export const COURSE_GROUP_NAMES: CourseGroupName[] = [
  'qualified',
  'checkInstitution',
  'nearMisses',
  'noApsRoutes',
];

export const COURSE_ORDERS = ['closestMatch', 'largestMargin', 'name'] as const;

export type CourseOrder = (typeof COURSE_ORDERS)[number];

/** Dozens of colleges offer the same programme, so every name is listed once before any repeats. */
function interleaveByName(courses: readonly Course[]): Course[] {
  const countsByName = new Map<string, number>();
  const coursesByOccurrence: Course[][] = [];
  for (const course of courses) {
    const occurrenceIndex = countsByName.get(course.name) ?? 0;
    countsByName.set(course.name, occurrenceIndex + 1);
    (coursesByOccurrence[occurrenceIndex] ??= []).push(course);
  }
  return coursesByOccurrence.flat();
}

export function groupCourses(
  courses: readonly Course[],
  marks: readonly Mark[],
  eligibilityByCourseId: EligibilityByCourseId,
): CourseGroups {
  const alternatives = selectAlternativeCourses(courses, marks);
  return {
    ...alternatives,
    qualified: courses.filter(course => isCourseQualified(course, eligibilityByCourseId)),
    noApsRoutes: interleaveByName(alternatives.noApsRoutes),
  };
}

/** Keeps the courses that are in `matchingCourses`, in each group's own order. */
export function intersectCourseGroups(
  groups: CourseGroups,
  matchingCourses: readonly Course[],
): CourseGroups {
  const matches = new Set(matchingCourses);
  const isMatch = (course: Course): boolean => matches.has(course);
  return {
    qualified: groups.qualified.filter(isMatch),
    checkInstitution: groups.checkInstitution.filter(isMatch),
    nearMisses: groups.nearMisses.filter(isMatch),
    noApsRoutes: groups.noApsRoutes.filter(isMatch),
  };
}

/** The score above the minimum as a fraction of the scale, so that different scales compare. */
function calculateMargin(course: Course, eligibility: Eligibility | undefined): number {
  const surplus = (eligibility?.score ?? 0) - (eligibility?.minimumScore ?? 0);
  return surplus / getMaximumScore(course.scoringMethod);
}

/** `courses` must be in name order, which breaks ties. */
export function sortQualifiedCourses(
  courses: Course[],
  order: CourseOrder,
  eligibilityByCourseId: EligibilityByCourseId,
): Course[] {
  if (order === 'name') {
    return courses;
  }
  const direction = order === 'closestMatch' ? 1 : -1;
  return courses
    .map(course => ({
      course,
      margin: calculateMargin(course, eligibilityByCourseId.get(course.id)),
    }))
    .sort((left, right) => direction * (left.margin - right.margin))
    .map(({course}) => course);
}
