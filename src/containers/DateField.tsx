import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FormField, type FormFieldProps} from '../components/FormField';
import {IconButton} from '../components/IconButton';
import {SelectButton} from '../components/SelectButton';
import {usePlatformComponents} from '../context/PlatformContext';
import {useToday} from '../context/TodayContext';
import type {IsoDate} from '../domain/dates';
import {formatDate} from '../i18n/format';
import {layout} from '../theme';

interface DateFieldProps extends FormFieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({value, onChange, onClear, ...fieldProps}: DateFieldProps): ReactNode {
  const {t} = useTranslation();
  const {DatePicker} = usePlatformComponents();
  const {localDate} = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const {label, error} = fieldProps;
  return (
    <FormField {...fieldProps}>
      <View style={layout.tightRow}>
        <SelectButton
          icon="calendar-blank-outline"
          label={label}
          valueText={value && formatDate(value, t)}
          placeholder={t('dates.choose')}
          isInvalid={error !== undefined}
          onPress={() => setIsOpen(true)}
          style={layout.fill}
        />
        {onClear && value !== null && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t('dates.clear', {label})}
            onPress={onClear}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? localDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </FormField>
  );
}
