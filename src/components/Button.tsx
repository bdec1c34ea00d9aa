import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {layout, MIN_TOUCH_SIZE, radius, spacing, useTheme, type Theme} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'danger';

/** What a component needs in order to draw a button for its caller. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action, Pick<TouchableProps, 'style' | 'aria-label'> {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

function getButtonColors(
  {colors, tones}: Theme,
  variant: ButtonVariant,
): {color: string; backgroundColor?: string; borderColor?: string} {
  switch (variant) {
    case 'filled':
      return {color: colors.onPrimary, backgroundColor: colors.primary};
    case 'outlined':
      return {color: colors.primaryText, borderColor: colors.primary};
    case 'text':
      return {color: colors.primaryText};
    case 'danger':
      return {color: tones.danger.foreground, backgroundColor: tones.danger.container};
  }
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isCompact,
  isDisabled,
  isLoading,
  style,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const {color, ...surfaceColors} = getButtonColors(useTheme(), variant);
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, surfaceColors, style]}>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'subtitle'}
        color={color}
        isCentered
        style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md},
});
