import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {layout, radius, spacing, useTheme} from '../theme';
import {Card} from './Card';

export function SkeletonList({rowCount = 4}: {rowCount?: number}): ReactNode {
  const {t} = useTranslation();
  const fill = {backgroundColor: useTheme().tones.neutral.container};
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <View style={layout.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.shortLine, fill]} />
            </View>
          </View>
          <View style={[styles.line, styles.shortLine, fill]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: 44, height: 44, borderRadius: radius.control},
  lines: {flex: 1, gap: spacing.sm},
  line: {width: '85%', height: 14, borderRadius: radius.pill},
  shortLine: {width: '55%'},
});
