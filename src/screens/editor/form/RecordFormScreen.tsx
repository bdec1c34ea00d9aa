import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {fetchRecord} from '../../../api/editor';
import {ScrollBody} from '../../../components/ScrollBody';
import {Screen} from '../../../containers/Screen';
import {useApiClient} from '../../../context/ApiClientContext';
import type {RecordReference} from '../../../domain/catalogue';
import type {EditorScreenProps} from '../navigationTypes';
import {QueryFallback} from '../QueryFallback';
import {RecordForm} from './RecordForm';

function StoredRecordForm({kind, id}: RecordReference): ReactNode {
  const {t} = useTranslation();
  const client = useApiClient();
  // Fetched once per visit: from then on, the form tracks the record's version.
  const query = useQuery({
    queryKey: ['editorRecord', kind, id],
    queryFn: () => fetchRecord(client, kind, id),
    staleTime: Infinity,
    gcTime: 0,
  });
  return query.data ? (
    <RecordForm kind={kind} initialRecord={query.data} />
  ) : (
    <Screen title={t('common.edit')}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}

export function RecordFormScreen({route}: EditorScreenProps<'RecordForm'>): ReactNode {
  const {kind, id} = route.params;
  return id === undefined ? (
    <RecordForm kind={kind} initialRecord={null} />
  ) : (
    <StoredRecordForm kind={kind} id={id} />
  );
}
