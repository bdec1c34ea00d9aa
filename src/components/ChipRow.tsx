import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../theme';

/** One scrolling line of chips, which runs through the screen's padding to its edges. */
export function ChipRow({children}: {children: ReactNode}): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
