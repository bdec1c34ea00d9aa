import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {layout, type Tone} from '../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A button without padding, which lines up with the text around it. */
export function TextLink({
  label,
  icon,
  onPress,
  tone = 'primary',
}: Action & {tone?: Tone}): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={[layout.tightRow, styles.link]}>
      <AppText variant="bodyStrong" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flexShrink: 1},
});
