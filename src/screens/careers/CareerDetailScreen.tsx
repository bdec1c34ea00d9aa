import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Career, Demand} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DetailHeader} from '../../components/DetailHeader';
import {IconButton} from '../../components/IconButton';
import {IconList} from '../../components/IconList';
import {Pill} from '../../components/Pill';
import {RecordHeading} from '../../components/RecordHeading';
import {ScrollBody} from '../../components/ScrollBody';
import {SourceNote} from '../../components/SourceNote';
import {TitledCard} from '../../components/TitledCard';
import {RecordGate} from '../../containers/RecordGate';
import {SaveButton} from '../../containers/SaveButton';
import {Screen} from '../../containers/Screen';
import type {Catalogue} from '../../domain/catalogue';
import {splitLines} from '../../domain/lines';
import {useCareerMatches} from '../../hooks/useCareerMatches';
import {useShareText} from '../../hooks/useShareText';
import {formatDemand} from '../../i18n/catalogueText';
import type {RootNavigation, RootScreenProps} from '../../navigation/types';
import {layout} from '../../theme';
import {FIELD_APPEARANCE, type Appearance} from '../../theme/appearance';
import {CareerCourses} from './CareerCourses';
import {CareerFunding} from './CareerFunding';
import {CareerRouteCard} from './CareerRouteCard';
import {formatCareerMessage} from './careerText';
import {SalaryCard} from './SalaryCard';

const DEMAND_APPEARANCE: Record<Demand, Appearance> = {
  high: {icon: 'trending-up', tone: 'success'},
  medium: {icon: 'trending-neutral', tone: 'warning'},
  low: {icon: 'trending-down', tone: 'rose'},
};

function CareerDetail({career, catalogue}: {career: Career; catalogue: Catalogue}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const shareText = useShareText();
  const isMatch = useCareerMatches().some(match => match.career.id === career.id);
  return (
    <Screen
      title={t('careers.title')}
      headerActions={
        <>
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareText(formatCareerMessage(career, t))}
          />
          <SaveButton kind="career" refId={career.id} title={career.title} />
        </>
      }
      footer={
        <Button
          icon="message-text-outline"
          label={t('careers.askAdvisor')}
          onPress={() =>
            navigation.popTo('Tabs', {screen: 'Advisor', params: {careerId: career.id}})
          }
        />
      }>
      <ScrollBody>
        <DetailHeader>
          <RecordHeading {...FIELD_APPEARANCE[career.field]} title={career.title}>
            <View style={layout.wrapRow}>
              <Pill {...DEMAND_APPEARANCE[career.demand]} label={formatDemand(career, t)} />
              {isMatch && <Pill tone="violet" icon="star-four-points" label={t('careers.match')} />}
            </View>
          </RecordHeading>
        </DetailHeader>
        <AppText variant="bodyLarge">{career.summary}</AppText>
        <SalaryCard career={career} />
        <TitledCard title={t('careers.tasks')}>
          <IconList icon="circle-medium" items={splitLines(career.tasks)} />
        </TitledCard>
        <CareerRouteCard career={career} />
        <CareerCourses career={career} catalogue={catalogue} />
        <CareerFunding field={career.field} bursaries={catalogue.bursaries} />
        <SourceNote record={career} />
      </ScrollBody>
    </Screen>
  );
}

export function CareerDetailScreen({route}: RootScreenProps<'CareerDetail'>): ReactNode {
  const {t} = useTranslation();
  return (
    <RecordGate kind="career" id={route.params.id} title={t('careers.title')}>
      {(career, catalogue) => <CareerDetail career={career} catalogue={catalogue} />}
    </RecordGate>
  );
}
