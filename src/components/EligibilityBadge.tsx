import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {mergeAnyTwoRule} from '../domain/anyTwoRule';
import type {Eligibility} from '../domain/eligibility';
import {formatSubjectRequirement, formatUnmetRequirement} from '../i18n/admissionText';
import {layout} from '../theme';
import {IconLabel} from './IconLabel';
import {Pill, type PillProps} from './Pill';

function listPills({status, unmetRequirements}: Eligibility, t: TFunction): PillProps[] {
  switch (status) {
    case 'qualified':
      return [{tone: 'success', icon: 'check-circle', label: t('admission.badge.qualified')}];
    case 'notQualified':
      return mergeAnyTwoRule(unmetRequirements).map(requirement => ({
        tone: requirement.kind === 'score' ? 'warning' : 'danger',
        icon: requirement.kind === 'score' ? 'trending-up' : 'close-circle',
        label: formatUnmetRequirement(requirement, t),
      }));
    case 'checkInstitution':
      return [
        {tone: 'info', icon: 'help-circle', label: t('admission.badge.checkInstitution')},
        ...mergeAnyTwoRule(unmetRequirements).map((requirement): PillProps => ({
          tone: 'danger',
          icon: 'close-circle',
          label:
            requirement.kind === 'subject'
              ? formatSubjectRequirement(requirement, t)
              : formatUnmetRequirement(requirement, t),
        })),
      ];
  }
}

/** Says that a course's requirements come from an unconfirmed source. */
export function ConfirmationLabel(): ReactNode {
  const {t} = useTranslation();
  return <IconLabel icon="information-outline" label={t('catalogue.confirm')} />;
}

interface EligibilityBadgeProps {
  eligibility: Eligibility;
  needsConfirmation?: boolean;
}

export function EligibilityBadge({
  eligibility,
  needsConfirmation,
}: EligibilityBadgeProps): ReactNode {
  const {t} = useTranslation();
  // Groups that share an option can fail for the same reason.
  const pillsByLabel = new Map(listPills(eligibility, t).map(pill => [pill.label, pill]));
  return (
    <View style={layout.wrapRow}>
      {Array.from(pillsByLabel, ([label, pill]) => (
        <Pill key={label} {...pill} />
      ))}
      {needsConfirmation && eligibility.status !== 'checkInstitution' && <ConfirmationLabel />}
    </View>
  );
}
