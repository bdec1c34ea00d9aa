import type {TFunction} from 'i18next';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ConfirmationLabel, EligibilityBadge} from '../../components/EligibilityBadge';
import {MarkIncreasesNotice} from '../../components/MarkIncreasesNotice';
import {Notice} from '../../components/Notice';
import {MarksPrompt} from '../../containers/MarksPrompt';
import {isKnownScoringMethod} from '../../domain/admissionScore';
import {mergeAnyTwoRule} from '../../domain/anyTwoRule';
import {listRequirements, type Eligibility} from '../../domain/eligibility';
import {findMinimumMarkIncreases} from '../../domain/markIncreases';
import {useEligibility} from '../../hooks/useEligibility';
import {formatUnmetRequirement} from '../../i18n/admissionText';
import {formatScoreVariants} from '../../i18n/requirementText';
import {selectEligibilityMarks} from '../../store/apsResults';
import {useAppSelector} from '../../store/hooks';
import {useTheme, type Theme} from '../../theme';
import {RequirementRow} from './RequirementRow';

function getEdgeColor({status, unmetRequirements}: Eligibility, {colors, tones}: Theme): string {
  if (unmetRequirements.length === 0) {
    return tones[status === 'qualified' ? 'success' : 'info'].foreground;
  }
  return unmetRequirements.every(({kind}) => kind === 'score')
    ? colors.accent
    : tones.danger.foreground;
}

/** Returns the badge as one heading, or null when it has several parts. */
function formatBadgeHeading({status, unmetRequirements}: Eligibility, t: TFunction): string | null {
  const [firstUnmet, ...otherUnmet] = mergeAnyTwoRule(unmetRequirements);
  if (firstUnmet === undefined) {
    return t(
      status === 'qualified' ? 'admission.badge.qualified' : 'admission.badge.checkInstitution',
    );
  }
  return status === 'notQualified' && otherUnmet.length === 0
    ? formatUnmetRequirement(firstUnmet, t)
    : null;
}

function formatCheckReason(course: Course, {score}: Eligibility, t: TFunction): string {
  if (!isKnownScoringMethod(course.scoringMethod)) {
    return t('courses.checkReasons.unknownMethod');
  }
  if (score === null) {
    return t('courses.checkReasons.unknownScore');
  }
  return t(
    course.minAps === null ? 'courses.checkReasons.noMinimum' : 'courses.checkReasons.otherRules',
  );
}

export function RequirementsCard({course}: {course: Course}): ReactNode {
  const {t} = useTranslation();
  const theme = useTheme();
  const marks = useAppSelector(selectEligibilityMarks);
  const eligibility = useEligibility()?.get(course.id);
  const requirements = mergeAnyTwoRule(listRequirements(course, marks));
  const dependsOnMarks = requirements.length > 0;
  const increases = useMemo(
    () => (marks && findMinimumMarkIncreases(course, marks)) ?? [],
    [course, marks],
  );
  const heading = eligibility
    ? formatBadgeHeading(eligibility, t)
    : t('courses.requirements.title');

  return (
    <Card edgeColor={eligibility && getEdgeColor(eligibility, theme)}>
      <AppText role="heading" variant="title">
        {heading ?? t('courses.requirements.missing')}
      </AppText>
      {eligibility && heading === null && <EligibilityBadge eligibility={eligibility} />}
      {course.needsConfirmation && <ConfirmationLabel />}
      {dependsOnMarks && eligibility?.status === 'checkInstitution' && (
        <Notice tone="info" message={formatCheckReason(course, eligibility, t)} />
      )}
      {dependsOnMarks && !eligibility && course.minAps === null && (
        <Notice tone="info" message={t('courses.checkReasons.noMinimum')} />
      )}
      {requirements.map((requirement, index) => (
        <RequirementRow
          key={index}
          requirement={requirement}
          // With marks, the row's minimum is already the variant that applies.
          notes={requirement.kind === 'score' && !marks ? formatScoreVariants(course, t) : []}
        />
      ))}
      {course.entryRequirements !== null && <AppText>{course.entryRequirements}</AppText>}
      {increases.length > 0 && (
        <MarkIncreasesNotice title={t('courses.closestWay.title')} increases={increases} />
      )}
      {dependsOnMarks && !marks && <MarksPrompt />}
      <AppText variant="caption" tone="neutral">
        {t('courses.requirements.noGuarantee')}
      </AppText>
    </Card>
  );
}
