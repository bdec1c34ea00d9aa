// A requirement in parts, for the rows of Course detail and the cells of Compare.
import type {TFunction} from 'i18next';

import type {Course, CourseCondition, SubjectCode, SubjectOption} from '../api/types';
import type {DisplayRequirement} from '../domain/anyTwoRule';
import {getAchievementLevel} from '../domain/aps';
import type {SubjectRequirement} from '../domain/eligibility';
import {isEnglish, isLanguage} from '../domain/subjects';
import {
  formatLanguageLevel,
  formatScaleName,
  formatScoreValue,
  formatSubjectGroup,
  formatSubjectName,
  listSubjectNames,
} from './admissionText';
import {formatList} from './format';
import englishLabels from './locales/en/courses.json';

/** The other conditions describe the subject groups, whose own rows explain them. */
export type ExplainedCondition = CourseCondition & keyof typeof englishLabels.conditions;

export interface RequirementText {
  /** "Wits APS", "Mathematics" or "Matric pass" */
  name: string;
  /** The heading under which Compare lists a subject, such as "English" for either level. */
  family?: string;
  /** "42", "Level 5" or "Bachelor's pass" */
  minimum: string;
  /** The user's value in the same form as `minimum`; null if it is unknown. */
  actual: string | null;
  /** One line for each other minimum that is accepted, such as "Or Mathematical Literacy: Level 6". */
  alternatives: string[];
}

function formatMinimum({minLevel, minPercent}: SubjectOption, t: TFunction): string {
  if (minPercent) {
    return `${minPercent}%`;
  }
  // Level 1 starts at 0%.
  return minLevel === 1
    ? t('courses.requirements.anyMark')
    : t('courses.requirements.level', {level: minLevel});
}

/** "English" at either level, "Another language" for any other language, or the subject's name. */
function formatSubjectFamily(subjectCode: SubjectCode, t: TFunction): string {
  if (isEnglish(subjectCode)) {
    return t('admission.languages.ENG');
  }
  return isLanguage(subjectCode)
    ? t('admission.anotherLanguage')
    : formatSubjectName(subjectCode, t);
}

function formatAlternatives(options: SubjectOption[], t: TFunction): string[] {
  const minimums = new Set(options.map(option => formatMinimum(option, t)));
  return Array.from(minimums, minimum => {
    const anyOf = options.filter(option => formatMinimum(option, t) === minimum);
    const subjects = formatList(listSubjectNames(anyOf, t), 'or', t);
    return t('courses.requirements.alternative', {subjects, minimum});
  });
}

function describeSubjectRequirement(
  {group, option, mark}: SubjectRequirement,
  t: TFunction,
): RequirementText {
  const minimum = formatMinimum(option, t);
  const languageLevel = formatLanguageLevel(group, t);
  const getFamily = ({subjectCode}: SubjectOption): string =>
    languageLevel ?? formatSubjectFamily(subjectCode, t);
  const family = getFamily(option);
  const namedOptions = group.anyOf.filter(
    other => getFamily(other) === family && formatMinimum(other, t) === minimum,
  );
  return {
    name: formatSubjectGroup({anyOf: namedOptions}, t),
    family,
    minimum,
    actual:
      mark &&
      (option.minPercent
        ? `${mark.percent}%`
        : t('courses.requirements.level', {level: getAchievementLevel(mark.percent)})),
    alternatives: formatAlternatives(
      group.anyOf.filter(other => !namedOptions.includes(other)),
      t,
    ),
  };
}

export function describeRequirement(
  requirement: DisplayRequirement,
  t: TFunction,
): RequirementText {
  switch (requirement.kind) {
    case 'score': {
      const {method, minimum, actual} = requirement;
      return {
        name: formatScaleName(method, t),
        minimum: formatScoreValue(method, minimum, t),
        actual: actual === null ? null : formatScoreValue(method, actual, t),
        alternatives: [],
      };
    }
    case 'subject':
      return describeSubjectRequirement(requirement, t);
    case 'anyTwo': {
      const {group, option, metCount} = requirement;
      const subjects = formatList(listSubjectNames(group.anyOf, t), 'or', t);
      return {
        name: t('courses.requirements.anyTwo', {subjects}),
        minimum: formatMinimum(option, t),
        actual: metCount === null ? null : t('admission.scoreOutOf', {score: metCount, maximum: 2}),
        alternatives: [],
      };
    }
    case 'passType':
      return {
        name: t('courses.requirements.passType'),
        minimum: t(`admission.passTypes.${requirement.required}`),
        actual: requirement.actual && t(`admission.passTypes.${requirement.actual}`),
        alternatives: [],
      };
  }
}

/** The minimum scores that replace `minAps`, such as "With Mathematical Literacy: 28". */
export function formatScoreVariants(course: Course, t: TFunction): string[] {
  const variants = [
    {subjectCode: 'MATH_LIT', score: course.minApsWithMathsLiteracy},
    {subjectCode: 'TECH_MATH', score: course.minApsWithTechnicalMaths},
  ] as const;
  return variants.flatMap(({subjectCode, score}) =>
    score === null || score === course.minAps
      ? []
      : t('courses.requirements.scoreVariant', {
          subject: t(`subjects.${subjectCode}`),
          minimum: formatScoreValue(course.scoringMethod, score, t),
        }),
  );
}

export function listExplainedConditions({conditions}: Course): ExplainedCondition[] {
  return conditions.filter(
    (condition): condition is ExplainedCondition => condition in englishLabels.conditions,
  );
}
