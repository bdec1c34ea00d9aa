import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {ChosenSubjects} from '../../domain/chosenSubjects';
import {isUndergraduateCourse} from '../../domain/eligibility';
import type {FieldAvailability} from '../../domain/subjectChoice';
import {joinDetails} from '../../i18n/format';
import {layout, radius, spacing, useTheme} from '../../theme';
import type {Appearance} from '../../theme/appearance';
import {groupClosedCourses} from './subjectChoiceText';
import {useOpenCourseList} from './useOpenCourseList';

const OPEN_APPEARANCE: Appearance = {icon: 'check-circle', tone: 'success'};
const CLOSED_APPEARANCE: Appearance = {icon: 'lock-outline', tone: 'warning'};

interface FieldCoursesProps {
  courses: Course[];
  choice: ChosenSubjects;
  availability: FieldAvailability;
}

/** Links to one field's open courses, and to its closed courses by missing subject. */
export function FieldCourses({
  courses,
  choice,
  availability: {field, closedCourses},
}: FieldCoursesProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openCourseList = useOpenCourseList();
  const closedSet = new Set(closedCourses);
  const openCourses = courses.filter(
    course => course.field === field && isUndergraduateCourse(course) && !closedSet.has(course),
  );
  const needGroups = groupClosedCourses(closedCourses, choice, t);

  function renderLink(label: string, linkedCourses: Course[], {icon, tone}: Appearance): ReactNode {
    return (
      <Touchable
        key={label}
        onPress={() =>
          openCourseList(joinDetails(t(`catalogue.fields.${field}`), label), linkedCourses)
        }
        style={[layout.spreadRow, styles.row]}>
        <Icon name={icon} tone={tone} size={18} />
        <AppText style={layout.fill}>{label}</AppText>
        <AppText variant="captionStrong" tone="primary">
          {t('catalogue.courseCount', {count: linkedCourses.length})}
        </AppText>
        <Icon name="chevron-right" size={18} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.panel, {backgroundColor: colors.background}]}>
      {openCourses.length > 0 &&
        renderLink(t('subjectChoice.results.open'), openCourses, OPEN_APPEARANCE)}
      {needGroups.map(group =>
        renderLink(
          t('subjectChoice.results.needs', {subject: group.subjectLabel}),
          group.courses,
          CLOSED_APPEARANCE,
        ),
      )}
      {needGroups.length > 1 && (
        <AppText variant="caption" tone="neutral" style={styles.row}>
          {t('subjectChoice.results.overlap')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  row: {paddingVertical: spacing.xs},
});
