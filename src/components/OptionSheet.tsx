import type {ReactElement, ReactNode} from 'react';
import {FlatList} from 'react-native';

import type {Appearance} from '../theme/appearance';
import {BottomSheet} from './BottomSheet';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  appearance?: Appearance;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that closes when one option is chosen. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function renderOption({value, label, appearance}: Option<Value>): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={label}
        titleTone={isSelected ? 'primary' : undefined}
        leading={appearance && <IconTile {...appearance} size={32} />}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            tone={isSelected ? 'primary' : 'neutral'}
          />
        }
        onPress={() => {
          onClose();
          onSelect(value);
        }}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <FlatList
        data={options}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => renderOption(item)}
      />
    </BottomSheet>
  );
}
