import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, radius, spacing, useTheme} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps extends Action {
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  onPress,
  ...props
}: ChipProps): ReactNode {
  const {colors} = useTheme();
  const color = isSelected ? colors.primaryText : colors.text;
  const surfaceColors = isSelected
    ? {backgroundColor: colors.tint, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.border};
  const leadingIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[layout.tightRow, styles.chip, surfaceColors]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} tone="primary" />}
        <AppText color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', flexShrink: 1},
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.hero,
  },
  label: {flexShrink: 1, fontWeight: '500'},
});
