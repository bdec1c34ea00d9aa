import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

interface LabelledValueProps {
  icon: IconName;
  label: string;
  value: string;
}

export function LabelledValue({icon, label, value}: LabelledValueProps): ReactNode {
  return (
    <View style={[layout.row, styles.row]}>
      <IconTile icon={icon} tone="primary" size={38} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText tone="neutral">{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});
