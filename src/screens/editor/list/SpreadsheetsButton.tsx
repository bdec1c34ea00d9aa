import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind} from '../../../api/types';
import {IconButton} from '../../../components/IconButton';
import type {EditorNavigation} from '../navigationTypes';

export function SpreadsheetsButton({kind}: {kind: RecordKind}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<EditorNavigation>();
  return (
    <IconButton
      icon="file-upload-outline"
      label={t('editor.spreadsheets')}
      onPress={() => navigation.navigate('Spreadsheets', {kind})}
    />
  );
}
