import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Course} from '../../api/types';
import {EligibilityBadge} from '../../components/EligibilityBadge';
import {IconLabel, type IconLabelProps} from '../../components/IconLabel';
import {Monogram} from '../../components/Monogram';
import {SummaryCard} from '../../components/SummaryCard';
import {useCatalogue} from '../../context/CatalogueContext';
import {useToday} from '../../context/TodayContext';
import {getCourseWindow, mayCloseEarlier} from '../../domain/applicationWindow';
import {findRecord} from '../../domain/catalogue';
import {useEligibility} from '../../hooks/useEligibility';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {formatScore} from '../../i18n/admissionText';
import {formatClosingDate} from '../../i18n/catalogueText';
import {joinDetails} from '../../i18n/format';
import {layout, spacing} from '../../theme';
import {SaveButton} from '../SaveButton';

interface CourseCardProps {
  course: Course;
  children?: ReactNode;
}

export const CourseCard = memo(({course, children}: CourseCardProps): ReactNode => {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const openRecord = useOpenRecord();
  const catalogue = useCatalogue();
  const eligibility = useEligibility()?.get(course.id);
  const institution = catalogue && findRecord(catalogue, 'institution', course.institutionId);
  if (!institution) {
    return null;
  }
  const window = getCourseWindow(course, institution);
  const minimumScore = eligibility?.minimumScore ?? course.minAps;
  const facts = [
    minimumScore !== null && {
      icon: 'speedometer',
      label: formatScore(course.scoringMethod, minimumScore, t),
    },
    course.durationYears !== null && {
      icon: 'clock-outline',
      label: t('catalogue.years', {count: course.durationYears}),
    },
    window.closesOn !== null && {
      icon: 'calendar-blank-outline',
      label: formatClosingDate(window, sastDate, t),
    },
    window.closesOn !== null &&
      mayCloseEarlier(course) && {
        icon: 'calendar-alert',
        tone: 'warning',
        label: t('catalogue.window.mayCloseEarlier'),
      },
    course.conditions.includes('phasing_out') && {
      icon: 'alert-outline',
      tone: 'warning',
      label: t('catalogue.phasingOut'),
    },
  ] satisfies (IconLabelProps | false)[];

  return (
    <SummaryCard
      leading={<Monogram institution={institution} />}
      title={course.name}
      subtitle={joinDetails(institution.name, t(`catalogue.qualifications.${course.qualType}`))}
      accessory={<SaveButton kind="course" refId={course.id} title={course.name} />}
      onPress={() => openRecord({kind: 'course', id: course.id})}>
      {facts.some(Boolean) && (
        <View style={[layout.wrapRow, styles.facts]}>
          {facts.map(fact => fact && <IconLabel key={fact.icon} {...fact} />)}
        </View>
      )}
      {eligibility && (
        <EligibilityBadge eligibility={eligibility} needsConfirmation={course.needsConfirmation} />
      )}
      {children}
    </SummaryCard>
  );
});

const styles = StyleSheet.create({
  facts: {columnGap: spacing.md, rowGap: spacing.xs},
});
