import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createExportUrl, createImportJob, type CsvDelimiter} from '../../../api/editorSpreadsheets';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {ScrollBody} from '../../../components/ScrollBody';
import {Screen} from '../../../containers/Screen';
import {useApiClient} from '../../../context/ApiClientContext';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {layout} from '../../../theme';
import {KindChips} from '../KindChips';
import type {EditorScreenProps} from '../navigationTypes';
import {usePickUpload} from '../usePickUpload';
import {RequestErrorNotice} from './RequestErrorNotice';

const DELIMITERS: CsvDelimiter[] = ['comma', 'semicolon'];

export function SpreadsheetsScreen({
  navigation,
  route,
}: EditorScreenProps<'Spreadsheets'>): ReactNode {
  const {t} = useTranslation();
  const client = useApiClient();
  const openLink = useOpenLink();
  const [kind, setKind] = useState(route.params.kind);
  const uploadMutation = useMutation({
    mutationFn: (formData: FormData) => createImportJob(client, kind, formData),
  });
  const exportMutation = useMutation({
    mutationFn: (delimiter: CsvDelimiter) => createExportUrl(client, kind, delimiter),
    onSuccess: url => openLink(url),
  });
  // A callback given to `mutate` does not run once the editor has left this screen.
  const pickUpload = usePickUpload('spreadsheet', formData =>
    uploadMutation.mutate(formData, {onSuccess: ({id}) => navigation.navigate('ImportJob', {id})}),
  );
  const kindLabel = t(`catalogue.kinds.${kind}`);

  return (
    <Screen title={t('editor.spreadsheets')}>
      <ScrollBody>
        <View
          role="radiogroup"
          aria-label={t('editor.fields.type')}
          style={[layout.wrapRow, styles.chips]}>
          <KindChips value={kind} onChange={setKind} />
        </View>
        <Card>
          <ListRow
            leading={<IconTile icon="file-upload-outline" tone="primary" />}
            title={t('editor.import.title')}
            subtitle={kindLabel}
          />
          <AppText tone="neutral">{t('editor.import.message')}</AppText>
          <RequestErrorNotice error={uploadMutation.error} />
          <Button
            label={t('editor.files.choose')}
            isLoading={uploadMutation.isPending}
            onPress={pickUpload}
          />
        </Card>
        <Card>
          <ListRow
            leading={<IconTile icon="file-download-outline" tone="violet" />}
            title={t('editor.export.title')}
            subtitle={kindLabel}
          />
          <AppText tone="neutral">{t('editor.export.message')}</AppText>
          <RequestErrorNotice error={exportMutation.error} />
          {DELIMITERS.map(delimiter => (
            <Button
              key={delimiter}
              variant="outlined"
              label={t(`editor.export.${delimiter}`)}
              isLoading={exportMutation.isPending && exportMutation.variables === delimiter}
              onPress={() => exportMutation.mutate(delimiter)}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: 0},
});
