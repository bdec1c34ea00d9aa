import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useEligibility} from '../../hooks/useEligibility';
import {formatScaleName, formatScoreValue} from '../../i18n/admissionText';
import {layout, spacing} from '../../theme';

const MIN_TILE_WIDTH = 88;

function FactTile({label, value}: {label: string; value: string}): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <Card style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}]}>
      <AppText variant="subtitle" isCentered>
        {value}
      </AppText>
      <AppText variant="caption" tone="neutral" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

export function CourseFacts({course}: {course: Course}): ReactNode {
  const {t} = useTranslation();
  const {qualType, durationYears, scoringMethod} = course;
  const minimumScore = useEligibility()?.get(course.id)?.minimumScore ?? course.minAps;
  return (
    <View style={[layout.grid, styles.tiles]}>
      <FactTile
        label={t('courses.facts.qualification')}
        value={t(`catalogue.qualifications.${qualType}`)}
      />
      {durationYears !== null && (
        <FactTile
          label={t('courses.facts.duration')}
          value={t('catalogue.years', {count: durationYears})}
        />
      )}
      {minimumScore !== null && (
        <FactTile
          label={t('courses.facts.minimumScore', {scale: formatScaleName(scoringMethod, t)})}
          value={formatScoreValue(scoringMethod, minimumScore, t)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {gap: spacing.sm},
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
