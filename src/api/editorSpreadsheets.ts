import type {ApiClient} from './client';
import {UPLOAD_TIMEOUT_MILLISECONDS} from './editor';
import type {RecordKind, Schemas} from './types';

export type ImportJob = Schemas['ImportJob'];
export type CsvDelimiter = Schemas['CsvDelimiter'];

export function createImportJob(
  client: ApiClient,
  kind: RecordKind,
  formData: FormData,
): Promise<ImportJob> {
  return client.sendRequest({
    method: 'POST',
    url: '/editor/imports',
    params: {kind},
    data: formData,
    timeout: UPLOAD_TIMEOUT_MILLISECONDS,
  });
}

export function fetchImportJob(client: ApiClient, id: string): Promise<ImportJob> {
  return client.sendRequest({url: `/editor/imports/${id}`});
}

export function applyImportJob(client: ApiClient, id: string): Promise<ImportJob> {
  return client.sendRequest({method: 'POST', url: `/editor/imports/${id}/apply`});
}

/** Returns a short-lived URL that a browser can open without the bearer token. */
export async function createExportUrl(
  client: ApiClient,
  kind: RecordKind,
  delimiter: CsvDelimiter,
): Promise<string> {
  const {path} = await client.sendRequest<Schemas['ExportLink']>({
    method: 'POST',
    url: `/editor/exports/${kind}/link`,
    params: {delimiter},
  });
  return client.baseUrl + path;
}
