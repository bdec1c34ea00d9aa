import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {
  selectTiedInterests,
  selectTopInterests,
  type InterestScores,
} from '../../domain/assessment';
import {useTheme} from '../../theme';
import {InterestHexagon} from './InterestHexagon';
import {formatInterests, INTEREST_APPEARANCE} from './interests';

export function InterestSummary({scores}: {scores: InterestScores}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const topCodes = selectTopInterests(scores);
  const tiedCodes = selectTiedInterests(scores);
  const hasTopCodes = topCodes.length > 0;
  return (
    <>
      <Card variant="hero">
        <View>
          {hasTopCodes && (
            <AppText color={colors.onHeroMuted} isCentered>
              {t('assessment.results.topInterests')}
            </AppText>
          )}
          <AppText role="heading" variant="title" color={colors.onHero} isCentered>
            {hasTopCodes ? formatInterests(topCodes, t) : t('assessment.results.equalTitle')}
          </AppText>
        </View>
        <InterestHexagon scores={scores} />
      </Card>
      {hasTopCodes ? (
        <RowGroup>
          {topCodes.map(code => (
            <ListRow
              key={code}
              leading={<IconTile {...INTEREST_APPEARANCE[code]} />}
              title={t(`assessment.interests.${code}.name`)}
              subtitle={t(`assessment.interests.${code}.description`)}
            />
          ))}
        </RowGroup>
      ) : (
        <Notice tone="info" message={t('assessment.results.equalMessage')} />
      )}
      {tiedCodes.length > 0 && (
        <Notice
          tone="info"
          icon="scale-balance"
          message={t('assessment.results.tie', {interests: formatInterests(tiedCodes, t)})}
        />
      )}
    </>
  );
}
