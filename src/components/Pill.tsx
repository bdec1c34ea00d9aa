import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, radius, spacing, useTheme, type Tone} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({label, tone, icon}: PillProps): ReactNode {
  const {tones} = useTheme();
  return (
    <View style={[layout.tightRow, styles.pill, {backgroundColor: tones[tone].container}]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
