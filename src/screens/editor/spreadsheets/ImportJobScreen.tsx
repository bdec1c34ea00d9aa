import {useMutation, useQuery} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {applyImportJob, fetchImportJob, type ImportJob} from '../../../api/editorSpreadsheets';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ScrollBody} from '../../../components/ScrollBody';
import {Screen} from '../../../containers/Screen';
import {useApiClient} from '../../../context/ApiClientContext';
import type {EditorScreenProps} from '../navigationTypes';
import {useRefreshAfterWrite} from '../queries';
import {QueryFallback} from '../QueryFallback';
import {ImportPreviewList} from './ImportPreviewList';
import {ImportSummary} from './ImportSummary';
import {RequestErrorNotice} from './RequestErrorNotice';

const POLL_INTERVAL_MILLISECONDS = 700;

function isRunning(job?: ImportJob): boolean {
  return job?.status === 'planning' || job?.status === 'applying';
}

function isApplicable({
  invalidRowCount,
  createCount,
  updateCount,
}: Schemas['ImportPreview']): boolean {
  return invalidRowCount === 0 && createCount + updateCount > 0;
}

function formatFailure({code, message}: Schemas['ImportFailure'], t: TFunction): string {
  // Only the server's message says what is wrong with a file.
  return code === 'invalid_file' || code === 'file_too_large'
    ? message
    : t(`editor.import.${code}`);
}

export function ImportJobScreen({navigation, route}: EditorScreenProps<'ImportJob'>): ReactNode {
  const {id} = route.params;
  const {t} = useTranslation();
  const client = useApiClient();
  const refreshAfterWrite = useRefreshAfterWrite();
  const query = useQuery({
    queryKey: ['importJob', id],
    queryFn: () => fetchImportJob(client, id),
    refetchInterval: ({state}) => isRunning(state.data) && POLL_INTERVAL_MILLISECONDS,
  });
  const applyMutation = useMutation({
    mutationFn: () => applyImportJob(client, id),
    // The job may have started even if the response was lost.
    onSettled: () => {
      query.refetch();
    },
  });
  const job = query.data;
  const preview = job?.status === 'preview' ? job.preview : null;
  const isDone = job?.status === 'done';
  const isPollFailing = isRunning(job) && (query.isError || query.isPaused);

  useEffect(() => {
    if (isDone) {
      refreshAfterWrite();
    }
  }, [isDone, refreshAfterWrite]);

  function renderFooter(): ReactNode {
    if (job === undefined || isRunning(job)) {
      return null;
    }
    if (preview && isApplicable(preview)) {
      return (
        <>
          <RequestErrorNotice error={applyMutation.error} />
          <Button
            label={t('editor.import.apply')}
            isLoading={applyMutation.isPending || (applyMutation.isSuccess && query.isFetching)}
            onPress={applyMutation.mutate}
          />
        </>
      );
    }
    return isDone ? (
      <Button label={t('common.done')} onPress={navigation.popToTop} />
    ) : (
      <Button label={t('editor.files.replace')} onPress={navigation.goBack} />
    );
  }

  return (
    <Screen title={t('editor.import.title')} footer={renderFooter()}>
      {job && preview ? (
        <ImportPreviewList job={job} preview={preview} />
      ) : (
        <ScrollBody>
          {isDone && (
            <EmptyState
              icon="check-circle-outline"
              title={t('editor.import.done')}
              message={t('editor.import.doneMessage')}
            />
          )}
          {job && <ImportSummary job={job} />}
          {(job === undefined || isPollFailing) && <QueryFallback query={query} rowCount={1} />}
          {job?.failure && (
            <EmptyState
              icon="file-alert-outline"
              title={t('editor.import.failed')}
              message={formatFailure(job.failure, t)}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
