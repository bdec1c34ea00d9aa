import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CourseCondition} from '../../api/types';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {TitledCard} from '../../components/TitledCard';
import {layout} from '../../theme';
import type {Appearance} from '../../theme/appearance';

// The "Another language" requirement row already says what `any_language_group` means.
type ExplainedCondition = Exclude<CourseCondition, 'any_language_group'>;

const CONDITION_APPEARANCE: Record<ExplainedCondition, Appearance> = {
  n_of_m: {icon: 'format-list-checks', tone: 'info'},
  conditional_route: {icon: 'sign-direction', tone: 'info'},
  unnamed_subject_minimums: {icon: 'book-alert-outline', tone: 'warning'},
  unlisted_condition: {icon: 'file-search-outline', tone: 'warning'},
  selection_step: {icon: 'account-search-outline', tone: 'violet'},
  nbt: {icon: 'pencil-outline', tone: 'info'},
  lower_discretionary_band: {icon: 'door-open', tone: 'success'},
  sources_disagree: {icon: 'scale-unbalanced', tone: 'warning'},
  phasing_out: {icon: 'alert-outline', tone: 'warning'},
};

export function ConditionsCard({conditions}: {conditions: CourseCondition[]}): ReactNode {
  const {t} = useTranslation();
  const explainedConditions = conditions.filter(
    (condition): condition is ExplainedCondition => condition in CONDITION_APPEARANCE,
  );
  if (explainedConditions.length === 0) {
    return null;
  }
  return (
    <TitledCard title={t('courses.conditions.title')}>
      {explainedConditions.map(condition => (
        <View key={condition} style={layout.row}>
          <IconTile {...CONDITION_APPEARANCE[condition]} size={32} />
          <AppText style={layout.fill}>{t(`courses.conditions.${condition}`)}</AppText>
        </View>
      ))}
    </TitledCard>
  );
}
