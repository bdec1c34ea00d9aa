import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';

import type {InterestCode} from '../../api/types';
import {AppText} from '../../components/AppText';
import {
  INTEREST_CODES,
  MAXIMUM_INTEREST_SCORE,
  selectTopInterests,
  type InterestScores,
} from '../../domain/assessment';
import {layout, spacing, useTheme} from '../../theme';

const RADIUS = 100;
const GRID_FRACTIONS = [1 / 3, 2 / 3, 1];

/** The vertices run clockwise from the top, each at its fraction of `RADIUS`. */
function formatPoints(getFraction: (code: InterestCode) => number): string {
  return INTEREST_CODES.map((code, index) => {
    const angle = (index * Math.PI) / 3;
    const distance = RADIUS * getFraction(code);
    return `${(distance * Math.sin(angle)).toFixed(1)},${(-distance * Math.cos(angle)).toFixed(1)}`;
  }).join(' ');
}

/** A radar chart of the six scores, for a hero card. */
export function InterestHexagon({scores}: {scores: InterestScores}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const topCodes = selectTopInterests(scores);
  const description = INTEREST_CODES.map(code =>
    t('assessment.results.chartScore', {
      interest: t(`assessment.interests.${code}.name`),
      score: scores[code],
      maximum: MAXIMUM_INTEREST_SCORE,
    }),
  ).join(', ');

  function renderLabel(code: InterestCode): ReactNode {
    const isTopCode = topCodes.includes(code);
    return (
      <AppText
        variant={isTopCode ? 'captionStrong' : 'caption'}
        color={isTopCode ? colors.onHero : colors.onHeroMuted}
        maxFontSizeMultiplier={1.2}>
        {t(`assessment.interests.${code}.name`)}
      </AppText>
    );
  }

  return (
    <View accessible role="img" aria-label={description} style={[layout.tightStack, styles.chart]}>
      {renderLabel('R')}
      <View style={styles.middleRow}>
        <View style={[styles.labelColumn, styles.leftColumn]}>
          {renderLabel('C')}
          {renderLabel('E')}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height="100%" viewBox="-90 -103 180 206">
            {GRID_FRACTIONS.map(fraction => (
              <Polygon
                key={fraction}
                points={formatPoints(() => fraction)}
                fill="none"
                stroke={colors.heroTrack}
                strokeWidth={1.5}
              />
            ))}
            <Polygon
              points={formatPoints(code => scores[code] / MAXIMUM_INTEREST_SCORE)}
              fill={colors.accent}
              fillOpacity={0.35}
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <View style={styles.labelColumn}>
          {renderLabel('I')}
          {renderLabel('A')}
        </View>
      </View>
      {renderLabel('S')}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'center', marginHorizontal: -spacing.md},
  middleRow: {flexDirection: 'row', alignSelf: 'stretch', gap: spacing.xs},
  labelColumn: {flex: 1, justifyContent: 'space-around'},
  leftColumn: {alignItems: 'flex-end'},
  plot: {width: '42%', aspectRatio: 180 / 206},
});
