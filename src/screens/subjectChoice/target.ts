import type {Career, Course, StudyField} from '../../api/types';
import {findRecord, getCareerCourses, type Catalogue} from '../../domain/catalogue';
import {isUndergraduateCourse} from '../../domain/eligibility';

/** What the learner works backwards from. At most one property is set. */
export interface Target {
  careerId?: string;
  field?: StudyField;
}

interface ResolvedTarget {
  career?: Career;
  field: StudyField;
  /** Undergraduate courses only. */
  courses: Course[];
}

/** Returns null for an empty `target`, or one whose career is no longer listed. */
export function resolveTarget(
  catalogue: Catalogue,
  {careerId, field}: Target,
): ResolvedTarget | null {
  const career = careerId && findRecord(catalogue, 'career', careerId);
  if (career) {
    const courses = getCareerCourses(catalogue, career).filter(isUndergraduateCourse);
    return {career, field: career.field, courses};
  }
  if (field) {
    const courses = catalogue.courses.filter(
      course => course.field === field && isUndergraduateCourse(course),
    );
    return {field, courses};
  }
  return null;
}
