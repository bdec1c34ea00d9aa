// The APS calculator's rows, which hold input as typed, and their conversion to and from marks.
import type {SubjectCode} from '../api/types';
import {type ApsWarning, calculateAps, getApsWarnings, parsePercent} from './aps';
import {areSubjectsExclusive, isMathematics, type Mark, SUBJECT_CATEGORIES} from './subjects';

export interface MarkRow {
  subjectCode: SubjectCode | null;
  percentText: string;
}

export type SubjectConflict = 'duplicateSubject' | 'exclusiveMathematics' | 'exclusiveLanguage';

/** The subjects of a National Senior Certificate. Every row also accepts any other subject. */
export const ROW_CATEGORIES = [
  'homeLanguage',
  'firstAdditionalLanguage',
  'mathematics',
  'elective',
  'elective',
  'elective',
  'lifeOrientation',
] as const;

export type RowCategory = (typeof ROW_CATEGORIES)[number];

// No home language is common enough to be a default.
const DEFAULT_SUBJECTS: Partial<Record<RowCategory, SubjectCode>> = {
  firstAdditionalLanguage: 'ENG_FAL',
  mathematics: 'MATH',
  lifeOrientation: 'LO',
};

export const DEFAULT_MARK_ROWS: MarkRow[] = ROW_CATEGORIES.map(category => ({
  subjectCode: DEFAULT_SUBJECTS[category] ?? null,
  percentText: '',
}));

/** Puts each mark in a row of its category or, failing that, in the first free row. */
export function createMarkRows(marks: readonly Mark[]): MarkRow[] {
  const remainingMarks = [...marks];
  return ROW_CATEGORIES.map(category => {
    const index = remainingMarks.findIndex(
      mark => SUBJECT_CATEGORIES[mark.subjectCode] === category,
    );
    return index === -1 ? undefined : remainingMarks.splice(index, 1)[0];
  })
    .map(mark => mark ?? remainingMarks.shift())
    .map(mark => ({
      subjectCode: mark?.subjectCode ?? null,
      percentText: String(mark?.percent ?? ''),
    }));
}

export function findSubjectConflict(
  subjectCode: SubjectCode,
  earlierRows: readonly MarkRow[],
): SubjectConflict | null {
  const earlierCodes = earlierRows.flatMap(row => row.subjectCode ?? []);
  if (earlierCodes.includes(subjectCode)) {
    return 'duplicateSubject';
  }
  if (earlierCodes.some(code => areSubjectsExclusive(code, subjectCode))) {
    return isMathematics(subjectCode) ? 'exclusiveMathematics' : 'exclusiveLanguage';
  }
  return null;
}

/** Omits rows that are empty, invalid or in conflict with an earlier row. */
export function parseMarkRows(rows: readonly MarkRow[]): Mark[] {
  return rows.flatMap(({subjectCode, percentText}, index) => {
    const {percent} = parsePercent(percentText);
    const isValid =
      subjectCode !== null &&
      percent !== null &&
      !findSubjectConflict(subjectCode, rows.slice(0, index));
    return isValid ? [{subjectCode, percent}] : [];
  });
}

/**
 * Until the result is complete, a chosen subject counts without its mark, and the home language,
 * which has no default, is not yet expected.
 */
export function getMarkRowWarnings(rows: readonly MarkRow[]): ApsWarning[] {
  const marks = parseMarkRows(rows);
  if (calculateAps(marks).isComplete) {
    return getApsWarnings(marks);
  }
  const subjects = rows.flatMap(({subjectCode}) => (subjectCode ? [{subjectCode}] : []));
  return getApsWarnings(subjects).filter(warning => warning !== 'missingHomeLanguage');
}
