import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Pill} from '../../components/Pill';
import {CareerCard} from '../../containers/recordCards/CareerCard';
import {TOP_INTEREST_COUNT} from '../../domain/assessment';
import type {CareerMatch} from '../../domain/careerRanking';
import {layout} from '../../theme';
import {formatInterests} from './interests';

export const CareerMatchCard = memo(({match}: {match: CareerMatch}): ReactNode => {
  const {t} = useTranslation();
  const {career, sharedCodes} = match;
  return (
    <CareerCard career={career}>
      <AppText numberOfLines={2}>{career.summary}</AppText>
      <View style={layout.spreadRow}>
        <AppText variant="caption" tone="neutral" style={layout.fill}>
          {t('assessment.results.reason', {interests: formatInterests(sharedCodes, t)})}
        </AppText>
        <Pill
          tone={sharedCodes.length === TOP_INTEREST_COUNT ? 'success' : 'info'}
          label={t('assessment.results.outOf', {
            value: sharedCodes.length,
            maximum: TOP_INTEREST_COUNT,
          })}
        />
      </View>
    </CareerCard>
  );
});
