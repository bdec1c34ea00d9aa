import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {
  COURSE_GROUP_NAMES,
  type CourseGroupName,
  type CourseGroups,
} from '../../domain/courseGroups';
import {useScaledWindowWidth} from '../../hooks/useScaledWindowWidth';
import {layout, spacing, useTheme, type Tone} from '../../theme';

// Below this window width, at a font scale of 1, four labels do not fit on one line.
const MIN_FOUR_COLUMN_WIDTH = 360;

const GROUP_TONES: Record<CourseGroupName, Tone> = {
  qualified: 'success',
  checkInstitution: 'info',
  nearMisses: 'warning',
  noApsRoutes: 'violet',
};

interface GroupSelectorProps {
  groups: CourseGroups;
  value: CourseGroupName;
  onChange: (name: CourseGroupName) => void;
}

export function GroupSelector({groups, value, onChange}: GroupSelectorProps): ReactNode {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const flexBasis = useScaledWindowWidth() < MIN_FOUR_COLUMN_WIDTH ? '40%' : '20%';
  return (
    <View
      role="radiogroup"
      aria-label={t('catalogue.kinds.course')}
      style={[layout.grid, styles.grid]}>
      {COURSE_GROUP_NAMES.map(name => {
        const tone = GROUP_TONES[name];
        const label = t(`aps.groups.${name}.label`);
        const count = groups[name].length;
        return (
          <Card
            key={name}
            role="radio"
            aria-label={`${label}: ${t('catalogue.courseCount', {count})}`}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[
              styles.tile,
              {flexBasis},
              name === value && {
                backgroundColor: tones[tone].container,
                borderColor: tones[tone].foreground,
              },
            ]}>
            <AppText variant="title" tone={tone} isCentered>
              {count}
            </AppText>
            <AppText variant={name === value ? 'captionStrong' : 'caption'} isCentered>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: spacing.sm},
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
  },
});
