import {randomUUID} from 'node:crypto';

import {
  RECORD_PATHS,
  type EditorRecord,
  type RecordFields,
  type RecordSummary,
} from '../../../src/api/editor';
import type {RecordKind, Schemas} from '../../../src/api/types';
import {getRecordTitle, type CatalogueRecord} from '../../../src/domain/catalogue';
import {getSastDate} from '../../../src/domain/dates';
import {
  buildErrorResponse,
  type CatalogueStub,
  type StubHandler,
  type StubRequest,
  type StubRoutes,
} from '../types';
import type {AccountsStub} from './accounts';

const PAGE_SIZE = 50;

export interface EditorStub {
  routes: StubRoutes;
  /** What `GET /editor/change-log` returns. Writes do not add to it. */
  changeLog: Schemas['ChangeLogItem'][];
  getRecord(id: string): EditorRecord;
  /** Changes a record as another editor would. */
  updateFields(id: string, fields: RecordFields): void;
}

type StoredRecord = EditorRecord & {kind: RecordKind};

function buildStoredRecord(kind: RecordKind, record: CatalogueRecord): StoredRecord {
  const {id, updatedAt, attachment, ...fields} = {attachment: null, ...record};
  return {kind, id, key: id, status: 'published', updatedAt, attachment, fields} as StoredRecord;
}

function buildSummary({id, status, updatedAt, fields}: StoredRecord): RecordSummary {
  const closesOn = 'closesOn' in fields ? fields.closesOn : null;
  return {id, status, updatedAt, closesOn, title: getRecordTitle(fields), subtitle: ''};
}

function matchesQuery(
  {id, title, status, closesOn}: RecordSummary,
  query: URLSearchParams,
): boolean {
  const isClosed = closesOn !== null && closesOn < getSastDate(new Date());
  return (
    title.toLowerCase().includes(query.get('search')?.toLowerCase() ?? '') &&
    (!query.has('status') || query.get('status') === status) &&
    (!query.has('ids') || query.getAll('ids').includes(id)) &&
    (!query.has('hasOwnDates') || closesOn !== null) &&
    (!query.has('needsReview') || isClosed)
  );
}

export function createEditorStub(catalogue: CatalogueStub, accounts: AccountsStub): EditorStub {
  const {careers, institutions, courses, bursaries, resources} = catalogue.getSnapshot();
  const records = [
    ...careers.map(record => buildStoredRecord('career', record)),
    ...institutions.map(record => buildStoredRecord('institution', record)),
    ...courses.map(record => buildStoredRecord('course', record)),
    ...bursaries.map(record => buildStoredRecord('bursary', record)),
    ...resources.map(record => buildStoredRecord('resource', record)),
  ];
  const changeLog: Schemas['ChangeLogItem'][] = [];

  function getRecord(id: string): StoredRecord {
    return records.find(record => record.id === id)!;
  }

  function listSummaries(kind: RecordKind, query: URLSearchParams): RecordSummary[] {
    return records
      .filter(record => record.kind === kind)
      .map(buildSummary)
      .filter(summary => matchesQuery(summary, query));
  }

  function writeRecord(record: StoredRecord, changes: object): StoredRecord {
    const updatedAt = new Date(Date.parse(record.updatedAt) + 1000).toISOString();
    return Object.assign(record, changes, {updatedAt});
  }

  function createWriteHandler(
    buildChanges: (fields: object, request: StubRequest) => object,
  ): StubHandler {
    return request => {
      const record = getRecord(request.params.id!);
      const version = request.query.has('updatedAt')
        ? Object.fromEntries(request.query)
        : request.body;
      const {updatedAt, ...fields} = version as Schemas['RecordVersion'];
      return updatedAt === record.updatedAt
        ? {body: writeRecord(record, buildChanges(fields, request))}
        : buildErrorResponse(409, 'stale_record');
    };
  }

  function createRecordRoutes(kind: RecordKind): StubRoutes {
    const path = RECORD_PATHS[kind];
    return {
      [`GET ${path}`]: ({query}) => {
        const summaries = listSummaries(kind, query);
        const offset = Number(query.get('offset'));
        return {
          body: {items: summaries.slice(offset, offset + PAGE_SIZE), total: summaries.length},
        };
      },
      [`POST ${path}`]: ({body}) => {
        const version = {id: randomUUID(), updatedAt: new Date().toISOString()};
        const record = buildStoredRecord(kind, {...(body as CatalogueRecord), ...version});
        records.push(writeRecord(record, {status: 'draft'}));
        return {status: 201, body: record};
      },
      [`GET ${path}/:id`]: ({params}) => ({body: getRecord(params.id!)}),
      [`PUT ${path}/:id`]: createWriteHandler(fields => ({fields})),
      [`POST ${path}/:id/publish`]: createWriteHandler(() => ({status: 'published'})),
      [`POST ${path}/:id/retire`]: createWriteHandler(() => ({status: 'retired'})),
      [`PUT ${path}/:id/attachment`]: createWriteHandler((_fields, {body}) => {
        const fileName = /filename="(.*?)"/.exec(String(body))![1];
        return {attachment: {id: randomUUID(), fileName, sizeBytes: String(body).length}};
      }),
      [`DELETE ${path}/:id/attachment`]: createWriteHandler(() => ({attachment: null})),
    };
  }

  function requireEditor(handleRequest: StubHandler): StubHandler {
    return accounts.requireUser((user, request) =>
      user.isEditor ? handleRequest(request) : buildErrorResponse(403, 'forbidden'),
    );
  }

  function countNeedsReview(kind: RecordKind): number {
    return listSummaries(kind, new URLSearchParams({needsReview: 'true'})).length;
  }

  const handlers: StubRoutes = {
    'GET /editor/needs-review': () => ({
      body: {
        institution: countNeedsReview('institution'),
        course: countNeedsReview('course'),
        bursary: countNeedsReview('bursary'),
      },
    }),
    'GET /editor/change-log': () => ({body: {items: changeLog, nextCursor: null}}),
    ...createRecordRoutes('career'),
    ...createRecordRoutes('institution'),
    ...createRecordRoutes('course'),
    ...createRecordRoutes('bursary'),
    ...createRecordRoutes('resource'),
  };

  return {
    routes: Object.fromEntries(
      Object.entries(handlers).map(([route, handler]) => [route, requireEditor(handler)]),
    ),
    changeLog,
    getRecord,
    updateFields(id, fields) {
      const record = getRecord(id);
      writeRecord(record, {fields: {...record.fields, ...fields}});
    },
  };
}
