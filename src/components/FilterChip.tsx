import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from './Chip';
import {OptionSheet, type Option} from './OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Null means that the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{value: null, label: t('common.all')}, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
