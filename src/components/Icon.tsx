import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactNode} from 'react';

import {useTheme, type Tone} from '../theme';
import type {IconName} from '../theme/appearance';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({name, size = 22, tone = 'neutral', color}: IconProps): ReactNode {
  const {tones} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone].foreground}
    />
  );
}
