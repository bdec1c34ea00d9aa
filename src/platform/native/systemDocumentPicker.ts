import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';

import type {DocumentPicker, DocumentType} from '../types';

const FILE_TYPES: Record<DocumentType, string[]> = {
  pdf: [types.pdf],
  spreadsheet: [types.csv, types.xlsx].flat(),
};

export const systemDocumentPicker: DocumentPicker = {
  async pickDocument(documentType) {
    try {
      const [file] = await pick({type: FILE_TYPES[documentType]});
      const name = file.name ?? documentType;
      const formData = new FormData();
      // Android rejects a file part that has no type.
      formData.append('file', {uri: file.uri, name, type: file.type ?? 'application/octet-stream'});
      return {name, sizeBytes: file.size, formData};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
