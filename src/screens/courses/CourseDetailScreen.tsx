import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Course} from '../../api/types';
import {ApplicationWindowCard} from '../../components/ApplicationWindowCard';
import {AppText} from '../../components/AppText';
import {DetailHeader} from '../../components/DetailHeader';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Monogram} from '../../components/Monogram';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {SourceNote} from '../../components/SourceNote';
import {RecordGate} from '../../containers/RecordGate';
import {SaveButton} from '../../containers/SaveButton';
import {Screen} from '../../containers/Screen';
import {TrackButton} from '../../containers/TrackButton';
import {useToday} from '../../context/TodayContext';
import {getCourseWindow, mayCloseEarlier} from '../../domain/applicationWindow';
import {getCourseInstitution, type Catalogue} from '../../domain/catalogue';
import {inheritsApplicationDetails} from '../../domain/courseLinks';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {useShareText} from '../../hooks/useShareText';
import {formatLocation} from '../../i18n/catalogueText';
import {formatCourseShareText} from '../../i18n/courseShareText';
import type {RootScreenProps} from '../../navigation/types';
import {layout, spacing} from '../../theme';
import {ApplicationDetails, OfficialLinks} from './ApplicationDetails';
import {CompareButton} from './CompareButton';
import {ConditionsCard} from './ConditionsCard';
import {CourseFacts} from './CourseFacts';
import {RelatedBursaries, RelatedCareers} from './RelatedRecords';
import {RequirementsCard} from './RequirementsCard';
import {ValueRow} from './ValueRow';

function CourseDetail({course, catalogue}: {course: Course; catalogue: Catalogue}): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const openRecord = useOpenRecord();
  const shareText = useShareText();
  const institution = getCourseInstitution(catalogue, course);
  const window = getCourseWindow(course, institution);

  return (
    <Screen
      title={t('courses.title')}
      headerActions={
        <>
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareText(formatCourseShareText(catalogue, [course], sastDate, t))}
          />
          <SaveButton kind="course" refId={course.id} title={course.name} />
        </>
      }
      footer={
        <View style={[layout.wrapRow, styles.actions]}>
          <CompareButton course={course} style={styles.secondaryAction} />
          <TrackButton kind="course" refId={course.id} style={styles.mainAction} />
        </View>
      }>
      <ScrollBody>
        <DetailHeader>
          <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
            {course.name}
          </AppText>
          <ListRow
            leading={<Monogram institution={institution} />}
            title={institution.name}
            subtitle={formatLocation(institution, t)}
            onPress={() => openRecord({kind: 'institution', id: institution.id})}
          />
        </DetailHeader>
        <CourseFacts course={course} />
        <RequirementsCard course={course} />
        <ConditionsCard course={course} />
        <ApplicationWindowCard window={window} today={sastDate}>
          {window.closesOn !== null && mayCloseEarlier(course) && (
            <Notice
              tone="warning"
              icon="calendar-alert"
              title={t('catalogue.window.mayCloseEarlier')}
              message={t('courses.application.mayCloseEarlier')}
            />
          )}
          {course.qualificationCode !== null && (
            <ValueRow label={t('courses.facts.code')} value={course.qualificationCode} />
          )}
          {inheritsApplicationDetails(course, institution) ? (
            <ApplicationDetails institution={institution} />
          ) : (
            <OfficialLinks website={institution.website} applicationUrl={null} />
          )}
        </ApplicationWindowCard>
        <SourceNote record={course} />
        <RelatedCareers course={course} catalogue={catalogue} />
        <RelatedBursaries course={course} catalogue={catalogue} />
      </ScrollBody>
    </Screen>
  );
}

export function CourseDetailScreen({route}: RootScreenProps<'CourseDetail'>): ReactNode {
  const {t} = useTranslation();
  return (
    <RecordGate kind="course" id={route.params.id} title={t('courses.title')}>
      {(course, catalogue) => <CourseDetail course={course} catalogue={catalogue} />}
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  actions: {alignItems: 'stretch'},
  secondaryAction: {flexGrow: 1, paddingHorizontal: spacing.sm},
  mainAction: {flexGrow: 3, flexBasis: '45%', paddingHorizontal: spacing.sm},
});
