import {useNavigation} from '@react-navigation/native';
import {useIsMutating} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorCode, type ApiErrorCode} from '../../../api/client';
import type {EditorRecord} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {ActionDialog} from '../../../components/ActionDialog';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {DiscardChangesGuard} from '../../../containers/DiscardChangesGuard';
import {Screen} from '../../../containers/Screen';
import {getRecordTitle} from '../../../domain/catalogue';
import {layout} from '../../../theme';
import type {EditorNavigation} from '../navigationTypes';
import {getStatusAction, StatusDialog} from '../StatusDialog';
import {ATTACHMENT_MUTATION_KEY, AttachmentSection} from './AttachmentSection';
import {FormBody} from './FormBody';
import {FormHeader} from './FormHeader';
import {useRecordForm} from './useRecordForm';

function WriteErrorNotice({errorCode}: {errorCode: ApiErrorCode}): ReactNode {
  const {t} = useTranslation();
  // After a 401, SignIn covers the form until the editor has signed in again.
  if (errorCode === 'unauthorized') {
    return <Notice tone="warning" message={t('editor.form.notSaved')} />;
  }
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t('editor.form.notSaved')}
      message={t(`errors.api.${errorCode}`)}
    />
  );
}

interface RecordFormProps {
  kind: RecordKind;
  initialRecord: EditorRecord | null;
}

export function RecordForm({kind, initialRecord}: RecordFormProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<EditorNavigation>();
  const state = useRecordForm(kind, initialRecord);
  const {form, record, errorCode, rebaseForm, setErrorCode} = state;
  const {isDirty, isSubmitting} = form.formState;
  const [isStatusDialogOpen, setIsStatusDialogOpen] = useState(false);
  // A second write during an upload would carry the same `updatedAt`, and one would get 409.
  const isUploading = useIsMutating({mutationKey: [ATTACHMENT_MUTATION_KEY, record?.id]}) > 0;
  const title = record ? getRecordTitle(record.fields) : t(`editor.create.${kind}`);

  function showError(error: Error): void {
    setErrorCode(getErrorCode(error));
  }

  return (
    <Screen
      title={title}
      headerActions={
        record && (
          <IconButton
            icon="history"
            label={t('editor.changeLog.title')}
            onPress={() => navigation.push('ChangeLog', {recordId: record.id})}
          />
        )
      }
      footer={
        <View style={layout.stack}>
          {errorCode !== null && errorCode !== 'stale_record' && (
            <WriteErrorNotice errorCode={errorCode} />
          )}
          <View style={layout.row}>
            {record && (
              <Button
                variant="outlined"
                label={t(`editor.${getStatusAction(record.status)}.action`)}
                isDisabled={isDirty || isUploading}
                onPress={() => setIsStatusDialogOpen(true)}
                style={layout.fill}
              />
            )}
            <Button
              label={t(record ? 'common.save' : 'editor.form.saveDraft')}
              isDisabled={isUploading || (record !== null && !isDirty)}
              isLoading={isSubmitting}
              onPress={state.submitForm}
              style={layout.fill}
            />
          </View>
        </View>
      }>
      <FormBody
        kind={kind}
        form={form}
        scrollRequest={state.scrollRequest}
        header={
          record && (
            <FormHeader
              kind={kind}
              record={record}
              savedChanges={state.savedChanges}
              remoteChanges={state.remoteChanges}
            />
          )
        }
        footer={
          (kind === 'institution' || kind === 'bursary') && (
            <AttachmentSection
              kind={kind}
              record={record}
              onSuccess={rebaseForm}
              onError={showError}
            />
          )
        }
      />
      {record && isStatusDialogOpen && (
        <StatusDialog
          kind={kind}
          record={{...record, title}}
          onSuccess={rebaseForm}
          onError={showError}
          onClose={() => setIsStatusDialogOpen(false)}
        />
      )}
      {errorCode === 'stale_record' && (
        <ActionDialog
          title={t('editor.conflict.title')}
          message={t('editor.conflict.message')}
          actions={[
            {
              label: t('editor.conflict.action'),
              isLoading: state.isReapplying,
              onPress: state.reapplyChanges,
            },
          ]}
          onCancel={() => setErrorCode(null)}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty || isUploading} />
    </Screen>
  );
}
