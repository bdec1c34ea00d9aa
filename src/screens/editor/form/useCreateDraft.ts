import {useRef} from 'react';

import type {ApiClient} from '../../../api/client';
import {
  createRecord,
  fetchRecord,
  fetchRecordPage,
  updateRecord,
  type EditorRecord,
  type RecordFields,
} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {useApiClient} from '../../../context/ApiClientContext';
import {listFieldChanges} from '../fields/formValues';

async function findIdenticalDraft(
  client: ApiClient,
  kind: RecordKind,
  fields: RecordFields,
): Promise<EditorRecord | undefined> {
  const search = String(fields.title ?? fields.name);
  const {items} = await fetchRecordPage(client, kind, {search, status: 'draft'});
  const drafts = await Promise.all(
    items.filter(({title}) => title === search).map(({id}) => fetchRecord(client, kind, id)),
  );
  return drafts.find(draft => listFieldChanges(draft.fields, fields).length === 0);
}

/**
 * Returns a function that creates a draft and is safe to retry: when the previous request was
 * stored but its response was lost, it updates that draft.
 */
export function useCreateDraft(kind: RecordKind): (fields: RecordFields) => Promise<EditorRecord> {
  const client = useApiClient();
  const sentFields = useRef<RecordFields | null>(null);
  return async fields => {
    const draft =
      sentFields.current && (await findIdenticalDraft(client, kind, sentFields.current));
    if (draft) {
      return updateRecord(client, kind, draft, fields);
    }
    sentFields.current = fields;
    return createRecord(client, kind, fields);
  };
}
