// Converts between a record's fields, as the API has them, and the values of its form.
import type {FieldChange, FieldValue, RecordFields} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {INTEREST_CODES} from '../../../domain/assessment';
import {listFields} from './definitions';
import {parseDecimal, parseInteger} from './numberText';
import type {FieldDefinition, FormValue, FormValues} from './types';

function convertToFormValue({type}: FieldDefinition, value: FieldValue): FormValue {
  switch (type) {
    case 'boolean':
      return value === true;
    case 'multiSelect':
    case 'courses':
    case 'subjectGroups':
      return (value ?? []) as FormValue;
    case 'interestRatings':
      return Array.isArray(value) ? value.map(String) : INTEREST_CODES.map(() => '');
    case 'lines':
      return Array.isArray(value) ? value.join('\n') : '';
    default:
      return String(value ?? '');
  }
}

function convertToFieldValue({type}: FieldDefinition, value: FormValue): FieldValue {
  if (typeof value !== 'string') {
    return type === 'interestRatings'
      ? (value as string[]).flatMap(text => parseDecimal(text) ?? [])
      : value;
  }
  switch (type) {
    case 'integer':
    case 'rand':
      return parseInteger(value);
    case 'decimal':
      return parseDecimal(value);
    case 'lines':
      return splitLines(value);
    default:
      return value.trim() || null;
  }
}

function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

/** Without `fields`, returns the values of a new record. */
export function buildFormValues(kind: RecordKind, fields?: RecordFields): FormValues {
  return Object.fromEntries(
    listFields(kind).map(field => {
      const value = fields ? fields[field.name] : field.defaultValue;
      return [field.name, convertToFormValue(field, value ?? null)];
    }),
  );
}

/** `values` must have passed `findInputError`, since an unreadable number would become null. */
export function buildRecordFields(kind: RecordKind, values: FormValues): RecordFields {
  return Object.fromEntries(
    listFields(kind).map(field => [
      field.name,
      convertToFieldValue(field, values[field.name] ?? ''),
    ]),
  );
}

export function selectChangedValues(baseValues: FormValues, values: FormValues): FormValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, baseValues[name])),
  );
}

export function listFieldChanges(oldFields: RecordFields, newFields: RecordFields): FieldChange[] {
  return Object.entries(newFields)
    .map(([field, newValue]) => ({field, oldValue: oldFields[field] ?? null, newValue}))
    .filter(({oldValue, newValue}) => !isEqual(oldValue, newValue));
}
