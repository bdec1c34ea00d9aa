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
  const {container, foreground} = useTheme().tones[tone];
  // The faint outline keeps a blue or teal tile distinct on the tinted header.
  const tileColors = {backgroundColor: container, borderColor: `${foreground}1a`};
  return (
    <View style={[styles.tile, {minWidth: size, minHeight: size}, tileColors]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    padding: 2,
  },
});
