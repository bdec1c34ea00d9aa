import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, shadows, spacing, useTheme} from '../theme';
import {Touchable, type TouchableProps} from './Touchable';

interface CardProps extends Pick<TouchableProps, 'style' | 'role' | 'aria-label' | 'aria-checked'> {
  children: ReactNode;
  /** `hero` is the dark card; its text uses `colors.onHero`. */
  variant?: 'surface' | 'hero';
  /** Colours the left edge, to show a status. */
  edgeColor?: string;
  onPress?: () => void;
}

export function Card({
  variant = 'surface',
  edgeColor,
  onPress,
  style,
  ...props
}: CardProps): ReactNode {
  const {colors} = useTheme();
  const cardStyle = [
    styles.card,
    {backgroundColor: colors[variant], borderColor: colors.border},
    variant === 'hero' && styles.hero,
    edgeColor !== undefined && [styles.edge, {borderLeftColor: edgeColor}],
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    gap: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  hero: {padding: spacing.lg, borderWidth: 0, borderRadius: radius.hero},
  edge: {borderLeftWidth: 5},
});
