import type {Course, Role} from '../api/types';
import {isPostgraduateCourse, isSchoolAudience} from './catalogueFilters';
import type {Eligibility} from './eligibility';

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
  eligibilityByCourseId: ReadonlyMap<string, Eligibility> | null,
): Course[] {
  function getRank({id}: Course): number {
    const eligibility = eligibilityByCourseId?.get(id);
    return eligibility?.status === 'qualified' ? -1 : (eligibility?.unmetRequirements.length ?? 0);
  }
  return [...courses].sort((left, right) => getRank(left) - getRank(right));
}
