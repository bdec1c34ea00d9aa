import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {FormField, type FormFieldProps} from '../../../components/FormField';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import {SelectButton} from '../../../components/SelectButton';
import {layout} from '../../../theme';
import type {InputProps} from '../fields/types';

interface SheetFieldProps extends FormFieldProps {
  valueText?: string;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function SheetField({valueText, renderSheet, ...fieldProps}: SheetFieldProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FormField {...fieldProps}>
      <SelectButton
        label={fieldProps.label}
        valueText={valueText ?? null}
        placeholder={t('editor.form.choose')}
        isInvalid={fieldProps.error !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FormField>
  );
}

interface SelectInputProps extends InputProps<string> {
  options: Option<string>[];
  isRequired?: boolean;
}

export function SelectInput({
  options,
  isRequired,
  value,
  onChange,
  ...fieldProps
}: SelectInputProps): ReactNode {
  const {t} = useTranslation();
  return (
    <SheetField
      {...fieldProps}
      valueText={options.find(option => option.value === value)?.label}
      renderSheet={onClose => (
        <OptionSheet
          title={fieldProps.label}
          options={isRequired ? options : [{value: '', label: t('editor.notSet')}, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

interface MultiSelectInputProps extends InputProps<string[]> {
  options: Option<string>[];
  /** Numbers the selected options. */
  isOrdered?: boolean;
}

export function MultiSelectInput({
  options,
  isOrdered,
  value: selectedValues,
  onChange,
  ...fieldProps
}: MultiSelectInputProps): ReactNode {
  function renderOption({value, label}: Option<string>): ReactNode {
    const index = selectedValues.indexOf(value);
    const isSelected = index !== -1;
    return (
      <Chip
        key={value}
        role="checkbox"
        label={isOrdered && isSelected ? `${index + 1}. ${label}` : label}
        isSelected={isSelected}
        onPress={() =>
          onChange(
            isSelected
              ? selectedValues.filter(other => other !== value)
              : [...selectedValues, value],
          )
        }
      />
    );
  }

  return (
    <FormField {...fieldProps}>
      <View style={[layout.wrapRow, styles.chips]}>{options.map(renderOption)}</View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: 0},
});
