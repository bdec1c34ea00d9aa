import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {CatalogueUnavailable} from '../../containers/CatalogueUnavailable';
import {MarksPrompt} from '../../containers/MarksPrompt';
import {Screen} from '../../containers/Screen';
import {useCatalogue} from '../../context/CatalogueContext';
import {useShowToast} from '../../context/ToastContext';
import {useToday} from '../../context/TodayContext';
import {getCourseInstitution, type Catalogue} from '../../domain/catalogue';
import {MAX_COMPARED_COURSE_COUNT, useComparedCourses} from '../../hooks/useComparedCourses';
import {useShareText} from '../../hooks/useShareText';
import {formatCourseShareText} from '../../i18n/courseShareText';
import type {RootNavigation} from '../../navigation/types';
import {selectEligibilityMarks} from '../../store/apsResults';
import {useAppSelector} from '../../store/hooks';
import {buildComparisonRows} from './comparisonRows';
import {ComparisonTable} from './ComparisonTable';

function Comparison({catalogue}: {catalogue: Catalogue}): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const navigation = useNavigation<RootNavigation>();
  const showToast = useShowToast();
  const marks = useAppSelector(selectEligibilityMarks);
  const [courses, setCourses] = useComparedCourses();
  const openExplore = (): void =>
    navigation.popTo('Tabs', {screen: 'Explore', params: {kind: 'course'}});

  function removeCourse(course: Course): void {
    setCourses(courses.filter(other => other !== course));
    showToast(t('compare.removed'), {label: t('common.undo'), onPress: () => setCourses(courses)});
  }

  if (courses.length === 0) {
    return (
      <EmptyState
        title={t('compare.empty.title')}
        message={t('compare.empty.message', {maximum: MAX_COMPARED_COURSE_COUNT})}
        action={{label: t('compare.empty.action'), onPress: openExplore}}
      />
    );
  }
  const columns = courses.map(course => ({
    course,
    institution: getCourseInstitution(catalogue, course),
  }));
  const scoringMethods = new Set(
    courses.filter(course => course.minAps !== null).map(course => course.scoringMethod),
  );
  return (
    <>
      {marks === null && scoringMethods.size > 0 && <MarksPrompt />}
      <ComparisonTable
        columns={columns}
        rows={buildComparisonRows(columns, marks, sastDate, t)}
        onRemove={removeCourse}
      />
      {courses.length < MAX_COMPARED_COURSE_COUNT && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('compare.addCourse')}
          onPress={openExplore}
        />
      )}
      {scoringMethods.size > 1 && <Notice tone="info" message={t('compare.scalesDiffer')} />}
      <AppText variant="caption" tone="neutral" isCentered>
        {t('courses.requirements.noGuarantee')}
      </AppText>
    </>
  );
}

export function CompareScreen(): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const shareText = useShareText();
  const catalogue = useCatalogue();
  const [courses] = useComparedCourses();
  return (
    <Screen
      title={t('compare.title')}
      headerActions={
        catalogue &&
        courses.length > 0 && (
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareText(formatCourseShareText(catalogue, courses, sastDate, t))}
          />
        )
      }>
      <ScrollBody>
        {catalogue ? <Comparison catalogue={catalogue} /> : <CatalogueUnavailable />}
      </ScrollBody>
    </Screen>
  );
}
