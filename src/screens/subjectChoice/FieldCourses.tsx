import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {FieldAvailability} from '../../domain/subjectChoice';
import {joinDetails} from '../../i18n/format';
import {layout, radius, spacing, useTheme} from '../../theme';
import type {Appearance} from '../../theme/appearance';
import {groupNeedsByLabel} from './subjectChoiceText';
import {useOpenCourseList} from './useOpenCourseList';

const OPEN_APPEARANCE: Appearance = {icon: 'check-circle', tone: 'success'};
const CLOSED_APPEARANCE: Appearance = {icon: 'lock-outline', tone: 'warning'};

/** Links to one field's open courses, and to its closed courses by missing subject. */
export function FieldCourses({availability}: {availability: FieldAvailability}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openCourseList = useOpenCourseList();
  const {field, openCourses, missingSubjects} = availability;
  const needGroups = groupNeedsByLabel(missingSubjects, t);

  function renderLink(label: string, courses: Course[], {icon, tone}: Appearance): ReactNode {
    return (
      <Touchable
        key={label}
        onPress={() => openCourseList(joinDetails(t(`catalogue.fields.${field}`), label), courses)}
        style={[layout.spreadRow, styles.row]}>
        <Icon name={icon} tone={tone} size={18} />
        <View style={layout.fill}>
          <AppText>{label}</AppText>
          <AppText variant="captionStrong" tone="primary">
            {t('catalogue.courseCount', {count: courses.length})}
          </AppText>
        </View>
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
  row: {paddingVertical: spacing.sm},
});
