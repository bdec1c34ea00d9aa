import * as yup from 'yup';

import type {SubjectCode} from '../../api/types';
import {parsePercent, type PercentError} from '../../domain/aps';
import {findSubjectConflict, type MarkRow, type SubjectConflict} from '../../domain/markRows';

export interface MarksFormValues {
  rows: MarkRow[];
}

/** The message of a validation error, which is a key of `aps.errors`. */
export type MarkErrorCode = PercentError | SubjectConflict | 'missingSubject';

function getSubjectError(row: MarkRow, rows: MarkRow[]): MarkErrorCode | null {
  if (row.subjectCode === null) {
    return row.percentText.trim() === '' ? null : 'missingSubject';
  }
  return findSubjectConflict(row.subjectCode, rows.slice(0, rows.indexOf(row)));
}

function getPercentError({subjectCode, percentText}: MarkRow): MarkErrorCode | null {
  const {error} = parsePercent(percentText);
  return error === 'empty' && subjectCode === null ? null : error;
}

function createRowTest(
  getError: (row: MarkRow, rows: MarkRow[]) => MarkErrorCode | null,
): yup.TestFunction {
  return (_value, {parent, from, createError}) => {
    // `from` lists the enclosing objects, innermost first: the row, then the form values.
    const message = getError(parent, from?.[1]?.value.rows);
    return message === null || createError({message});
  };
}

export const marksSchema: yup.ObjectSchema<MarksFormValues> = yup
  .object({
    rows: yup
      .array(
        yup.object({
          subjectCode: yup
            .string<SubjectCode>()
            .nullable()
            .defined()
            .test(createRowTest(getSubjectError)),
          percentText: yup.string().defined().test(createRowTest(getPercentError)),
        }),
      )
      .defined(),
  })
  .strict();
