import type {SubjectCode} from '../api/types';
import {
  isEnglish,
  isHomeLanguage,
  isLanguage,
  isLifeOrientation,
  isMathematics,
  type Mark,
} from './subjects';

export const MAXIMUM_APS = 42;
export const MAXIMUM_PERCENT = 100;
export const APS_SUBJECT_COUNT = 6;

/** The lowest percentage of achievement levels 1 to 7. */
const LEVEL_MINIMUM_PERCENTS = [0, 30, 40, 50, 60, 70, 80];

interface Aps {
  total: number;
  isComplete: boolean;
  /** The subjects in `total`, highest mark first. */
  countedSubjectCodes: SubjectCode[];
}

export type ApsWarning =
  | 'missingEnglish'
  | 'missingLifeOrientation'
  | 'missingHomeLanguage'
  | 'missingSecondLanguage'
  | 'missingMathematics';

export type PercentError = 'empty' | 'notNumber' | 'notInteger' | 'outOfRange';

type ParsedPercent = {percent: number; error: null} | {percent: null; error: PercentError};

export function getAchievementLevel(percent: number): number {
  return LEVEL_MINIMUM_PERCENTS.filter(minimumPercent => percent >= minimumPercent).length;
}

export function getLevelMinimumPercent(level: number): number {
  const minimumPercent = LEVEL_MINIMUM_PERCENTS[level - 1];
  if (minimumPercent === undefined) {
    throw new RangeError(`level (${level}) must be an integer from 1 to 7`);
  }
  return minimumPercent;
}

/** Sums the achievement levels of the best six subjects other than Life Orientation. */
export function calculateAps(marks: readonly Mark[]): Aps {
  const countedMarks = marks
    .filter(mark => !isLifeOrientation(mark.subjectCode))
    .sort((left, right) => right.percent - left.percent)
    .slice(0, APS_SUBJECT_COUNT);
  return {
    total: countedMarks.reduce((total, mark) => total + getAchievementLevel(mark.percent), 0),
    isComplete: countedMarks.length === APS_SUBJECT_COUNT,
    countedSubjectCodes: countedMarks.map(mark => mark.subjectCode),
  };
}

export function getApsWarnings(marks: readonly Pick<Mark, 'subjectCode'>[]): ApsWarning[] {
  const subjectCodes = marks.map(mark => mark.subjectCode);
  const languages = subjectCodes.filter(isLanguage);
  const warnings: (ApsWarning | false)[] = [
    !languages.some(isEnglish) && 'missingEnglish',
    !subjectCodes.some(isLifeOrientation) && 'missingLifeOrientation',
    !languages.some(isHomeLanguage) && 'missingHomeLanguage',
    // Any other single language already has the English or the home language warning.
    languages.length === 1 && languages[0] === 'ENG_HL' && 'missingSecondLanguage',
    !subjectCodes.some(isMathematics) && 'missingMathematics',
  ];
  return warnings.filter(warning => warning !== false);
}

// South African keypads offer both a decimal comma and a decimal point.
const PERCENT_PATTERN = /^(-?\d*[.,]?\d+)\s*%?$/;

export function parsePercent(text: string): ParsedPercent {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {percent: null, error: 'empty'};
  }
  const numberText = PERCENT_PATTERN.exec(trimmedText)?.[1];
  if (numberText === undefined) {
    return {percent: null, error: 'notNumber'};
  }
  const percent = Number(numberText.replace(',', '.'));
  if (!Number.isInteger(percent)) {
    return {percent: null, error: 'notInteger'};
  }
  if (numberText.startsWith('-') || percent > MAXIMUM_PERCENT) {
    return {percent: null, error: 'outOfRange'};
  }
  return {percent, error: null};
}
