import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, useTheme} from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({label, fraction, color, trackColor}: ProgressBarProps): ReactNode {
  const {colors, tones} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: trackColor ?? tones.neutral.container}]}>
      <View
        style={[styles.bar, {width: `${percent}%`, backgroundColor: color ?? colors.primary}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radius.pill, overflow: 'hidden'},
});
