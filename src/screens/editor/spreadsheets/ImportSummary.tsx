import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ImportJob} from '../../../api/editorSpreadsheets';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {layout, radius, spacing, useTheme, type Tone} from '../../../theme';

function CountTile({label, count, tone}: {label: string; count: number; tone: Tone}): ReactNode {
  const {tones} = useTheme();
  const countTone = count > 0 ? tone : 'neutral';
  return (
    <View accessible style={[styles.tile, {backgroundColor: tones[countTone].container}]}>
      <AppText variant="title" tone={countTone}>
        {count}
      </AppText>
      <AppText tone={countTone}>{label}</AppText>
    </View>
  );
}

/** The file's name, with the job's progress or its row counts. */
export function ImportSummary({job}: {job: ImportJob}): ReactNode {
  const {t} = useTranslation();
  const {status, preview} = job;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="file-table-outline" tone="success" />}
        title={job.fileName}
        subtitle={t(`catalogue.kinds.${job.kind}`)}
      />
      {(status === 'planning' || status === 'applying') && (
        <>
          <ProgressBar label={t(`editor.import.${status}`)} fraction={job.progress} />
          <AppText tone="neutral">{t(`editor.import.${status}`)}</AppText>
        </>
      )}
      {preview && (status === 'preview' || status === 'done') && (
        <View style={layout.grid}>
          <CountTile
            label={t('editor.changeLog.created')}
            count={preview.createCount}
            tone="info"
          />
          <CountTile
            label={t('editor.changeLog.updated')}
            count={preview.updateCount}
            tone="warning"
          />
          <CountTile
            label={t('editor.import.unchanged')}
            count={preview.unchangedCount}
            tone="neutral"
          />
          <CountTile
            label={t('editor.import.invalid')}
            count={preview.invalidRowCount}
            tone="danger"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
