import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../../api/client';
import {replaceAttachment, type EditorRecord} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {ActionDialog} from '../../../components/ActionDialog';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {SectionHeader} from '../../../components/SectionHeader';
import {useApiClient} from '../../../context/ApiClientContext';
import {useShowToast} from '../../../context/ToastContext';
import {formatFileSize} from '../../../i18n/format';
import {RemovableRow} from '../inputs/RemovableRow';
import {useRefreshAfterWrite} from '../queries';
import {usePickUpload} from '../usePickUpload';

export const ATTACHMENT_MUTATION_KEY = 'editorAttachment';

interface AttachmentEditorProps {
  kind: RecordKind;
  record: EditorRecord;
  onSuccess: (record: EditorRecord) => void;
  onError: (error: Error) => void;
}

function AttachmentEditor({kind, record, onSuccess, onError}: AttachmentEditorProps): ReactNode {
  const {t} = useTranslation();
  const client = useApiClient();
  const showToast = useShowToast();
  const refreshAfterWrite = useRefreshAfterWrite();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const mutation = useMutation({
    mutationKey: [ATTACHMENT_MUTATION_KEY, record.id],
    mutationFn: (formData: FormData | null) => replaceAttachment(client, kind, record, formData),
    onSuccess: changedRecord => {
      onSuccess(changedRecord);
      refreshAfterWrite();
    },
    onError: error =>
      getErrorCode(error) === 'invalid_file' ? showToast(t('editor.files.notPdf')) : onError(error),
  });
  const pickUpload = usePickUpload('pdf', mutation.mutate);
  const attachment = 'attachment' in record ? record.attachment : null;

  function removeAttachment(): void {
    setIsConfirmingRemoval(false);
    mutation.mutate(null);
  }

  return (
    <>
      {attachment ? (
        <RemovableRow
          leading={<IconTile icon="file-pdf-box" tone="danger" size={40} />}
          title={attachment.fileName}
          subtitle={t('catalogue.attachment', {size: formatFileSize(attachment.sizeBytes)})}
          onRemove={() => setIsConfirmingRemoval(true)}
        />
      ) : (
        <AppText tone="neutral">{t('editor.files.pdfHint')}</AppText>
      )}
      <Button
        variant="outlined"
        isCompact
        icon="paperclip"
        label={t(attachment ? 'editor.files.replace' : 'editor.files.choose')}
        isLoading={mutation.isPending}
        onPress={pickUpload}
      />
      {attachment && isConfirmingRemoval && (
        <ActionDialog
          title={t('editor.remove', {title: attachment.fileName})}
          message={t('editor.files.removeMessage')}
          actions={[
            {
              label: t('common.delete'),
              isDestructive: true,
              isLoading: mutation.isPending,
              onPress: removeAttachment,
            },
          ]}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

interface AttachmentSectionProps extends Omit<AttachmentEditorProps, 'record'> {
  record: EditorRecord | null;
}

/** An attachment is written at once, apart from the form's fields. */
export function AttachmentSection({record, ...props}: AttachmentSectionProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('editor.fields.attachment')} />
      <Card>
        {record ? (
          <AttachmentEditor {...props} record={record} />
        ) : (
          <AppText tone="neutral">{t('editor.files.saveFirst')}</AppText>
        )}
      </Card>
    </>
  );
}
