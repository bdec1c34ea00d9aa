// A requirement in parts, for the rows of Course detail and the cells of Compare.
import type {TFunction} from 'i18next';

import type {Course, SubjectCode, SubjectOption} from '../api/types';
import {getAchievementLevel} from '../domain/aps';
import type {Requirement, SubjectRequirement} from '../domain/eligibility';
import {isEnglish, isLanguage} from '../domain/subjects';
import {formatScoreValue, formatSubjectGroup} from './admissionText';
import {formatList} from './format';

export interface RequirementText {
  /** "Wits APS", "Mathematics" or "Matric pass" */
  name: string;
  /** "42", "Level 5" or "Bachelor's pass" */
  minimum: string;
  /** The user's value in the same form as `minimum`; null if it is unknown. */
  actual: string | null;
  /** One line for each other minimum that is accepted, such as "Or Mathematical Literacy: Level 6". */
  alternatives: string[];
}

function formatMinimum({minLevel, minPercent}: SubjectOption, t: TFunction): string {
  return minPercent ? `${minPercent}%` : t('courses.requirements.level', {level: minLevel});
}

/** "English" at either level, "Another language" for any other language, or the subject's name. */
export function formatSubjectFamily(subjectCode: SubjectCode, t: TFunction): string {
  if (isEnglish(subjectCode)) {
    return t('admission.languages.ENG');
  }
  return isLanguage(subjectCode) ? t('admission.anotherLanguage') : t(`subjects.${subjectCode}`);
}

function formatAlternatives(options: SubjectOption[], t: TFunction): string[] {
  const minimums = new Set(options.map(option => formatMinimum(option, t)));
  return Array.from(minimums, minimum => {
    const anyOf = options.filter(option => formatMinimum(option, t) === minimum);
    const subjects = anyOf.some(option => isLanguage(option.subjectCode))
      ? formatSubjectGroup({anyOf}, t)
      : formatList(
          anyOf.map(option => t(`subjects.${option.subjectCode}`)),
          'or',
          t,
        );
    return t('courses.requirements.alternative', {subjects, minimum});
  });
}

function describeSubjectRequirement(
  {group, option, mark}: SubjectRequirement,
  t: TFunction,
): RequirementText {
  const minimum = formatMinimum(option, t);
  const family = formatSubjectFamily(option.subjectCode, t);
  const namedOptions = group.anyOf.filter(
    other =>
      formatSubjectFamily(other.subjectCode, t) === family && formatMinimum(other, t) === minimum,
  );
  return {
    name: formatSubjectGroup({anyOf: namedOptions}, t),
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

export function describeRequirement(requirement: Requirement, t: TFunction): RequirementText {
  switch (requirement.kind) {
    case 'score': {
      const {method, minimum, actual} = requirement;
      return {
        name: t(`admission.scales.${method}`),
        minimum: formatScoreValue(method, minimum, t),
        actual: actual === null ? null : formatScoreValue(method, actual, t),
        alternatives: [],
      };
    }
    case 'subject':
      return describeSubjectRequirement(requirement, t);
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
