// The wording of admission requirements, shared by badges, detail screens and shared text.
import type {TFunction} from 'i18next';

import type {ScoringMethod, SubjectCode, SubjectGroup} from '../api/types';
import {getMaximumScore} from '../domain/admissionScore';
import type {Requirement, SubjectRequirement} from '../domain/eligibility';
import {isLanguage, SUBJECT_CATEGORIES} from '../domain/subjects';
import {formatList} from './format';
import type {en} from './locales/en';

const MAX_NAMED_SUBJECT_COUNT = 3;
// A score in the hundreds means little without its maximum.
const LARGE_SCALE_MINIMUM = 100;

/** "44", "65%" or "463 of 600" */
export function formatScoreValue(method: ScoringMethod, score: number, t: TFunction): string {
  // Rounding down never shows a minimum as reached when it was missed.
  const value = String(Math.floor(Math.round(score * 1000) / 100) / 10);
  if (method === 'average_percentage') {
    return `${value}%`;
  }
  const maximum = getMaximumScore(method);
  return maximum > LARGE_SCALE_MINIMUM ? t('admission.scoreOutOf', {score: value, maximum}) : value;
}

/** "APS 30", "Wits APS 44" or "UCT points 463 of 600" */
export function formatScore(method: ScoringMethod, score: number, t: TFunction): string {
  return `${t(`admission.scales.${method}`)} ${formatScoreValue(method, score, t)}`;
}

function isAnyLanguageLevel(subjectCode: SubjectCode): boolean {
  return isLanguage(subjectCode) || SUBJECT_CATEGORIES[subjectCode] === 'secondAdditionalLanguage';
}

/** Names a language without its level when `groupCodes` accepts it at both levels. */
function formatGroupSubject(
  subjectCode: SubjectCode,
  groupCodes: SubjectCode[],
  t: TFunction,
): string {
  const language = subjectCode.split('_')[0] as keyof typeof en.admission.languages;
  const hasBothLevels =
    groupCodes.includes(`${language}_HL`) && groupCodes.includes(`${language}_FAL`);
  return hasBothLevels ? t(`admission.languages.${language}`) : t(`subjects.${subjectCode}`);
}

/** "English", "Mathematics or Technical Mathematics" or "Another language" */
export function formatSubjectGroup(group: SubjectGroup, t: TFunction): string {
  const codes = group.anyOf.map(option => option.subjectCode);
  const names = [...new Set(codes.map(code => formatGroupSubject(code, codes, t)))];
  if (names.length <= MAX_NAMED_SUBJECT_COUNT) {
    return formatList(names, 'or', t);
  }
  if (codes.every(isAnyLanguageLevel)) {
    return t('admission.anotherLanguage');
  }
  const firstNames = names.slice(0, MAX_NAMED_SUBJECT_COUNT - 1);
  const remainder = t('admission.otherSubjects', {count: names.length - firstNames.length});
  return formatList([...firstNames, remainder], 'or', t);
}

/** Names the subject that the user takes or, without one, every option with the same minimum. */
export function formatSubjectRequirement(
  {group, option, mark}: SubjectRequirement,
  t: TFunction,
): string {
  const options = mark
    ? [option]
    : group.anyOf.filter(
        other => other.minLevel === option.minLevel && other.minPercent === option.minPercent,
      );
  const subject = formatSubjectGroup({anyOf: options}, t);
  return option.minPercent
    ? t('admission.badge.needsPercent', {subject, percent: option.minPercent})
    : t('admission.badge.needsLevel', {subject, level: option.minLevel});
}

/** "You're short by 3" or "Not qualified: Mathematics needs level 5" */
export function formatUnmetRequirement(requirement: Requirement, t: TFunction): string {
  switch (requirement.kind) {
    case 'score':
      return t('admission.badge.shortBy', {
        shortfall: Math.ceil(Math.round(requirement.shortfall * 100) / 10) / 10,
      });
    case 'subject':
      return t('admission.badge.notQualified', {reason: formatSubjectRequirement(requirement, t)});
    case 'passType': {
      const passType = t(`admission.passTypes.${requirement.required}`);
      return t('admission.badge.notQualified', {
        reason: t('admission.badge.needsPass', {passType}),
      });
    }
  }
}
