import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Institution} from '../../api/types';
import {ApplicationWindowCard} from '../../components/ApplicationWindowCard';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DetailHeader} from '../../components/DetailHeader';
import {Monogram} from '../../components/Monogram';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {SourceNote} from '../../components/SourceNote';
import {AttachmentRow} from '../../containers/AttachmentRow';
import {HtmlContent} from '../../containers/HtmlContent';
import {RecordGate} from '../../containers/RecordGate';
import {SaveButton} from '../../containers/SaveButton';
import {Screen} from '../../containers/Screen';
import {useToday} from '../../context/TodayContext';
import type {Catalogue} from '../../domain/catalogue';
import {filterCourses} from '../../domain/catalogueFilters';
import {formatLocation} from '../../i18n/catalogueText';
import {joinDetails} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {layout} from '../../theme';
import {ApplicationDetails} from './ApplicationDetails';
import {InstitutionCourses} from './InstitutionCourses';
import {InstitutionScoreCard} from './InstitutionScoreCard';
import {ValueRow} from './ValueRow';

function InstitutionDetail({
  institution,
  catalogue,
}: {
  institution: Institution;
  catalogue: Catalogue;
}): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const {id, name, type, scoringMethod, registrationNumber, attachment, guide} = institution;
  const courses = filterCourses(catalogue, catalogue.courses, {institutionId: id});

  return (
    <Screen
      title={t('courses.institution.title')}
      headerActions={<SaveButton kind="institution" refId={id} title={name} />}>
      <ScrollBody>
        <DetailHeader>
          <View style={layout.row}>
            <Monogram institution={institution} size={56} />
            <View style={[layout.fill, layout.tightStack]}>
              <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
                {name}
              </AppText>
              <AppText tone="neutral">
                {joinDetails(
                  t(`catalogue.institutionTypes.${type}`),
                  formatLocation(institution, t),
                )}
              </AppText>
            </View>
          </View>
        </DetailHeader>
        {scoringMethod !== null && (
          <InstitutionScoreCard
            institutionName={name}
            scoringMethod={scoringMethod}
            courses={courses}
          />
        )}
        <ApplicationWindowCard window={institution} today={sastDate}>
          {registrationNumber !== null && (
            <ValueRow
              label={t('courses.institution.registrationNumber')}
              value={registrationNumber}
            />
          )}
          <ApplicationDetails institution={institution} />
        </ApplicationWindowCard>
        {attachment !== null && (
          <RowGroup>
            <AttachmentRow attachment={attachment} />
          </RowGroup>
        )}
        {courses.length > 0 && <InstitutionCourses institution={institution} courses={courses} />}
        <SectionHeader title={t('courses.institution.guide')} />
        <Card>
          <HtmlContent html={guide} />
          {courses.length === 0 && (
            <AppText tone="neutral">{t('courses.institution.noCourses')}</AppText>
          )}
        </Card>
        <SourceNote record={institution} />
      </ScrollBody>
    </Screen>
  );
}

export function InstitutionDetailScreen({route}: RootScreenProps<'InstitutionDetail'>): ReactNode {
  const {t} = useTranslation();
  return (
    <RecordGate kind="institution" id={route.params.id} title={t('courses.institution.title')}>
      {(institution, catalogue) => (
        <InstitutionDetail institution={institution} catalogue={catalogue} />
      )}
    </RecordGate>
  );
}
