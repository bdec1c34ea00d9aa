import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Course, ScoringMethod} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {MarksPrompt} from '../../containers/MarksPrompt';
import {calculateAdmissionScore} from '../../domain/admissionScore';
import {isCourseQualified} from '../../domain/qualifiedCourses';
import {useEligibility} from '../../hooks/useEligibility';
import {formatScore} from '../../i18n/admissionText';
import {selectEligibilityMarks} from '../../store/apsResults';
import {useAppSelector} from '../../store/hooks';
import {layout, useTheme} from '../../theme';

interface InstitutionScoreCardProps {
  institutionName: string;
  scoringMethod: ScoringMethod;
  courses: Course[];
}

/** The user's score on the institution's main scale. It opens the courses that they qualify for. */
export function InstitutionScoreCard({
  institutionName,
  scoringMethod,
  courses,
}: InstitutionScoreCardProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const marks = useAppSelector(selectEligibilityMarks);
  const eligibilityByCourseId = useEligibility();
  if (marks === null) {
    return <MarksPrompt />;
  }
  const score = calculateAdmissionScore(scoringMethod, marks);
  if (score === null) {
    return null;
  }
  const courseIds = courses
    .filter(course => isCourseQualified(course, eligibilityByCourseId))
    .map(course => course.id);
  const hasOtherScales = courses.some(
    course => course.minAps !== null && course.scoringMethod !== scoringMethod,
  );
  const openCourses = (): void =>
    navigation.navigate('CourseList', {title: institutionName, courseIds});

  return (
    <Card variant="hero" onPress={courseIds.length > 0 ? openCourses : undefined}>
      <View style={layout.tightStack}>
        <AppText color={colors.onHeroMuted}>{t('courses.institution.score')}</AppText>
        <AppText variant="headline" color={colors.onHero}>
          {formatScore(scoringMethod, score, t)}
        </AppText>
        {hasOtherScales && (
          <AppText variant="caption" color={colors.onHeroMuted}>
            {t('courses.institution.scoreNote')}
          </AppText>
        )}
      </View>
      {courseIds.length > 0 && (
        <View style={layout.spreadRow}>
          <Pill
            tone="success"
            icon="check-circle"
            label={t('aps.results.qualifiedCount', {count: courseIds.length})}
          />
          <Icon name="chevron-right" color={colors.onHero} />
        </View>
      )}
    </Card>
  );
}
