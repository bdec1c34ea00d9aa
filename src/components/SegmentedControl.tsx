import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import type {Option} from './OptionSheet';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Segments wrap onto another line when long labels or large text do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.surface, borderColor: colors.border}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && {backgroundColor: colors.primary}]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? colors.onPrimary : colors.mutedText}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.header,
  },
  target: {flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.header,
    overflow: 'hidden',
  },
});
