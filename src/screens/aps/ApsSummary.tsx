import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ScoreRing} from '../../components/ScoreRing';
import {APS_SUBJECT_COUNT, calculateAps, MAXIMUM_APS} from '../../domain/aps';
import type {Mark} from '../../domain/subjects';
import {layout, useTheme} from '../../theme';
import {PassTypePill} from './PassTypePill';

interface ApsSummaryProps {
  marks: readonly Mark[];
  /** Replaces the score as the title; the score then becomes the caption. */
  headline?: string;
}

export function ApsSummary({marks, headline}: ApsSummaryProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {total, isComplete, countedSubjectCodes} = calculateAps(marks);
  const hasMarks = marks.length > 0;
  const scoreText = hasMarks ? t('aps.total', {total}) : t('aps.calculator.prompt');
  const hint =
    hasMarks && !isComplete
      ? t('aps.calculator.missing', {count: APS_SUBJECT_COUNT - countedSubjectCodes.length})
      : t('aps.calculator.rule');
  return (
    <Card variant="hero" style={layout.row}>
      <ScoreRing score={total} maximum={MAXIMUM_APS} />
      <View style={[layout.fill, layout.tightStack]}>
        <AppText aria-live="polite" variant="title" color={colors.onHero}>
          {headline ?? scoreText}
        </AppText>
        {hasMarks && (
          <View style={layout.wrapRow}>
            <PassTypePill marks={marks} />
          </View>
        )}
        <AppText variant="caption" color={colors.onHeroMuted}>
          {headline ? scoreText : hint}
        </AppText>
      </View>
    </Card>
  );
}
