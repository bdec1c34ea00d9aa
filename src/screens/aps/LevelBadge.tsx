import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {getAchievementLevel} from '../../domain/aps';
import {radius, useTheme} from '../../theme';

interface LevelBadgeProps {
  percent: number | null;
  /** Whether the level is part of the APS. */
  isCounted: boolean;
}

export function LevelBadge({percent, isCounted}: LevelBadgeProps): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  if (percent === null) {
    return <View style={[styles.badge, styles.empty, {borderColor: colors.border}]} />;
  }
  const level = getAchievementLevel(percent);
  const tone = isCounted ? 'primary' : 'neutral';
  return (
    <View
      accessible
      role="img"
      aria-label={t(isCounted ? 'aps.calculator.levelCounted' : 'aps.calculator.levelUncounted', {
        level,
      })}
      style={[styles.badge, {backgroundColor: tones[tone].container}]}>
      <AppText variant="subtitle" tone={tone} style={!isCounted && styles.uncounted}>
        {level}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 34,
    minHeight: 34,
    borderRadius: radius.pill,
  },
  empty: {borderWidth: 1, borderStyle: 'dashed'},
  uncounted: {textDecorationLine: 'line-through'},
});
