import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '../theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps extends Required<Action> {
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
