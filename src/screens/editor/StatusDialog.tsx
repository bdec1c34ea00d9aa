import {useMutation} from '@tanstack/react-query';
import type {ParseKeys} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  changeRecordStatus,
  type EditorRecord,
  type RecordStatus,
  type RecordSummary,
  type StatusAction,
} from '../../api/editor';
import type {RecordKind} from '../../api/types';
import {ActionDialog} from '../../components/ActionDialog';
import {useApiClient} from '../../context/ApiClientContext';
import {useShowToast} from '../../context/ToastContext';
import {useRefreshAfterWrite} from './queries';

export function getStatusAction(status: RecordStatus): StatusAction {
  return status === 'published' ? 'retire' : 'publish';
}

function getMessageKey(kind: RecordKind, action: StatusAction): ParseKeys {
  if (action === 'publish') {
    return kind === 'course' ? 'editor.publish.courseMessage' : 'editor.publish.message';
  }
  return kind === 'institution' ? 'editor.retire.institutionMessage' : 'editor.retire.message';
}

interface StatusDialogProps {
  kind: RecordKind;
  record: Pick<RecordSummary, 'id' | 'title' | 'status' | 'updatedAt'>;
  onSuccess?: (record: EditorRecord) => void;
  onError: (error: Error) => void;
  onClose: () => void;
}

/** Asks, then retires a published record or publishes any other. */
export function StatusDialog({
  kind,
  record,
  onSuccess,
  onError,
  onClose,
}: StatusDialogProps): ReactNode {
  const {t} = useTranslation();
  const client = useApiClient();
  const showToast = useShowToast();
  const refreshAfterWrite = useRefreshAfterWrite();
  const action = getStatusAction(record.status);
  const mutation = useMutation({
    mutationFn: () => changeRecordStatus(client, kind, record, action),
    onSuccess: changedRecord => {
      showToast(t(`editor.statuses.${changedRecord.status}`));
      onSuccess?.(changedRecord);
    },
    onError,
    onSettled: () => {
      refreshAfterWrite();
      onClose();
    },
  });
  return (
    <ActionDialog
      title={t(`editor.${action}.title`, {title: record.title})}
      message={t(getMessageKey(kind, action))}
      actions={[
        {
          label: t(`editor.${action}.action`),
          isDestructive: action === 'retire',
          isLoading: mutation.isPending,
          onPress: mutation.mutate,
        },
      ]}
      onCancel={onClose}
    />
  );
}
