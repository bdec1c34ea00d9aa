import type {Course, Role} from '../api/types';
import {isPostgraduateCourse, isSchoolAudience} from './catalogueFilters';
import {isUndergraduateCourse, type EligibilityByCourseId} from './eligibility';
import {isCourseQualified} from './qualifiedCourses';

/** Moves postgraduate courses to the end for a role that looks for study after school. */
export function sortCoursesByAudience(courses: Course[], role: Role): Course[] {
  if (!isSchoolAudience(role)) {
    return courses;
  }
  return courses
    .filter(course => !isPostgraduateCourse(course))
    .concat(courses.filter(isPostgraduateCourse));
}

/** Returns qualifying courses first, then the others by their number of unmet requirements. */
export function sortCoursesByEligibility(
  courses: Course[],
  eligibilityByCourseId: EligibilityByCourseId | null,
): Course[] {
  function getRank({id}: Course): number {
    const eligibility = eligibilityByCourseId?.get(id);
    return eligibility?.status === 'qualified' ? -1 : (eligibility?.unmetRequirements.length ?? 0);
  }
  return [...courses].sort((left, right) => getRank(left) - getRank(right));
}

/** The order without a query: qualified courses, then those at the level that `role` looks for. */
export function sortCoursesByRelevance(
  courses: readonly Course[],
  role: Role,
  eligibilityByCourseId: EligibilityByCourseId | null,
): Course[] {
  const isPreferred = isSchoolAudience(role) ? isUndergraduateCourse : isPostgraduateCourse;
  const qualified: Course[] = [];
  const preferred: Course[] = [];
  const others: Course[] = [];
  courses.forEach(course => {
    if (isCourseQualified(course, eligibilityByCourseId)) {
      qualified.push(course);
    } else {
      (isPreferred(course) ? preferred : others).push(course);
    }
  });
  return qualified.concat(preferred, others);
}
