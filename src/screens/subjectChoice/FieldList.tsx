import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Course, StudyField} from '../../api/types';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import type {ChosenSubjects} from '../../domain/chosenSubjects';
import type {FieldAvailability} from '../../domain/subjectChoice';
import {useTheme} from '../../theme';
import {FIELD_APPEARANCE} from '../../theme/appearance';
import {CourseFractionRow} from './CourseFractionRow';
import {FieldCourses} from './FieldCourses';
import {formatSubjectNeed} from './subjectChoiceText';

const MAJORITY_FRACTION = 0.5;

interface FieldListProps {
  courses: Course[];
  choice: ChosenSubjects;
  fields: FieldAvailability[];
}

function getOpenFraction({openCount, totalCount}: FieldAvailability): number {
  return openCount / totalCount;
}

export function FieldList({courses, choice, fields}: FieldListProps): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const [expandedField, setExpandedField] = useState<StudyField | null>(null);
  const sortedFields = [...fields].sort(
    (left, right) => getOpenFraction(right) - getOpenFraction(left),
  );

  function formatDetail({
    openCount,
    totalCount,
    missingSubjects: [mainNeed],
  }: FieldAvailability): string {
    if (openCount > 0 || !mainNeed || mainNeed.courseCount / totalCount <= MAJORITY_FRACTION) {
      return t('subjectChoice.results.fraction', {part: openCount, count: totalCount});
    }
    const key = mainNeed.courseCount === totalCount ? 'needs' : 'mostNeed';
    return t(`subjectChoice.results.${key}`, {subject: formatSubjectNeed(mainNeed, t)});
  }

  return (
    <>
      <SectionHeader title={t('subjectChoice.results.fields')} />
      <AppText tone="neutral">{t('subjectChoice.results.marksCount')}</AppText>
      <RowGroup>
        {sortedFields.map(availability => {
          const {field} = availability;
          const fraction = getOpenFraction(availability);
          const isExpanded = field === expandedField;
          return (
            <View key={field}>
              <CourseFractionRow
                aria-expanded={isExpanded}
                leading={<IconTile {...FIELD_APPEARANCE[field]} size={40} />}
                title={t(`catalogue.fields.${field}`)}
                detail={formatDetail(availability)}
                fraction={fraction}
                barColor={fraction >= MAJORITY_FRACTION ? tones.success.foreground : colors.accent}
                trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
                onPress={() => setExpandedField(isExpanded ? null : field)}
              />
              {isExpanded && (
                <FieldCourses courses={courses} choice={choice} availability={availability} />
              )}
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
