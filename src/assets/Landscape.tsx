import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../theme';

/** The brand illustration: a path that leads to a rising sun. */
export function Landscape(): ReactNode {
  const {colors, landscape} = useTheme();
  return (
    <View aria-hidden style={[styles.frame, {backgroundColor: colors.tint}]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 144" preserveAspectRatio="xMidYMax slice">
        <Circle cx={232} cy={56} r={52} fill={colors.accent} opacity={0.22} />
        <Circle cx={232} cy={56} r={34} fill={colors.accent} />
        <Path
          d="M0 84 40 42h88l14 19 42 19 88-12 40-18 30 14 48-6v86H0Z"
          fill={landscape.mountains}
        />
        <Path d="M0 98c60-24 120-14 190-17s120-14 200 2v61H0Z" fill={landscape.hills} />
        <Path d="M0 122c70-24 140-14 210-9s120 5 180-9v40H0Z" fill={landscape.ground} />
        <Path
          d="M231 79c-22 4-24 10-13 16s6 13-18 19-44 15-56 30h88c0-12 22-16 24-27s-18-17-28-25c-6-5-3-9 3-13Z"
          fill={landscape.path}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', aspectRatio: 390 / 144},
});
