import type {Eligibility} from './eligibility';

export function countQualifiedCourses(eligibilityByCourseId: Map<string, Eligibility>): number {
  return [...eligibilityByCourseId.values()].filter(({status}) => status === 'qualified').length;
}
