import type {ReactNode} from 'react';
import {View} from 'react-native';

import {layout} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function FieldError({message}: {message: string}): ReactNode {
  return (
    <View style={layout.tightRow}>
      <Icon name="alert-circle" size={14} tone="danger" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        tone="danger"
        style={layout.shrink}>
        {message}
      </AppText>
    </View>
  );
}
