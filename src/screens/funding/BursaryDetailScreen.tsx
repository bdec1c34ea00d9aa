import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Bursary} from '../../api/types';
import {ApplicationWindowCard} from '../../components/ApplicationWindowCard';
import {AppText} from '../../components/AppText';
import {DetailHeader} from '../../components/DetailHeader';
import {IconButton} from '../../components/IconButton';
import {IconList} from '../../components/IconList';
import {LabelledValue} from '../../components/LabelledValue';
import {RecordHeading} from '../../components/RecordHeading';
import {ScrollBody} from '../../components/ScrollBody';
import {SourceNote} from '../../components/SourceNote';
import {TitledCard} from '../../components/TitledCard';
import {RecordGate} from '../../containers/RecordGate';
import {SaveButton} from '../../containers/SaveButton';
import {Screen} from '../../containers/Screen';
import {TrackButton} from '../../containers/TrackButton';
import {useToday} from '../../context/TodayContext';
import {useShareText} from '../../hooks/useShareText';
import type {RootScreenProps} from '../../navigation/types';
import {BursaryGuide} from './BursaryGuide';
import {BursaryLinks} from './BursaryLinks';
import {formatBursaryMessage, listConditions, listCoverageFacts} from './bursaryText';

function BursaryDetail({bursary}: {bursary: Bursary}): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const shareText = useShareText();
  const conditions = listConditions(bursary, t);
  return (
    <Screen
      title={t('funding.detail.title')}
      headerActions={
        <>
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareText(formatBursaryMessage(bursary, sastDate, t))}
          />
          <SaveButton kind="bursary" refId={bursary.id} title={bursary.title} />
        </>
      }
      footer={<TrackButton kind="bursary" refId={bursary.id} />}>
      <ScrollBody>
        <DetailHeader>
          <RecordHeading icon="hand-coin" tone="warning" title={bursary.title}>
            <AppText tone="neutral">{bursary.funder}</AppText>
          </RecordHeading>
        </DetailHeader>
        <ApplicationWindowCard window={bursary} today={sastDate} />
        <BursaryLinks bursary={bursary} />
        <TitledCard title={t('funding.detail.coverage')}>
          {listCoverageFacts(bursary, t).map(fact => (
            <LabelledValue key={fact.icon} {...fact} />
          ))}
        </TitledCard>
        {conditions.length > 0 && (
          <TitledCard title={t('funding.detail.eligibility')}>
            <IconList icon="circle-medium" items={conditions} />
          </TitledCard>
        )}
        {bursary.documents.length > 0 && (
          <TitledCard title={t('funding.detail.documents')}>
            <IconList icon="file-document-outline" items={bursary.documents} />
          </TitledCard>
        )}
        <BursaryGuide bursary={bursary} />
        <SourceNote record={bursary} />
      </ScrollBody>
    </Screen>
  );
}

export function BursaryDetailScreen({route}: RootScreenProps<'BursaryDetail'>): ReactNode {
  const {t} = useTranslation();
  return (
    <RecordGate kind="bursary" id={route.params.id} title={t('funding.detail.title')}>
      {bursary => <BursaryDetail bursary={bursary} />}
    </RecordGate>
  );
}
