import type {ParseKeys, TFunction} from 'i18next';

import type {EditorRecordByKind} from '../../../api/editor';
import type {RecordKind, SubjectGroup} from '../../../api/types';
import type {FormFieldProps} from '../../../components/FormField';
import type {Option} from '../../../components/OptionSheet';

export type FieldName<Kind extends RecordKind = RecordKind> = {
  [Key in RecordKind]: keyof EditorRecordByKind[Key]['fields'];
}[Kind];

type NumberType = 'integer' | 'rand' | 'decimal';
/** `lines` is a list of strings, typed one per line. */
export type TextType = NumberType | 'text' | 'url' | 'paragraph' | 'markdown' | 'lines';
type FieldType =
  | TextType
  | 'date'
  | 'boolean'
  | 'select'
  | 'multiSelect'
  | 'institution'
  | 'courses'
  | 'subjectGroups'
  | 'interestRatings';

/** Numbers stay text until the form is submitted. An unset single value is the empty string. */
export type FormValue = string | boolean | string[] | SubjectGroup[];
export type FormValues = Record<string, FormValue>;

export interface FieldDefinition<Name extends FieldName = FieldName> {
  name: Name;
  type: FieldType;
  isRequired?: boolean;
  hintKey?: ParseKeys;
  defaultValue?: string | boolean;
  listOptions?: (t: TFunction) => Option<string>[];
  /** Whether the order of a `multiSelect` value has meaning. */
  isOrdered?: boolean;
  // The server enforces the limits. Error messages name them.
  maxLength?: number;
  maxItems?: number;
  maximum?: number;
}

export interface FormSection<Name extends FieldName = FieldName> {
  titleKey: ParseKeys;
  fields: FieldDefinition<Name>[];
}

export interface InputProps<Value extends FormValue> extends FormFieldProps {
  value: Value;
  onChange: (value: Value) => void;
}
