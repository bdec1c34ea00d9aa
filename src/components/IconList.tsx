import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, spacing} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** One row for each item, with `icon` as its bullet. The parent sets the gap between rows. */
export function IconList({icon, items}: {icon: IconName; items: string[]}): ReactNode {
  return items.map((item, index) => (
    <View key={index} style={styles.row}>
      <Icon name={icon} size={20} tone="primary" />
      <AppText style={layout.fill}>{item}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});
