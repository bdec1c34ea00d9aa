import type {Course, RecordKind, ResourceTopic, Role} from '../api/types';
import type {Catalogue, CatalogueRecord} from './catalogue';
import {
  filterCareers,
  filterCourses,
  filterGuides,
  filterInstitutions,
  isPostgraduateCourse,
  isSchoolAudience,
  sortGuidesByAudience,
  sortInstitutionsByType,
  type CourseFilters,
} from './catalogueFilters';
import {isUndergraduateCourse, type Eligibility} from './eligibility';
import {searchRecords} from './search';

export type ExploreKind = Exclude<RecordKind, 'bursary'>;

export interface ExploreFilters extends CourseFilters {
  topic?: ResourceTopic | null;
  /** True lists postgraduate courses for a school audience too. */
  includesPostgraduate?: boolean;
}

export interface ExploreRequest {
  kind: ExploreKind;
  query: string;
  filters: ExploreFilters;
  role: Role;
  eligibilityByCourseId: ReadonlyMap<string, Eligibility> | null;
}

export interface ExploreResults {
  records: CatalogueRecord[];
  /** The postgraduate courses that match but are left out of `records`. */
  hiddenCourseCount: number;
}

/** The order without a query: qualified courses, then those at the level that `role` looks for. */
export function sortCoursesByRelevance(
  courses: readonly Course[],
  role: Role,
  eligibilityByCourseId: ExploreRequest['eligibilityByCourseId'],
): Course[] {
  const isPreferred = isSchoolAudience(role) ? isUndergraduateCourse : isPostgraduateCourse;
  const qualified: Course[] = [];
  const preferred: Course[] = [];
  const others: Course[] = [];
  courses.forEach(course => {
    if (eligibilityByCourseId?.get(course.id)?.status === 'qualified') {
      qualified.push(course);
    } else {
      (isPreferred(course) ? preferred : others).push(course);
    }
  });
  return qualified.concat(preferred, others);
}

function findCourses(
  catalogue: Catalogue,
  {query, filters, role, eligibilityByCourseId}: ExploreRequest,
): ExploreResults {
  const matches = filterCourses(
    catalogue,
    searchRecords(catalogue, 'course', query),
    filters,
    eligibilityByCourseId,
  );
  const audienceMatches =
    isSchoolAudience(role) && !filters.includesPostgraduate
      ? matches.filter(course => !isPostgraduateCourse(course))
      : matches;
  // When only postgraduate courses match, the user asked for them.
  const courses = audienceMatches.length > 0 ? audienceMatches : matches;
  return {
    records:
      query.trim() === '' ? sortCoursesByRelevance(courses, role, eligibilityByCourseId) : courses,
    hiddenCourseCount: matches.length - courses.length,
  };
}

export function findExploreResults(catalogue: Catalogue, request: ExploreRequest): ExploreResults {
  const {kind, query, filters, role} = request;
  let records: CatalogueRecord[];
  switch (kind) {
    case 'course':
      return findCourses(catalogue, request);
    case 'career':
      records = filterCareers(searchRecords(catalogue, kind, query), filters.field);
      break;
    case 'institution': {
      const institutions = filterInstitutions(searchRecords(catalogue, kind, query), filters);
      records = query.trim() === '' ? sortInstitutionsByType(institutions) : institutions;
      break;
    }
    case 'resource': {
      const guides = filterGuides(searchRecords(catalogue, kind, query), filters.topic);
      records = query.trim() === '' ? sortGuidesByAudience(guides, role) : guides;
      break;
    }
  }
  return {records, hiddenCourseCount: 0};
}
