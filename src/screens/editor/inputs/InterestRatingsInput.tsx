import {useRef, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View, type TextInput} from 'react-native';

import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {layout} from '../../../theme';
import {listInterestOptions} from '../fields/options';
import type {InputProps} from '../fields/types';
import {TextValueInput} from './TextValueInput';

// With large text the ratings fall into one column, so that no label breaks mid-word.
const MIN_CELL_WIDTH = 100;

export function InterestRatingsInput({
  value: ratings,
  onChange,
  ...fieldProps
}: InputProps<string[]>): ReactNode {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const inputs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  return (
    <FormField {...fieldProps}>
      <Card style={layout.grid}>
        {listInterestOptions(t).map(({value: code, label}, index) => (
          <View key={code} style={[styles.cell, {minWidth: MIN_CELL_WIDTH * fontScale}]}>
            <TextValueInput
              ref={input => {
                inputs.current[index] = input;
              }}
              type="decimal"
              label={label}
              value={ratings[index] ?? ''}
              onChange={text =>
                onChange(
                  ratings.map((rating, otherIndex) => (otherIndex === index ? text : rating)),
                )
              }
              onFocusNext={
                index + 1 < ratings.length ? () => inputs.current[index + 1]?.focus() : undefined
              }
            />
          </View>
        ))}
      </Card>
    </FormField>
  );
}

const styles = StyleSheet.create({
  cell: {flexBasis: '40%', flexGrow: 1},
});
