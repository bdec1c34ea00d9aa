// In every filter set, a value that is null or absent matches all records.
import type {
  Career,
  Course,
  Institution,
  InstitutionType,
  Province,
  QualificationType,
  Resource,
  ResourceTopic,
  Role,
  StudyField,
} from '../api/types';
import type {Catalogue} from './catalogue';
import type {EligibilityByCourseId} from './eligibility';
import {isCourseQualified} from './qualifiedCourses';

interface InstitutionFilters {
  institutionId?: string | null;
  institutionType?: InstitutionType | null;
  province?: Province | null;
  country?: string | null;
}

export interface CourseFilters extends InstitutionFilters {
  field?: StudyField | null;
  qualType?: QualificationType | null;
  /** True keeps only the courses whose status is `qualified`. */
  isQualified?: boolean;
}

export function filterCareers(careers: Career[], field?: StudyField | null): Career[] {
  return field ? careers.filter(career => career.field === field) : careers;
}

export function filterGuides(guides: Resource[], topic?: ResourceTopic | null): Resource[] {
  return topic ? guides.filter(guide => guide.topic === topic) : guides;
}

export function filterInstitutions(
  institutions: readonly Institution[],
  {institutionId, institutionType, province, country}: InstitutionFilters,
): Institution[] {
  return institutions.filter(
    institution =>
      (!institutionId || institution.id === institutionId) &&
      (!institutionType || institution.type === institutionType) &&
      (!province || institution.province === province) &&
      (!country || institution.country === country),
  );
}

/** Keeps the order of `courses`. Without `eligibilityByCourseId`, no course is qualified. */
export function filterCourses(
  catalogue: Pick<Catalogue, 'institutions'>,
  courses: readonly Course[],
  filters: CourseFilters,
  eligibilityByCourseId: EligibilityByCourseId | null = null,
): Course[] {
  const {field, qualType, isQualified, institutionId, institutionType, province, country} = filters;
  const institutionIds =
    institutionId || institutionType || province || country
      ? new Set(filterInstitutions(catalogue.institutions, filters).map(({id}) => id))
      : null;
  return courses.filter(
    course =>
      (!field || course.field === field) &&
      (!qualType || course.qualType === qualType) &&
      (!institutionIds || institutionIds.has(course.institutionId)) &&
      (!isQualified || isCourseQualified(course, eligibilityByCourseId)),
  );
}

export function isPostgraduateCourse({qualType}: Course): boolean {
  return qualType === 'postgraduate' || qualType === 'mba';
}

/** Whether `role` looks for study that follows school. */
export function isSchoolAudience(role: Role): boolean {
  return role === 'learner' || role === 'parent' || role === 'teacher';
}

export function sortGuidesByAudience(guides: readonly Resource[], role: Role): Resource[] {
  return [
    ...guides.filter(guide => guide.audience.includes(role)),
    ...guides.filter(guide => !guide.audience.includes(role)),
  ];
}

export const INSTITUTION_TYPE_RANKS: Record<InstitutionType, number> = {
  university: 0,
  tvet: 1,
  private: 2,
  abroad: 3,
  mbaSchool: 4,
};

/** South African public institutions come first. */
export function sortInstitutionsByType(institutions: readonly Institution[]): Institution[] {
  return [...institutions].sort(
    (left, right) => INSTITUTION_TYPE_RANKS[left.type] - INSTITUTION_TYPE_RANKS[right.type],
  );
}

/** Returns the countries to choose from; none unless `filters` select study abroad or MBAs. */
export function listFilterCountries(
  institutions: readonly Institution[],
  {institutionType, qualType}: CourseFilters,
): string[] {
  const type = institutionType ?? (qualType === 'mba' ? 'mbaSchool' : null);
  if (type !== 'abroad' && type !== 'mbaSchool') {
    return [];
  }
  const matches = filterInstitutions(institutions, {institutionType: type});
  return [...new Set(matches.map(({country}) => country))].sort();
}
