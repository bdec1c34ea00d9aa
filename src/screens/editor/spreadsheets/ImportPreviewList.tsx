import {memo, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImportJob} from '../../../api/editorSpreadsheets';
import type {RecordKind, Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {Notice} from '../../../components/Notice';
import {Pill} from '../../../components/Pill';
import {layout, useTheme} from '../../../theme';
import {FieldChangeList} from '../changes/FieldChangeList';
import {ImportSummary} from './ImportSummary';

type ImportPreview = Schemas['ImportPreview'];
type PreviewRow = ImportPreview['errors' | 'updates' | 'creates'][number];

const MAX_LISTED_ROW_COUNT = 100;

const PreviewCard = memo(({kind, row}: {kind: RecordKind; row: PreviewRow}): ReactNode => {
  const {t} = useTranslation();
  const {tones} = useTheme();
  if ('message' in row) {
    return (
      <Card edgeColor={tones.danger.foreground} style={layout.tightStack}>
        <AppText variant="subtitle">
          {t('editor.import.cell', {row: row.row, column: row.column})}
        </AppText>
        {row.value !== '' && <AppText tone="neutral">{row.value}</AppText>}
        <AppText tone="danger">{row.message}</AppText>
      </Card>
    );
  }
  const isUpdate = 'changes' in row;
  const tone = isUpdate ? 'warning' : 'info';
  return (
    <Card edgeColor={tones[tone].foreground}>
      <View style={layout.spreadRow}>
        <AppText variant="subtitle" style={layout.fill}>
          {row.title}
        </AppText>
        <Pill
          tone={tone}
          label={t(isUpdate ? 'editor.changeLog.updated' : 'editor.changeLog.created')}
        />
      </View>
      {isUpdate && <FieldChangeList kind={kind} changes={row.changes} />}
    </Card>
  );
});

function PreviewNotice({preview}: {preview: ImportPreview}): ReactNode {
  const {t} = useTranslation();
  const {createCount, updateCount, invalidRowCount} = preview;
  const largestCount = Math.max(createCount, updateCount, invalidRowCount);
  return (
    <>
      {invalidRowCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t('editor.import.failed')}
          message={t('editor.import.fixRows')}
        />
      )}
      {largestCount === 0 && <Notice tone="info" message={t('editor.import.noChanges')} />}
      {largestCount > MAX_LISTED_ROW_COUNT && (
        <Notice
          tone="neutral"
          message={t('editor.import.truncated', {limit: MAX_LISTED_ROW_COUNT})}
        />
      )}
    </>
  );
}

export function ImportPreviewList({
  job,
  preview,
}: {
  job: ImportJob;
  preview: ImportPreview;
}): ReactNode {
  const rows = useMemo<PreviewRow[]>(
    () => [...preview.errors, ...preview.creates, ...preview.updates],
    [preview],
  );
  return (
    <CardList
      data={rows}
      renderItem={({item}) => <PreviewCard kind={job.kind} row={item} />}
      ListHeaderComponent={
        <View style={layout.stack}>
          <ImportSummary job={job} />
          <PreviewNotice preview={preview} />
        </View>
      }
    />
  );
}
