import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Eligibility} from '../domain/eligibility';
import {formatSubjectRequirement, formatUnmetRequirement} from '../i18n/admissionText';
import {layout} from '../theme';
import {Pill, type PillProps} from './Pill';

function listPills({status, unmetRequirements}: Eligibility, t: TFunction): PillProps[] {
  switch (status) {
    case 'qualified':
      return [{tone: 'success', icon: 'check-circle', label: t('admission.badge.qualified')}];
    case 'notQualified':
      return unmetRequirements.map(requirement => ({
        tone: requirement.kind === 'score' ? 'warning' : 'danger',
        icon: requirement.kind === 'score' ? 'trending-up' : 'close-circle',
        label: formatUnmetRequirement(requirement, t),
      }));
    case 'checkInstitution':
      return [
        {tone: 'info', icon: 'help-circle', label: t('admission.badge.checkInstitution')},
        ...unmetRequirements.map((requirement): PillProps => ({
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

export function EligibilityBadge({eligibility}: {eligibility: Eligibility}): ReactNode {
  const {t} = useTranslation();
  // A two-of-three rule is stored as several groups, which can fail for the same reason.
  const pillsByLabel = new Map(listPills(eligibility, t).map(pill => [pill.label, pill]));
  return (
    <View style={layout.wrapRow}>
      {Array.from(pillsByLabel, ([label, pill]) => (
        <Pill key={label} {...pill} />
      ))}
    </View>
  );
}
