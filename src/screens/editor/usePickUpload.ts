import {useTranslation} from 'react-i18next';

import {usePlatformServices} from '../../context/PlatformContext';
import {useShowToast} from '../../context/ToastContext';
import type {DocumentType} from '../../platform/types';

// The server's 20 MB limit also counts the multipart headers.
const MAX_FILE_BYTES = 20 * 1024 * 1024 - 4096;

/** Returns a function that opens the document picker, and calls `onPick` if the file fits the limit. */
export function usePickUpload(
  type: DocumentType,
  onPick: (formData: FormData) => void,
): () => Promise<void> {
  const {t} = useTranslation();
  const {documentPicker} = usePlatformServices();
  const showToast = useShowToast();
  return async () => {
    const file = await documentPicker
      .pickDocument(type)
      .catch(() => showToast(t('errors.api.invalid_file')));
    if (!file) {
      return;
    }
    if (file.sizeBytes !== null && file.sizeBytes > MAX_FILE_BYTES) {
      showToast(t('editor.files.tooLarge'));
    } else {
      onPick(file.formData);
    }
  };
}
