// The option lists of `FilterChip` and `OptionSheet`.
import type {TFunction} from 'i18next';

import type {
  InstitutionType,
  Province,
  QualificationType,
  ResourceTopic,
  StudyField,
  StudyLevel,
} from '../api/types';
import {
  FIELD_APPEARANCE,
  RESOURCE_TOPICS,
  STUDY_FIELDS,
  TOPIC_APPEARANCE,
  type Appearance,
} from '../theme/appearance';
import englishLabels from './locales/en/catalogue.json';

interface FilterOption<Value> {
  value: Value;
  label: string;
  appearance?: Appearance;
}

const PROVINCES = Object.keys(englishLabels.provinces) as Province[];
const QUALIFICATION_TYPES = Object.keys(englishLabels.qualifications) as QualificationType[];
const INSTITUTION_TYPES = Object.keys(englishLabels.institutionTypes) as InstitutionType[];
const STUDY_LEVELS = Object.keys(englishLabels.studyLevels) as StudyLevel[];

export function listFieldOptions(t: TFunction): FilterOption<StudyField>[] {
  return STUDY_FIELDS.map(value => ({
    value,
    label: t(`catalogue.fields.${value}`),
    appearance: FIELD_APPEARANCE[value],
  }));
}

export function listTopicOptions(t: TFunction): FilterOption<ResourceTopic>[] {
  return RESOURCE_TOPICS.map(value => ({
    value,
    label: t(`catalogue.topics.${value}`),
    appearance: TOPIC_APPEARANCE[value],
  }));
}

export function listProvinceOptions(t: TFunction): FilterOption<Province>[] {
  return PROVINCES.map(value => ({value, label: t(`catalogue.provinces.${value}`)}));
}

export function listQualificationOptions(t: TFunction): FilterOption<QualificationType>[] {
  return QUALIFICATION_TYPES.map(value => ({value, label: t(`catalogue.qualifications.${value}`)}));
}

export function listInstitutionTypeOptions(t: TFunction): FilterOption<InstitutionType>[] {
  return INSTITUTION_TYPES.map(value => ({value, label: t(`catalogue.institutionTypes.${value}`)}));
}

export function listStudyLevelOptions(t: TFunction): FilterOption<StudyLevel>[] {
  return STUDY_LEVELS.map(value => ({value, label: t(`catalogue.studyLevels.${value}`)}));
}
