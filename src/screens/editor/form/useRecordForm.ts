import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ApiError, getErrorCode, type ApiErrorCode} from '../../../api/client';
import {fetchRecord, updateRecord, type EditorRecord, type FieldChange} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {useApiClient} from '../../../context/ApiClientContext';
import {useShowToast} from '../../../context/ToastContext';
import {listFields} from '../fields/definitions';
import {formatServerError} from '../fields/errorMessages';
import {
  buildFormValues,
  buildRecordFields,
  listFieldChanges,
  selectChangedValues,
} from '../fields/formValues';
import type {FieldName, FormValues} from '../fields/types';
import {useRefreshAfterWrite} from '../queries';
import {useCreateDraft} from './useCreateDraft';

/** An object, so that a second request for the same target scrolls again. */
export interface ScrollRequest {
  target: FieldName | 'top';
}

interface RecordFormState {
  form: UseFormReturn<FormValues>;
  /** The version that the form is based on; null until a new record is saved. */
  record: EditorRecord | null;
  /** Why the latest write failed. */
  errorCode: ApiErrorCode | null;
  /** What the latest save changed. */
  savedChanges: FieldChange[];
  /** What another editor changed, after `reapplyChanges`. */
  remoteChanges: FieldChange[];
  scrollRequest: ScrollRequest | null;
  isReapplying: boolean;
  submitForm: () => void;
  reapplyChanges: () => void;
  rebaseForm: (latestRecord: EditorRecord) => void;
  setErrorCode: (errorCode: ApiErrorCode | null) => void;
}

export function useRecordForm(
  kind: RecordKind,
  initialRecord: EditorRecord | null,
): RecordFormState {
  const {t} = useTranslation();
  const client = useApiClient();
  const showToast = useShowToast();
  const refreshAfterWrite = useRefreshAfterWrite();
  const createDraft = useCreateDraft(kind);
  const [record, setRecord] = useState(initialRecord);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);
  const [savedChanges, setSavedChanges] = useState<FieldChange[]>([]);
  const [remoteChanges, setRemoteChanges] = useState<FieldChange[]>([]);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(null);
  const storedValues = buildFormValues(kind, record?.fields);
  const form = useForm<FormValues>({defaultValues: storedValues, shouldFocusError: false});

  /** Shows `latestRecord`, except in the fields whose values differ from `baseValues`. */
  function rebaseForm(latestRecord: EditorRecord, baseValues = storedValues): void {
    const changedValues = selectChangedValues(baseValues, form.getValues());
    form.reset(buildFormValues(kind, latestRecord.fields), {keepFieldsRef: true});
    for (const [name, value] of Object.entries(changedValues)) {
      form.setValue(name, value, {shouldDirty: true});
    }
    setRecord(latestRecord);
    setErrorCode(null);
  }

  function scrollToFirstError(): void {
    const field = listFields(kind).find(({name}) => form.getFieldState(name).invalid);
    setScrollRequest(field ? {target: field.name} : null);
  }

  function showSaveError(error: unknown, values: FormValues): void {
    const fieldErrors = (error instanceof ApiError && error.response?.fieldErrors) || [];
    let hasFieldError = false;
    for (const field of listFields(kind)) {
      // The error of a list item, such as `documents.2`, is shown on its list.
      const fieldError = fieldErrors.find(({field: path}) => path.split('.')[0] === field.name);
      if (fieldError) {
        form.setError(field.name, {message: formatServerError(fieldError.type, field, values, t)});
        hasFieldError = true;
      }
    }
    if (hasFieldError) {
      scrollToFirstError();
    } else {
      setErrorCode(getErrorCode(error));
    }
  }

  async function saveValues(values: FormValues): Promise<void> {
    const fields = buildRecordFields(kind, values);
    try {
      const savedRecord = await (record
        ? updateRecord(client, kind, record, fields)
        : createDraft(fields));
      // With `values` as the base, text that was typed during the request is kept.
      rebaseForm(savedRecord, values);
      setSavedChanges(record ? listFieldChanges(record.fields, savedRecord.fields) : []);
      setRemoteChanges([]);
      setScrollRequest({target: 'top'});
      showToast(t('editor.form.saved'));
      refreshAfterWrite();
    } catch (error) {
      showSaveError(error, values);
    }
  }

  function submitForm(): void {
    Keyboard.dismiss();
    setErrorCode(null);
    form.handleSubmit(saveValues, scrollToFirstError)();
  }

  const reapplyMutation = useMutation({
    mutationFn: (staleRecord: EditorRecord) => fetchRecord(client, kind, staleRecord.id),
    onSuccess: (latestRecord, staleRecord) => {
      rebaseForm(latestRecord);
      setRemoteChanges(listFieldChanges(staleRecord.fields, latestRecord.fields));
      setScrollRequest({target: 'top'});
    },
    onError: error => setErrorCode(getErrorCode(error)),
  });

  return {
    form,
    record,
    errorCode,
    savedChanges,
    remoteChanges,
    scrollRequest,
    isReapplying: reapplyMutation.isPending,
    submitForm,
    reapplyChanges: () => record && reapplyMutation.mutate(record),
    rebaseForm,
    setErrorCode,
  };
}
