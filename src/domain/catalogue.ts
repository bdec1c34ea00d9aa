import type {
  Bursary,
  Career,
  CatalogueResponse,
  Course,
  Institution,
  RecordKind,
  Resource,
  RetiredRecord,
} from '../api/types';

export interface RecordByKind {
  career: Career;
  institution: Institution;
  course: Course;
  bursary: Bursary;
  resource: Resource;
}

export type CatalogueRecord = RecordByKind[RecordKind];

export interface RecordReference {
  kind: RecordKind;
  id: string;
}

/** Every published record. Each list is sorted by title, and every course's institution is in it. */
export interface Catalogue extends CatalogueResponse {
  recordsById: {[Kind in RecordKind]: Map<string, RecordByKind[Kind]>};
}

export function getRecordTitle(record: {title: string} | {name: string}): string {
  return 'title' in record ? record.title : record.name;
}

/** Returns undefined for a record that is no longer listed. */
export function findRecord<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  id: string,
): RecordByKind[Kind] | undefined {
  return catalogue.recordsById[kind].get(id);
}

export function getCourseInstitution(catalogue: Catalogue, course: Course): Institution {
  const institution = catalogue.recordsById.institution.get(course.institutionId);
  if (institution === undefined) {
    throw new Error(`institutionId (${course.institutionId}) is not in the catalogue`);
  }
  return institution;
}

/** Returns the listed courses that lead to `career`. */
export function getCareerCourses(catalogue: Catalogue, career: Career): Course[] {
  return career.courseIds.flatMap(id => findRecord(catalogue, 'course', id) ?? []);
}

function indexById<Item extends {id: string}>(records: Item[]): Map<string, Item> {
  const recordsById = new Map<string, Item>();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

export function indexCatalogue(snapshot: CatalogueResponse): Catalogue {
  return {
    ...snapshot,
    recordsById: {
      career: indexById(snapshot.careers),
      institution: indexById(snapshot.institutions),
      course: indexById(snapshot.courses),
      bursary: indexById(snapshot.bursaries),
      resource: indexById(snapshot.resources),
    },
  };
}

export function sortByTitle<Item extends {title: string} | {name: string}>(
  records: Item[],
): Item[] {
  // Code unit order on lower-case keys: `localeCompare` crosses into Java on Android for each pair.
  return records
    .map(record => ({record, key: getRecordTitle(record).toLowerCase()}))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({record}) => record);
}

/** Returns `snapshot` with the records of `delta` added, replaced or retired. */
export function applyCatalogueDelta(
  snapshot: CatalogueResponse | null,
  delta: CatalogueResponse,
): CatalogueResponse {
  const {
    nextCursor,
    datasetId,
    careers,
    institutions,
    courses,
    bursaries,
    resources,
    retiredRecords,
  } = delta;
  const changedIds = new Set(
    [careers, institutions, courses, bursaries, resources, retiredRecords].flat().map(({id}) => id),
  );

  function mergeRecords<Item extends CatalogueRecord | RetiredRecord>(
    storedRecords: Item[] | undefined,
    changedRecords: Item[],
  ): Item[] {
    const unchangedRecords = (storedRecords ?? []).filter(({id}) => !changedIds.has(id));
    return sortByTitle([...unchangedRecords, ...changedRecords]);
  }

  return {
    nextCursor,
    datasetId,
    careers: mergeRecords(snapshot?.careers, careers),
    institutions: mergeRecords(snapshot?.institutions, institutions),
    courses: mergeRecords(snapshot?.courses, courses),
    bursaries: mergeRecords(snapshot?.bursaries, bursaries),
    resources: mergeRecords(snapshot?.resources, resources),
    retiredRecords: mergeRecords(snapshot?.retiredRecords, retiredRecords),
  };
}
