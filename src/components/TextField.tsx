import {useState, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {MIN_TOUCH_SIZE, spacing, typography, useTheme} from '../theme';
import type {IconName} from '../theme/appearance';
import {FieldBox} from './FieldBox';
import {FormField, type FormFieldProps} from './FormField';
import {Icon} from './Icon';

export type TextFieldProps = ComponentProps<typeof TextInput> & FormFieldProps & {icon?: IconName};

export function TextField({
  label,
  hint,
  error,
  icon,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={error !== undefined}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {color: colors.text},
            style,
          ]}
        />
      </FieldBox>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.bodyLarge.fontSize,
  },
  multiline: {minHeight: 120, maxHeight: 240, paddingVertical: spacing.md, verticalAlign: 'top'},
});
