import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {typography, useTheme, type Tone} from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** `neutral` gives muted text. */
  tone?: Tone;
  /** For text on a filled surface, which no tone describes. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors, tones} = useTheme();
  const textColor = color ?? (tone ? tones[tone].foreground : colors.text);
  return (
    <Text
      {...textProps}
      style={[typography[variant], {color: textColor}, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
