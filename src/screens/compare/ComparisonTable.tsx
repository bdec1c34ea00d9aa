import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps} from 'react-native';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Monogram} from '../../components/Monogram';
import {Touchable} from '../../components/Touchable';
import {TrackButton} from '../../containers/TrackButton';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {layout, spacing, useTheme} from '../../theme';
import {CellValue} from './CellValue';
import type {ComparisonColumn, ComparisonRow} from './comparisonRows';

// Three columns fit a 320-point screen; with larger text the table scrolls sideways.
const MIN_COLUMN_WIDTH = 100;

interface ComparisonTableProps {
  columns: ComparisonColumn[];
  rows: ComparisonRow[];
  onRemove: (course: Course) => void;
}

function TableCell({columnIndex, style, ...props}: ViewProps & {columnIndex: number}): ReactNode {
  const borderColor = useTheme().colors.border;
  return (
    <View
      {...props}
      style={[layout.fill, columnIndex > 0 && styles.divided, {borderColor}, style]}
    />
  );
}

function ColumnHeader({
  course,
  institution,
  onRemove,
}: ComparisonColumn & {onRemove: () => void}): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const names = {course: course.name, institution: institution.name};
  return (
    <>
      <Touchable
        aria-label={t('compare.open', names)}
        onPress={() => openRecord({kind: 'course', id: course.id})}
        style={layout.tightStack}>
        <View style={layout.row}>
          <Monogram institution={institution} size={40} />
        </View>
        <AppText variant="captionStrong">{course.name}</AppText>
        <AppText variant="caption" tone="neutral">
          {institution.name}
        </AppText>
      </Touchable>
      <View style={styles.removeButton}>
        <IconButton
          icon="close"
          tone="neutral"
          label={t('compare.remove', names)}
          onPress={onRemove}
        />
      </View>
    </>
  );
}

function TableRow({row, columns}: {row: ComparisonRow; columns: ComparisonColumn[]}): ReactNode {
  const {t} = useTranslation();
  const {tones} = useTheme();
  return (
    <>
      <AppText
        role="heading"
        variant="captionStrong"
        tone="neutral"
        style={[styles.label, {backgroundColor: tones.neutral.container}]}>
        {row.label}
      </AppText>
      <View style={styles.row}>
        {columns.map((column, columnIndex) => {
          const cell = row.cells[columnIndex];
          const values = cell?.length ? cell : [{text: t('compare.notListed')}];
          return (
            <TableCell key={column.course.id} columnIndex={columnIndex}>
              {values.map((value, index) => (
                <CellValue key={index} value={value} column={column} />
              ))}
            </TableCell>
          );
        })}
      </View>
    </>
  );
}

export function ComparisonTable({columns, rows, onRemove}: ComparisonTableProps): ReactNode {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const width = Math.max(
    windowWidth - 2 * spacing.lg,
    columns.length * MIN_COLUMN_WIDTH * fontScale,
  );
  return (
    <ScrollView horizontal style={styles.scrollView} contentContainerStyle={styles.scrollContent}>
      <Card style={[styles.table, {width}]}>
        <View style={styles.row}>
          {columns.map((column, index) => (
            <TableCell key={column.course.id} columnIndex={index} style={styles.padded}>
              <ColumnHeader {...column} onRemove={() => onRemove(column.course)} />
            </TableCell>
          ))}
        </View>
        {rows.map(row => (
          <TableRow key={row.label} row={row} columns={columns} />
        ))}
        <View style={styles.row}>
          {columns.map(({course}, index) => (
            <TableCell key={course.id} columnIndex={index} style={styles.padded}>
              <TrackButton kind="course" refId={course.id} isCompact style={styles.trackButton} />
            </TableCell>
          ))}
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -spacing.lg},
  scrollContent: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm},
  table: {padding: 0, gap: 0, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  label: {paddingHorizontal: spacing.sm, paddingVertical: 6},
  padded: {padding: spacing.sm},
  divided: {borderLeftWidth: 1},
  removeButton: {position: 'absolute', top: 0, right: 0},
  trackButton: {flexGrow: 1, paddingHorizontal: spacing.xs},
});
