import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {FieldChange} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {joinDetails} from '../../../i18n/format';
import {layout, spacing, useTheme, type Tone} from '../../../theme';
import {listFields} from '../fields/definitions';
import type {FieldDefinition, FieldName} from '../fields/types';
import {diffLines, formatValueLines} from '../fields/valueText';
import {useRecordLabels} from '../queries';

function ReferenceText({kind, ids}: {kind: RecordKind; ids: string[]}): ReactNode {
  return useRecordLabels(kind, ids)
    .map(({title, subtitle}) => joinDetails(title, subtitle))
    .join('\n');
}

interface ValueRowProps {
  label: string;
  tone: Tone;
  lines: string[];
  field?: FieldDefinition;
  maxLineCount?: number;
}

function ValueRow({label, tone, lines, field, maxLineCount}: ValueRowProps): ReactNode {
  const {t} = useTranslation();
  const {tones} = useTheme();

  function renderValue(): ReactNode {
    if (lines.length === 0) {
      return t('editor.notSet');
    }
    if (field?.type === 'institution' || field?.type === 'courses') {
      return (
        <ReferenceText kind={field.type === 'courses' ? 'course' : 'institution'} ids={lines} />
      );
    }
    return lines.join('\n');
  }

  return (
    <View style={[styles.valueRow, {backgroundColor: tones[tone].container}]}>
      <AppText variant="bodyStrong" tone={tone} style={styles.valueLabel}>
        {label}
      </AppText>
      <AppText numberOfLines={maxLineCount} style={layout.fill}>
        {renderValue()}
      </AppText>
    </View>
  );
}

interface FieldChangeListProps {
  kind: RecordKind;
  changes: FieldChange[];
  /** Truncates each value. */
  maxLineCount?: number;
}

/** The old and new value of each change. A status change is left to the caller's pill. */
export function FieldChangeList({kind, changes, maxLineCount}: FieldChangeListProps): ReactNode {
  const {t} = useTranslation();

  function renderChange(change: FieldChange): ReactNode {
    const field = listFields(kind).find(({name}) => name === change.field);
    const {oldLines, newLines, isPartial} = diffLines(
      formatValueLines(field, change.oldValue, t),
      formatValueLines(field, change.newValue, t),
    );
    return (
      <View key={change.field} style={layout.tightStack}>
        <AppText variant="bodyStrong">
          {t(`editor.fields.${change.field as FieldName | 'attachment'}`)}
        </AppText>
        {oldLines.length > 0 && (
          <ValueRow
            label={t(isPartial ? 'editor.changeLog.removed' : 'editor.changeLog.oldValue')}
            tone="neutral"
            lines={oldLines}
            field={field}
            maxLineCount={maxLineCount}
          />
        )}
        {(newLines.length > 0 || !isPartial) && (
          <ValueRow
            label={t(isPartial ? 'editor.changeLog.added' : 'editor.changeLog.newValue')}
            tone="success"
            lines={newLines}
            field={field}
            maxLineCount={maxLineCount}
          />
        )}
      </View>
    );
  }

  return changes.filter(change => change.field !== 'status').map(renderChange);
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  valueLabel: {minWidth: '32%'},
});
