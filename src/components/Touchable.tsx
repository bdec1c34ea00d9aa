import type {ReactNode} from 'react';
import {Pressable, StyleSheet, type PressableProps, type ViewProps} from 'react-native';

import {MIN_TOUCH_SIZE} from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The base of every control: a thumb-sized target with pressed and disabled feedback. */
export function Touchable({style, role = 'button', ...pressableProps}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
