// The validation of the application form, and its conversion to a row.
import type {TFunction} from 'i18next';
import {shallowEqual} from 'react-redux';
import {array, boolean, mixed, object, string, type ObjectSchema, type StringSchema} from 'yup';

import type {Application, ApplicationKind} from '../../api/types';
import {countCharacters} from '../../domain/text';
import type {ApplicationDraft} from './applicationDraft';

// The server's limits for a synced row.
const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 5_000;
export const MAX_CHECKLIST_LENGTH = 50;

/** `deadline` is an empty string until a date is chosen. */
export type ApplicationValues = Pick<
  Application,
  'title' | 'kind' | 'deadline' | 'checklist' | 'notes' | 'remind7d' | 'remind1d'
>;

function createTextSchema(maximum: number, t: TFunction): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .test('maximumLength', (text, {createError}) => {
      const count = countCharacters(text) - maximum;
      return count <= 0 || createError({message: t('tracker.errors.tooLong', {count, maximum})});
    });
}

export function createApplicationSchema(t: TFunction): ObjectSchema<ApplicationValues> {
  const checklistItemSchema = object({
    id: string().required(),
    // A blank item without a date is dropped on saving.
    text: createTextSchema(MAX_NAME_LENGTH, t).when('dueOn', ([dueOn], schema) =>
      dueOn === null ? schema : schema.required(t('tracker.errors.step')),
    ),
    done: boolean().required(),
    dueOn: string().defined().nullable(),
  });
  return object({
    title: createTextSchema(MAX_NAME_LENGTH, t).required(t('tracker.errors.title')),
    kind: mixed<ApplicationKind>().required(),
    deadline: string().required(t('tracker.errors.deadline')),
    checklist: array(checklistItemSchema).required(),
    notes: createTextSchema(MAX_NOTES_LENGTH, t),
    remind7d: boolean().required(),
    remind1d: boolean().required(),
  });
}

export function getFormValues(draft: ApplicationDraft): ApplicationValues {
  const {title, kind, deadline, checklist, notes, remind7d, remind1d} = draft;
  return {title, kind, deadline: deadline ?? '', checklist, notes, remind7d, remind1d};
}

/**
 * Returns the row to save. Only the fields that differ from `draft` replace those of `storedRow`,
 * which a sync can have changed while the form was open.
 */
export function applyFormValues(
  draft: ApplicationDraft,
  values: ApplicationValues,
  storedRow: Application | null,
): Omit<Application, 'updatedAt'> {
  const checklist = values.checklist.filter(item => item.text !== '');
  const hasSameChecklist =
    checklist.length === draft.checklist.length &&
    checklist.every((item, index) => shallowEqual(item, draft.checklist[index]));
  const changedEntries = Object.entries({...values, checklist}).filter(([name, value]) =>
    name === 'checklist' ? !hasSameChecklist : value !== draft[name as keyof ApplicationValues],
  );
  return {
    ...(storedRow ?? {...draft, deadline: values.deadline}),
    ...Object.fromEntries(changedEntries),
    ...(values.deadline !== draft.deadline && {isDeadlineExpected: false}),
  };
}
