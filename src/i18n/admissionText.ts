// The wording of admission requirements, shared by badges, detail screens and shared text.
import type {TFunction} from 'i18next';

import type {ScoringMethod, SubjectCode, SubjectGroup, SubjectOption} from '../api/types';
import {getMaximumScore, isKnownScoringMethod} from '../domain/admissionScore';
import type {AnyTwoRequirement, DisplayRequirement} from '../domain/anyTwoRule';
import type {SubjectRequirement} from '../domain/eligibility';
import {getMinimumPercent} from '../domain/subjectMatching';
import {isEnglish, isLanguage, removeLanguageLevel, SUBJECT_CATEGORIES} from '../domain/subjects';
import {formatList} from './format';
import type {en} from './locales/en';

const MAX_NAMED_SUBJECT_COUNT = 3;
const LANGUAGE_LEVELS = ['homeLanguage', 'firstAdditionalLanguage'] as const;
// A score in the hundreds means little without its maximum.
const LARGE_SCALE_MINIMUM = 100;

/** "44", "65%" or "463 of 600" */
export function formatScoreValue(method: ScoringMethod, score: number, t: TFunction): string {
  // Rounding down never shows a minimum as reached when it was missed.
  const value = String(Math.floor(Math.round(score * 1000) / 100) / 10);
  if (method === 'average_percentage') {
    return `${value}%`;
  }
  if (!isKnownScoringMethod(method)) {
    return value;
  }
  const maximum = getMaximumScore(method);
  return maximum > LARGE_SCALE_MINIMUM ? t('admission.scoreOutOf', {score: value, maximum}) : value;
}

export function formatScaleName(method: ScoringMethod, t: TFunction): string {
  return t(isKnownScoringMethod(method) ? `admission.scales.${method}` : 'admission.unknownScale');
}

/** "APS 30", "Wits APS 44" or "UCT points 463 of 600" */
export function formatScore(method: ScoringMethod, score: number, t: TFunction): string {
  return `${formatScaleName(method, t)} ${formatScoreValue(method, score, t)}`;
}

/** A newer server can send a subject that this release has no name for. */
export function formatSubjectName(subjectCode: SubjectCode, t: TFunction): string {
  return t(
    subjectCode in SUBJECT_CATEGORIES ? `subjects.${subjectCode}` : 'admission.unknownSubject',
  );
}

function isAnyLanguageLevel(subjectCode: SubjectCode): boolean {
  return isLanguage(subjectCode) || SUBJECT_CATEGORIES[subjectCode] === 'secondAdditionalLanguage';
}

/** Names a language without its level when `groupCodes` accepts it at both levels. */
function formatLanguage(subjectCode: SubjectCode, groupCodes: SubjectCode[], t: TFunction): string {
  const language = removeLanguageLevel(subjectCode) as keyof typeof en.admission.languages;
  const hasBothLevels =
    groupCodes.includes(`${language}_HL`) && groupCodes.includes(`${language}_FAL`);
  return hasBothLevels ? t(`admission.languages.${language}`) : formatSubjectName(subjectCode, t);
}

/** "Home Language" for a long group of one level that includes English; null for any other group. */
export function formatLanguageLevel({anyOf}: SubjectGroup, t: TFunction): string | null {
  const codes = anyOf.map(option => option.subjectCode);
  const level = LANGUAGE_LEVELS.find(other =>
    codes.every(code => SUBJECT_CATEGORIES[code] === other),
  );
  return level && codes.length > MAX_NAMED_SUBJECT_COUNT && codes.some(isEnglish)
    ? t(`admission.languageLevels.${level}`)
    : null;
}

/** Names every subject of `options`, except that many languages become "Another language". */
export function listSubjectNames(options: SubjectOption[], t: TFunction): string[] {
  const codes = options.map(option => option.subjectCode);
  const languages = new Set(
    codes.filter(isAnyLanguageLevel).map(code => formatLanguage(code, codes, t)),
  );
  const otherNames = codes
    .filter(code => !isAnyLanguageLevel(code))
    .map(code => formatSubjectName(code, t));
  return languages.size > MAX_NAMED_SUBJECT_COUNT
    ? [...otherNames, t('admission.anotherLanguage')]
    : [...languages, ...otherNames];
}

/** "English", "Mathematics or Technical Mathematics" or "Accounting, Economics or 2 other subjects" */
export function formatSubjectGroup(group: SubjectGroup, t: TFunction): string {
  const names = listSubjectNames(group.anyOf, t);
  if (names.length <= MAX_NAMED_SUBJECT_COUNT) {
    return formatLanguageLevel(group, t) ?? formatList(names, 'or', t);
  }
  const firstNames = names.slice(0, MAX_NAMED_SUBJECT_COUNT - 1);
  const remainder = t('admission.otherSubjects', {count: names.length - firstNames.length});
  return formatList([...firstNames, remainder], 'or', t);
}

/** Names the subject that the user takes or, without one, every option with the same minimum. */
export function formatSubjectRequirement(
  requirement: SubjectRequirement | AnyTwoRequirement,
  t: TFunction,
): string {
  const {group, option} = requirement;
  if (requirement.kind === 'anyTwo') {
    const subjects = formatSubjectGroup(group, t);
    return t('admission.badge.needsAnyTwo', {subjects, percent: getMinimumPercent(option)});
  }
  const anyOf = requirement.mark
    ? [option]
    : group.anyOf.filter(other => getMinimumPercent(other) === getMinimumPercent(option));
  const subject = formatSubjectGroup({anyOf}, t);
  return option.minPercent
    ? t('admission.badge.needsPercent', {subject, percent: option.minPercent})
    : t('admission.badge.needsLevel', {subject, level: option.minLevel});
}

/** "You're short by 3" or "Not qualified: Mathematics needs level 5" */
export function formatUnmetRequirement(requirement: DisplayRequirement, t: TFunction): string {
  switch (requirement.kind) {
    case 'score':
      return t('admission.badge.shortBy', {
        shortfall: Math.ceil(Math.round(requirement.shortfall * 100) / 10) / 10,
      });
    case 'subject':
    case 'anyTwo':
      return t('admission.badge.notQualified', {reason: formatSubjectRequirement(requirement, t)});
    case 'passType': {
      const passType = t(`admission.passTypes.${requirement.required}`);
      return t('admission.badge.notQualified', {
        reason: t('admission.badge.needsPass', {passType}),
      });
    }
  }
}
