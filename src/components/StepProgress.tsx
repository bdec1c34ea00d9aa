import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {ProgressBar} from './ProgressBar';
import {TextLink} from './TextLink';

interface StepProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  action: Action;
}

/** The header controls of a flow with several steps. */
export function StepProgress({label, fraction, action}: StepProgressProps): ReactNode {
  const {colors, isDark} = useTheme();
  return (
    <View style={styles.container}>
      <View style={layout.spreadRow}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <TextLink {...action} />
      </View>
      <ProgressBar
        label={label}
        fraction={fraction}
        trackColor={isDark ? colors.border : colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: -spacing.xs},
  label: {flex: 1, minWidth: '50%', paddingVertical: spacing.xs},
});
