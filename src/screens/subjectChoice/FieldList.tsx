import type {TFunction} from 'i18next';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {StudyField} from '../../api/types';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {getOpenFraction, type FieldAvailability} from '../../domain/subjectChoice';
import {useTheme} from '../../theme';
import {FIELD_APPEARANCE} from '../../theme/appearance';
import {CourseFractionRow} from './CourseFractionRow';
import {FieldCourses} from './FieldCourses';
import {formatSubjectNeed} from './subjectChoiceText';

const MAJORITY_FRACTION = 0.5;

/** The open count or, if it is zero, the subject that most of the field's courses need. */
function formatAvailability(availability: FieldAvailability, t: TFunction): string {
  const {openCourses, totalCount, missingSubjects} = availability;
  const majorityNeed = missingSubjects.find(
    need => need.courses.length / totalCount > MAJORITY_FRACTION,
  );
  if (openCourses.length > 0 || !majorityNeed) {
    return t('subjectChoice.results.fraction', {part: openCourses.length, count: totalCount});
  }
  const key = majorityNeed.courses.length === totalCount ? 'needs' : 'mostNeed';
  return t(`subjectChoice.results.${key}`, {subject: formatSubjectNeed(majorityNeed, t)});
}

export function FieldList({fields}: {fields: FieldAvailability[]}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const [expandedField, setExpandedField] = useState<StudyField | null>(null);
  const sortedFields = [...fields].sort(
    (left, right) => getOpenFraction(right) - getOpenFraction(left),
  );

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
                detail={formatAvailability(availability, t)}
                fraction={fraction}
                barColor={fraction >= MAJORITY_FRACTION ? tones.success.foreground : colors.accent}
                trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
                onPress={() => setExpandedField(isExpanded ? null : field)}
              />
              {isExpanded && <FieldCourses availability={availability} />}
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
