import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {radius, spacing, useTheme} from '../theme';

interface FieldBoxProps extends Pick<ViewProps, 'style' | 'children'> {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The outline that text, search, date and select fields share. */
export function FieldBox({isFocused, isInvalid, style, children}: FieldBoxProps): ReactNode {
  const {colors, tones} = useTheme();
  return (
    <View
      style={[
        styles.box,
        {backgroundColor: colors.surface, borderColor: isFocused ? colors.primary : colors.border},
        isInvalid && {borderColor: tones.danger.foreground},
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
