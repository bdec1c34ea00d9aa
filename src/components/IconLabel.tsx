import type {ReactNode} from 'react';
import {View} from 'react-native';

import {layout, type Tone} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface IconLabelProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

/** One small fact on a card, such as a duration or a date. */
export function IconLabel({icon, label, tone = 'neutral'}: IconLabelProps): ReactNode {
  return (
    <View style={[layout.tightRow, layout.shrink]}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="caption" tone={tone} numberOfLines={2} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}
