import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useScaledWindowWidth} from '../hooks/useScaledWindowWidth';
import {spacing, useTheme} from '../theme';
import type {Appearance} from '../theme/appearance';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconTile} from './IconTile';

const THREE_COLUMN_MIN_WIDTH = 340;

interface TileCardProps extends Appearance {
  label: string;
  /** Makes the card one choice among several. */
  isSelected?: boolean;
  /** Takes half of the row instead of a third, as every card does where three do not fit. */
  isWide?: boolean;
  onPress: () => void;
}

/** One cell of a `layout.grid`: an icon above a label. */
export function TileCard({
  icon,
  tone,
  label,
  isSelected,
  isWide,
  onPress,
}: TileCardProps): ReactNode {
  const {colors} = useTheme();
  const isNarrow = useScaledWindowWidth() < THREE_COLUMN_MIN_WIDTH;
  return (
    <Card
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
        isWide || isNarrow ? styles.half : styles.third,
      ]}>
      <IconTile icon={icon} tone={tone} size={42} />
      <AppText variant="bodyStrong" isCentered>
        {label}
      </AppText>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="check-circle" size={18} tone="primary" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: 2},
  half: {flexBasis: '45%'},
  third: {flexBasis: '30%'},
  check: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});
