import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layout} from '../../theme';

export function ValueRow({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View style={layout.spreadRow}>
      <AppText tone="neutral" style={layout.shrink}>
        {label}
      </AppText>
      <AppText selectable variant="bodyStrong" style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}
