import type {TFunction} from 'i18next';

import type {ScoringMethod} from '../../../api/types';
import {getMaximumScore} from '../../../domain/admissionScore';
import {formatRand} from '../../../i18n/format';
import {parseDecimal, parseInteger} from './numberText';
import type {FieldDefinition, FormValue, FormValues} from './types';

/** Finds an empty required value or an unreadable number. The server checks every other rule. */
export function findInputError(
  field: FieldDefinition,
  value: FormValue,
  t: TFunction,
): string | undefined {
  const text = String(value).trim();
  if (text === '') {
    return field.isRequired ? t('editor.errors.required') : undefined;
  }
  switch (field.type) {
    case 'integer':
    case 'rand':
      return parseInteger(text) === null ? t('editor.errors.integer') : undefined;
    case 'decimal':
      return parseDecimal(text) === null ? t('editor.errors.decimal') : undefined;
    case 'interestRatings':
      return (value as string[]).map(parseDecimal).includes(null)
        ? t('editor.errors.ratings')
        : undefined;
    default:
      return undefined;
  }
}

/** Translates the `type` of one of the server's field errors. */
export function formatServerError(
  errorType: string,
  field: FieldDefinition,
  values: FormValues,
  t: TFunction,
): string {
  switch (errorType) {
    case 'closes_before_opening':
    case 'window_too_long':
    case 'salary_below_minimum':
    case 'unknown_reference':
    case 'draft_reference':
      return t(`editor.errors.${errorType}`);
    case 'score_above_maximum':
      return t('editor.errors.tooLarge', {
        maximum: getMaximumScore(values.scoringMethod as ScoringMethod),
      });
    case 'greater_than':
    case 'greater_than_equal':
      return formatRangeError(field, t) ?? t('editor.errors.tooSmall');
    case 'less_than_equal': {
      const {type, maximum = 0} = field;
      return (
        formatRangeError(field, t) ??
        t('editor.errors.tooLarge', {maximum: type === 'rand' ? formatRand(maximum) : maximum})
      );
    }
    case 'string_too_long':
      return t('editor.errors.tooLong', {maximum: field.maxLength});
    case 'too_long':
      return t('editor.errors.tooMany', {maximum: field.maxItems});
    case 'string_pattern_mismatch':
      return t('editor.errors.url');
    default:
      return t('editor.errors.invalid');
  }
}

/** Returns the message of a field type that has one for both ends of its range. */
function formatRangeError({type}: FieldDefinition, t: TFunction): string | undefined {
  if (type === 'date') {
    return t('editor.errors.dateRange');
  }
  return type === 'interestRatings' ? t('editor.errors.ratings') : undefined;
}
