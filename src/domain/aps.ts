import type {SubjectCode} from '../api/types';
import {isEnglish, isHomeLanguage, isLifeOrientation, isMathematics, type Mark} from './subjects';

export const MAXIMUM_APS = 42;
export const MAXIMUM_PERCENT = 100;
export const APS_SUBJECT_COUNT = 6;

/** The lowest percentage of achievement levels 1 to 7. */
const LEVEL_MINIMUM_PERCENTS = [0, 30, 40, 50, 60, 70, 80];

export interface Aps {
  total: number;
  isComplete: boolean;
  /** The subjects in `total`, highest mark first. */
  countedSubjectCodes: SubjectCode[];
}

export type ApsWarning =
  'missingEnglish' | 'missingLifeOrientation' | 'missingHomeLanguage' | 'missingMathematics';

export type PercentError = 'empty' | 'notNumber' | 'notInteger' | 'outOfRange';

export type ParsedPercent = {percent: number; error: null} | {percent: null; error: PercentError};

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

const EXPECTED_SUBJECTS: [ApsWarning, (subjectCode: SubjectCode) => boolean][] = [
  ['missingEnglish', isEnglish],
  ['missingLifeOrientation', isLifeOrientation],
  ['missingHomeLanguage', isHomeLanguage],
  ['missingMathematics', isMathematics],
];

export function getApsWarnings(marks: readonly Pick<Mark, 'subjectCode'>[]): ApsWarning[] {
  const subjectCodes = marks.map(mark => mark.subjectCode);
  return EXPECTED_SUBJECTS.filter(([, isExpected]) => !subjectCodes.some(isExpected)).map(
    ([warning]) => warning,
  );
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
