import {useState, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {AppText} from '../../components/AppText';
import {FieldBox} from '../../components/FieldBox';
import {MIN_TOUCH_SIZE, spacing, typography, useTheme} from '../../theme';

// Long enough that a pasted value is refused with a message, not truncated to a valid mark.
const MAX_TEXT_LENGTH = 20;

type PercentInputProps = Omit<ComponentProps<typeof TextInput>, 'onFocus' | 'onBlur' | 'style'> & {
  isInvalid: boolean;
};

export function PercentInput({isInvalid, ...inputProps}: PercentInputProps): ReactNode {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid} style={styles.box}>
      <TextInput
        {...inputProps}
        inputMode="numeric"
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, {color: colors.text}]}
      />
      <AppText aria-hidden tone="neutral">
        %
      </AppText>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: {gap: 0, paddingLeft: 0, paddingRight: spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    paddingLeft: 10,
    fontSize: typography.subtitle.fontSize,
    fontWeight: typography.subtitle.fontWeight,
  },
});
