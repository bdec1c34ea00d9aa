import {StyleSheet} from 'react-native';

import {spacing} from './tokens';

/** The flexbox arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  stack: {gap: spacing.md},
  tightStack: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  tightRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  wrapRow: {flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
