import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, spacing, useTheme} from '../theme';

/** Continues the tinted header as the first child of a `ScrollBody`, so that it scrolls away. */
export function DetailHeader({children}: {children: ReactNode}): ReactNode {
  return <View style={[styles.header, {backgroundColor: useTheme().colors.tint}]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    gap: spacing.xs,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
