// The option lists that only the console needs.
import type {TFunction} from 'i18next';

import type {CourseCondition, ScoringMethod} from '../../../api/types';
import type {Option} from '../../../components/OptionSheet';
import {getLevelMinimumPercent} from '../../../domain/aps';
import {INTEREST_CODES} from '../../../domain/assessment';
import {SCORING_METHODS} from '../../../domain/scoringMethods';
import {listFieldOptions} from '../../../i18n/filterOptions';
import {joinDetails} from '../../../i18n/format';
import englishLabels from '../../../i18n/locales/en/editor.json';
import {ROLES} from '../../../theme/appearance';

const CONDITIONS = Object.keys(englishLabels.conditions) as CourseCondition[];
const METHODS = Object.keys(SCORING_METHODS) as ScoringMethod[];
const CHANNELS = ['direct', 'cao'] as const;
const DEMAND_LEVELS = ['low', 'medium', 'high'] as const;
const ACHIEVEMENT_LEVELS = [1, 2, 3, 4, 5, 6, 7];

export function listLevelOptions(t: TFunction): Option<string>[] {
  return ACHIEVEMENT_LEVELS.map(level => ({
    value: String(level),
    label: joinDetails(
      t('editor.subjects.levelValue', {level}),
      `${getLevelMinimumPercent(level)}%+`,
    ),
  }));
}

export function listScoringMethodOptions(t: TFunction): Option<string>[] {
  return METHODS.map(value => ({value, label: t(`admission.scales.${value}`)}));
}

export function listConditionOptions(t: TFunction): Option<string>[] {
  return CONDITIONS.map(value => ({value, label: t(`editor.conditions.${value}`)}));
}

export function listChannelOptions(t: TFunction): Option<string>[] {
  return CHANNELS.map(value => ({value, label: t(`editor.channels.${value}`)}));
}

export function listDemandOptions(t: TFunction): Option<string>[] {
  return DEMAND_LEVELS.map(value => ({value, label: t(`catalogue.demand.${value}`)}));
}

export function listInterestOptions(t: TFunction): Option<string>[] {
  return INTEREST_CODES.map(value => ({value, label: t(`assessment.interests.${value}.name`)}));
}

export function listRoleOptions(t: TFunction): Option<string>[] {
  return ROLES.map(value => ({value, label: t(`common.roles.${value}`)}));
}

export function listBursaryFieldOptions(t: TFunction): Option<string>[] {
  return [{value: 'any', label: t('catalogue.fields.any')}, ...listFieldOptions(t)];
}
