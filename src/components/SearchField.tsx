import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';

import {MIN_TOUCH_SIZE, typography, useTheme} from '../theme';
import {FieldBox} from './FieldBox';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <FieldBox style={styles.box}>
      <Icon name="magnify" size={24} />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.mutedText}
        style={[styles.input, {color: colors.text}]}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: {paddingRight: 0},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.bodyLarge.fontSize,
  },
});
