import type {ReactNode} from 'react';
import {View} from 'react-native';

import {layout} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({label, hint, isChecked, onChange}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={layout.row}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        tone={isChecked ? 'primary' : 'neutral'}
      />
      <View style={layout.fill}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="neutral">
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
