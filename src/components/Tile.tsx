import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, useTheme, type Tone} from '../theme';

interface TileProps {
  tone: Tone;
  size?: number;
  children: ReactNode;
}

/** The tinted square behind an icon, a monogram or a date. It grows with large text. */
export function Tile({tone, size = 44, children}: TileProps): ReactNode {
  const {tones} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {minWidth: size, minHeight: size, backgroundColor: tones[tone].container},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.control, padding: 3},
});
