import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconLabel} from '../../components/IconLabel';
import {Pill} from '../../components/Pill';
import {layout, spacing, useTheme} from '../../theme';
import type {ComparisonColumn, ComparisonValue} from './comparisonRows';

interface CellValueProps {
  value: ComparisonValue;
  column: ComparisonColumn;
}

export function CellValue({value, column: {course, institution}}: CellValueProps): ReactNode {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {text, notes = [], isUnmet, pillTone} = value;
  const unmetLabel = t('courses.requirements.unmet');
  // A screen reader has no column headers, so each value names its course.
  const columnLabel = t('compare.open', {course: course.name, institution: institution.name});
  return (
    <View
      accessible
      role="group"
      aria-label={[text, ...notes, isUnmet && unmetLabel, columnLabel].filter(Boolean).join(', ')}
      style={[styles.value, isUnmet && {backgroundColor: tones.warning.container}]}>
      {pillTone ? (
        <View style={[layout.tightRow, styles.pill]}>
          <Pill tone={pillTone} label={text} />
        </View>
      ) : (
        <AppText variant={isUnmet ? 'bodyStrong' : 'body'} tone={isUnmet ? 'warning' : undefined}>
          {text}
        </AppText>
      )}
      {notes.map(note => (
        <AppText key={note} variant="caption" tone={isUnmet ? 'warning' : 'neutral'}>
          {note}
        </AppText>
      ))}
      {isUnmet && <IconLabel icon="alert-circle" tone="warning" label={unmetLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {flexGrow: 1, gap: 2, padding: spacing.sm},
  // A pill has its own padding, and needs the width for a long word.
  pill: {marginHorizontal: -spacing.xs},
});
