import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {TitledCard} from '../../components/TitledCard';
import {listExplainedConditions, type ExplainedCondition} from '../../i18n/requirementText';
import {layout} from '../../theme';
import type {Appearance} from '../../theme/appearance';

const CONDITION_APPEARANCE: Record<ExplainedCondition, Appearance> = {
  conditional_route: {icon: 'sign-direction', tone: 'info'},
  unnamed_subject_minimums: {icon: 'book-alert-outline', tone: 'warning'},
  unlisted_condition: {icon: 'file-search-outline', tone: 'warning'},
  selection_step: {icon: 'account-search-outline', tone: 'violet'},
  nbt: {icon: 'pencil-outline', tone: 'info'},
  lower_discretionary_band: {icon: 'door-open', tone: 'success'},
  sources_disagree: {icon: 'scale-unbalanced', tone: 'warning'},
  phasing_out: {icon: 'alert-outline', tone: 'warning'},
};

export function ConditionsCard({course}: {course: Course}): ReactNode {
  const {t} = useTranslation();
  const conditions = listExplainedConditions(course);
  if (conditions.length === 0) {
    return null;
  }
  return (
    <TitledCard title={t('courses.conditions.title')}>
      {conditions.map(condition => (
        <View key={condition} style={layout.row}>
          <IconTile {...CONDITION_APPEARANCE[condition]} size={32} />
          <AppText style={layout.fill}>{t(`courses.conditions.${condition}`)}</AppText>
        </View>
      ))}
    </TitledCard>
  );
}
