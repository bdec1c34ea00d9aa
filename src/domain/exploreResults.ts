import type {Course, RecordKind, ResourceTopic, Role} from '../api/types';
import {getCareerCourses, type Catalogue, type CatalogueRecord} from './catalogue';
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
import {sortCoursesByRelevance} from './courseRanking';
import type {EligibilityByCourseId} from './eligibility';
import {searchRecords} from './search';

export type ExploreKind = Exclude<RecordKind, 'bursary'>;

export interface ExploreFilters extends CourseFilters {
  topic?: ResourceTopic | null;
}

interface ExploreRequest {
  kind: ExploreKind;
  query: string;
  filters: ExploreFilters;
  role: Role;
  eligibilityByCourseId: EligibilityByCourseId | null;
}

interface ExploreResults {
  records: CatalogueRecord[];
  /** The postgraduate courses that match but are left out of `records`. */
  hiddenCourses: Course[];
}

/** A query that names no course, such as "pharmacist", finds the courses that lead to that career. */
function searchCourses(catalogue: Catalogue, query: string): Course[] {
  const courses = searchRecords(catalogue, 'course', query);
  if (courses.length > 0) {
    return courses;
  }
  const careers = searchRecords(catalogue, 'career', query);
  return [...new Set(careers.flatMap(career => getCareerCourses(catalogue, career)))];
}

function findCourses(
  catalogue: Catalogue,
  {query, filters, role, eligibilityByCourseId}: ExploreRequest,
): ExploreResults {
  const matches = filterCourses(
    catalogue,
    searchCourses(catalogue, query),
    filters,
    eligibilityByCourseId,
  );
  const courses =
    query.trim() === '' ? sortCoursesByRelevance(matches, role, eligibilityByCourseId) : matches;
  const hiddenCourses = isSchoolAudience(role) ? courses.filter(isPostgraduateCourse) : [];
  // When only postgraduate courses match, the user asked for them.
  return hiddenCourses.length === 0 || hiddenCourses.length === courses.length
    ? {records: courses, hiddenCourses: []}
    : {records: courses.filter(course => !isPostgraduateCourse(course)), hiddenCourses};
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
  return {records, hiddenCourses: []};
}
