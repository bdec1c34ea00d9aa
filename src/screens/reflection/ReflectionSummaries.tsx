import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {useToday} from '../../context/TodayContext';
import {countAnsweredSteps, STEP_NAMES} from '../../domain/reflection';
import {formatTimestamp} from '../../i18n/format';
import {useAppSelector} from '../../store/hooks';
import {selectReflection} from '../../store/reflections';
import {layout, useTheme} from '../../theme';

interface ReflectionSummary {
  editedText: string;
  progressText: string;
  answeredFraction: number;
}

function useReflectionSummary(reflectionId: string): ReflectionSummary | null {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const reflection = useAppSelector(state => selectReflection(state, reflectionId));
  if (reflection === null) {
    return null;
  }
  const answeredCount = countAnsweredSteps(reflection);
  return {
    editedText: t('reflection.review.edited', {
      time: formatTimestamp(reflection.updatedAt, localDate, t),
    }),
    progressText: t('reflection.review.progress', {
      answered: answeredCount,
      total: STEP_NAMES.length,
    }),
    answeredFraction: answeredCount / STEP_NAMES.length,
  };
}

export function ReflectionHero({
  reflectionId,
  isLatest,
}: {
  reflectionId: string;
  isLatest: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const summary = useReflectionSummary(reflectionId);
  return (
    summary && (
      <Card variant="hero">
        <View style={layout.tightStack}>
          <AppText role="heading" variant="title" color={colors.onHero}>
            {t(isLatest ? 'reflection.review.latest' : 'reflection.review.earlier')}
          </AppText>
          <AppText color={colors.onHeroMuted}>{summary.editedText}</AppText>
        </View>
        <ProgressBar
          label={summary.progressText}
          fraction={summary.answeredFraction}
          color={colors.accent}
          trackColor={colors.heroTrack}
        />
        <AppText variant="captionStrong" color={colors.onHero}>
          {summary.progressText}
        </AppText>
      </Card>
    )
  );
}

export function ReflectionRow({
  reflectionId,
  onPress,
}: {
  reflectionId: string;
  onPress: () => void;
}): ReactNode {
  const summary = useReflectionSummary(reflectionId);
  return (
    summary && (
      <ListRow
        leading={<IconTile icon="notebook-heart" tone="rose" />}
        title={summary.editedText}
        subtitle={summary.progressText}
        onPress={onPress}
      />
    )
  );
}
