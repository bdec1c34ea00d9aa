import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing, StyleSheet, View} from 'react-native';

import {layout, radius, spacing, useTheme} from '../../theme';
import {useIsMotionReduced} from '../../theme/motion';
import {Bubble} from './Bubble';

const CYCLE_MILLISECONDS = 1_200;
// The fraction of the cycle at which each dot is brightest.
const DOT_PEAKS = [0.25, 0.5, 0.75];

export function TypingIndicator(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: CYCLE_MILLISECONDS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return (
    <View accessible role="progressbar" aria-label={t('advisor.typing')} style={styles.indicator}>
      <Bubble author="assistant">
        <View style={layout.tightRow}>
          {DOT_PEAKS.map(peak => {
            const opacity = progress.interpolate({
              inputRange: [peak - 0.25, peak, peak + 0.25],
              outputRange: [0.4, 1, 0.4],
              extrapolate: 'clamp',
            });
            return (
              <Animated.View
                key={peak}
                style={[styles.dot, {backgroundColor: colors.primary, opacity}]}
              />
            );
          })}
        </View>
      </Bubble>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {marginTop: spacing.md},
  dot: {width: 8, height: 8, marginVertical: spacing.sm, borderRadius: radius.pill},
});
