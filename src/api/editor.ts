import type {ApiClient} from './client';
import type {operations} from './schema';
import type {RecordKind, Schemas} from './types';

export interface EditorRecordByKind {
  career: Schemas['EditorCareer'];
  institution: Schemas['EditorInstitution'];
  course: Schemas['EditorCourse'];
  bursary: Schemas['EditorBursary'];
  resource: Schemas['EditorResource'];
}

export type EditorRecord = EditorRecordByKind[RecordKind];
export type RecordStatus = Schemas['RecordStatus'];
export type RecordSummary = Schemas['RecordSummary'];
export type RecordQuery = NonNullable<operations['list_courses']['parameters']['query']>;
/** `updatedAt` must be exactly as it was read: a `Date` would drop its microseconds. */
export type RecordVersion = Pick<EditorRecord, 'id' | 'updatedAt'>;
export type FieldChange = Schemas['FieldChange'];
export type FieldValue = FieldChange['newValue'];
export type RecordFields = Record<string, FieldValue>;
export type StatusAction = 'publish' | 'retire';

// 20 MB take about nine minutes at 300 kbit/s.
export const UPLOAD_TIMEOUT_MILLISECONDS = 600_000;
const MAX_PAGE_SIZE = 100;
const MAX_SEARCH_LENGTH = 200;

export const RECORD_PATHS: Record<RecordKind, string> = {
  career: '/editor/careers',
  institution: '/editor/institutions',
  course: '/editor/courses',
  bursary: '/editor/bursaries',
  resource: '/editor/resources',
};

export function fetchRecordPage(
  client: ApiClient,
  kind: RecordKind,
  {search = '', ...filters}: RecordQuery,
): Promise<Schemas['RecordPage']> {
  const params = {...filters, search: Array.from(search).slice(0, MAX_SEARCH_LENGTH).join('')};
  // The server reads `ids=a&ids=b`; by default axios sends `ids[]=a`.
  return client.sendRequest({url: RECORD_PATHS[kind], params, paramsSerializer: {indexes: null}});
}

export async function fetchRecordSummaries(
  client: ApiClient,
  kind: RecordKind,
  ids: string[],
): Promise<RecordSummary[]> {
  const requests = [];
  for (let offset = 0; offset < ids.length; offset += MAX_PAGE_SIZE) {
    const pageIds = ids.slice(offset, offset + MAX_PAGE_SIZE);
    requests.push(fetchRecordPage(client, kind, {ids: pageIds, limit: MAX_PAGE_SIZE}));
  }
  return (await Promise.all(requests)).flatMap(page => page.items);
}

export function fetchRecord(
  client: ApiClient,
  kind: RecordKind,
  id: string,
): Promise<EditorRecord> {
  return client.sendRequest({url: `${RECORD_PATHS[kind]}/${id}`});
}

export function createRecord(
  client: ApiClient,
  kind: RecordKind,
  fields: RecordFields,
): Promise<EditorRecord> {
  return client.sendRequest({method: 'POST', url: RECORD_PATHS[kind], data: fields});
}

export function updateRecord(
  client: ApiClient,
  kind: RecordKind,
  {id, updatedAt}: RecordVersion,
  fields: RecordFields,
): Promise<EditorRecord> {
  const url = `${RECORD_PATHS[kind]}/${id}`;
  return client.sendRequest({method: 'PUT', url, data: {...fields, updatedAt}});
}

export function changeRecordStatus(
  client: ApiClient,
  kind: RecordKind,
  {id, updatedAt}: RecordVersion,
  action: StatusAction,
): Promise<EditorRecord> {
  const url = `${RECORD_PATHS[kind]}/${id}/${action}`;
  return client.sendRequest({method: 'POST', url, data: {updatedAt}});
}

/** A null `formData` removes the attachment. */
export function replaceAttachment(
  client: ApiClient,
  kind: RecordKind,
  {id, updatedAt}: RecordVersion,
  formData: FormData | null,
): Promise<EditorRecord> {
  return client.sendRequest({
    method: formData ? 'PUT' : 'DELETE',
    url: `${RECORD_PATHS[kind]}/${id}/attachment`,
    params: {updatedAt},
    data: formData ?? undefined,
    timeout: UPLOAD_TIMEOUT_MILLISECONDS,
  });
}

export function fetchNeedsReviewCounts(client: ApiClient): Promise<Schemas['NeedsReviewCounts']> {
  return client.sendRequest({url: '/editor/needs-review'});
}

export function fetchChangeLogPage(
  client: ApiClient,
  params: operations['list_changes']['parameters']['query'],
): Promise<Schemas['ChangeLogPage']> {
  return client.sendRequest({url: '/editor/change-log', params});
}

export function fetchMarkdownPreview(
  client: ApiClient,
  markdown: string,
): Promise<Schemas['MarkdownPreview']> {
  return client.sendRequest({method: 'POST', url: '/editor/markdown-preview', data: {markdown}});
}
