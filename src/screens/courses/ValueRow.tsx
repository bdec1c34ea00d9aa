import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layout} from '../../theme';

export function ValueRow({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View style={[layout.spreadRow, styles.row]}>
      <AppText tone="neutral" style={layout.shrink}>
        {label}
      </AppText>
      <AppText selectable variant="bodyStrong" style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', rowGap: 0},
});
