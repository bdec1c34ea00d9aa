import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AssessmentRun, InterestCode} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {TextLink} from '../../components/TextLink';
import {CatalogueUnavailable} from '../../containers/CatalogueUnavailable';
import {Screen} from '../../containers/Screen';
import {useCatalogue} from '../../context/CatalogueContext';
import {calculateInterestScores, selectTopInterests} from '../../domain/assessment';
import type {CareerMatch} from '../../domain/careerRanking';
import {useCareerMatches} from '../../hooks/useCareerMatches';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useShareText} from '../../hooks/useShareText';
import {formatBulletList, joinParagraphs} from '../../i18n/shareMessage';
import type {RootNavigation} from '../../navigation/types';
import {CareerMatchCard} from './CareerMatchCard';
import {formatInterests} from './interests';
import {InterestSummary} from './InterestSummary';
import {ResumeCard} from './ResumeCard';

const ONET_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

interface AssessmentResultsProps {
  completedRun: AssessmentRun;
  /** A retake in progress. */
  incompleteRun: AssessmentRun | null;
}

function formatResultsMessage(
  topCodes: InterestCode[],
  matches: CareerMatch[],
  t: TFunction,
): string {
  const careerTitles = matches.map(({career}) => career.title);
  return joinParagraphs(
    [t('assessment.share.interests', {interests: formatInterests(topCodes, t)})],
    formatBulletList(t('assessment.share.careers'), careerTitles),
  );
}

export function AssessmentResults({
  completedRun,
  incompleteRun,
}: AssessmentResultsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const shareText = useShareText();
  const openLink = useOpenLink();
  const hasCatalogue = useCatalogue() !== null;
  const matches = useCareerMatches();
  const scores = calculateInterestScores(completedRun.answers);
  const topCodes = selectTopInterests(scores);
  const hasTopCodes = topCodes.length > 0;
  const retakeAction = incompleteRun
    ? undefined
    : {
        label: t('assessment.results.retake'),
        onPress: () => navigation.navigate('AssessmentQuestions'),
      };

  return (
    <Screen
      title={t('assessment.results.title')}
      headerActions={
        hasTopCodes && (
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareText(formatResultsMessage(topCodes, matches, t))}
          />
        )
      }
      footer={!hasTopCodes && retakeAction && <Button {...retakeAction} />}>
      {/* A new key scrolls to the top when a retake starts or ends. */}
      <ScrollBody key={`${completedRun.id}:${incompleteRun?.id}`}>
        {incompleteRun && (
          <ResumeCard run={incompleteRun} message={t('assessment.resume.retakeMessage')} />
        )}
        <InterestSummary scores={scores} />
        {hasTopCodes && (
          <>
            <SectionHeader
              title={
                hasCatalogue
                  ? t('assessment.results.matches', {count: matches.length})
                  : t('catalogue.kinds.career')
              }
              action={retakeAction}
            />
            {!hasCatalogue && <CatalogueUnavailable />}
            {matches.map(match => (
              <CareerMatchCard key={match.career.id} match={match} />
            ))}
          </>
        )}
        <Button
          variant="outlined"
          label={t('assessment.results.browse')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Explore', params: {kind: 'career'}})}
        />
        <AppText tone="neutral">{t('assessment.results.limits')}</AppText>
        {matches.length > 0 && (
          <View>
            <AppText variant="caption" tone="neutral">
              {t('assessment.results.credit')}
            </AppText>
            <TextLink
              icon="open-in-new"
              label={t('assessment.results.licence')}
              onPress={() => openLink(ONET_LICENCE_URL)}
            />
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}
