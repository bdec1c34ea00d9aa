import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {TextField, type TextFieldProps} from '../../../components/TextField';
import type {InputProps, TextType} from '../fields/types';

const PROPS_BY_TYPE: Record<TextType, Partial<TextFieldProps>> = {
  text: {},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  integer: {inputMode: 'numeric'},
  rand: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  paragraph: {multiline: true},
  lines: {multiline: true},
  markdown: {multiline: true},
};

export function isTextType(type: string): type is TextType {
  return type in PROPS_BY_TYPE;
}

export interface TextValueInputProps extends InputProps<string>, Pick<TextFieldProps, 'ref'> {
  type: TextType;
  /** Without it, the return key of a single-line input closes the keyboard. */
  onFocusNext?: () => void;
}

export function TextValueInput({
  type,
  onChange,
  onFocusNext,
  ...props
}: TextValueInputProps): ReactNode {
  const typeProps = PROPS_BY_TYPE[type];
  const returnKeyProps: Partial<TextFieldProps> = onFocusNext
    ? {enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onFocusNext}
    : {enterKeyHint: 'done'};
  return (
    <TextField
      {...props}
      {...typeProps}
      {...(!typeProps.multiline && returnKeyProps)}
      onChangeText={onChange}
      style={type === 'markdown' && styles.markdown}
    />
  );
}

const styles = StyleSheet.create({
  markdown: {minHeight: 220, maxHeight: 320},
});
