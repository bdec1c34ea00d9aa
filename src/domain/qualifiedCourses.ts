import type {Course} from '../api/types';
import type {EligibilityByCourseId} from './eligibility';

export function isCourseQualified(
  {id}: Course,
  eligibilityByCourseId: EligibilityByCourseId | null,
): boolean {
  return eligibilityByCourseId?.get(id)?.status === 'qualified';
}

export function countQualifiedCourses(eligibilityByCourseId: EligibilityByCourseId): number {
  return [...eligibilityByCourseId.values()].filter(({status}) => status === 'qualified').length;
}
