import type {RecordKind, Role} from '../api/types';
import type {Catalogue, CatalogueRecord} from './catalogue';
import {sortCoursesByAudience} from './courseRanking';
import {searchCatalogue} from './search';

// An institution precedes courses, because a search for its name also matches all of its courses.
const KIND_ORDER: RecordKind[] = ['career', 'institution', 'course', 'bursary', 'resource'];

export interface SearchGroup {
  kind: RecordKind;
  items: CatalogueRecord[];
}

/** Returns one group for each kind that has a match for `query`. */
export function findSearchGroups(catalogue: Catalogue, query: string, role: Role): SearchGroup[] {
  const results = searchCatalogue(catalogue, query);
  return KIND_ORDER.map(kind => ({
    kind,
    items: kind === 'course' ? sortCoursesByAudience(results.course, role) : results[kind],
  })).filter(({items}) => items.length > 0);
}
