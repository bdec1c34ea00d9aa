import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useAnimatedNumber} from '../hooks/useAnimatedNumber';
import {useTheme} from '../theme';
import {AppText} from './AppText';

const STROKE_WIDTH = 8;

interface ScoreRingProps {
  score: number;
  maximum: number;
  size?: number;
}

/** Drawn on a hero card. Its text does not scale, so the card must state the score too. */
export function ScoreRing({score, maximum, size = 84}: ScoreRingProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const fraction = useAnimatedNumber(score / maximum);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View aria-hidden style={[styles.ring, {width: size, height: size}]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.heroTrack} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant="headline" color={colors.onHero} allowFontScaling={false}>
        {score}
      </AppText>
      <AppText
        variant="caption"
        color={colors.onHeroMuted}
        allowFontScaling={false}
        style={styles.maximum}>
        {t('common.outOf', {maximum})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  maximum: {marginTop: -4},
});
