import {memo, type ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {SubjectGroup} from '../../../api/types';
import {Toggle} from '../../../components/Toggle';
import {DateField} from '../../../containers/DateField';
import {findInputError} from '../fields/errorMessages';
import type {FieldDefinition, FormValues} from '../fields/types';
import {InterestRatingsInput} from '../inputs/InterestRatingsInput';
import {MarkdownInput} from '../inputs/MarkdownInput';
import {CoursesInput, InstitutionInput} from '../inputs/ReferenceInputs';
import {MultiSelectInput, SelectInput} from '../inputs/SelectInputs';
import {SubjectGroupsInput} from '../inputs/SubjectGroupsInput';
import {isTextType, TextValueInput} from '../inputs/TextValueInput';

interface RecordFieldProps {
  control: Control<FormValues>;
  field: FieldDefinition;
  nextField?: FieldDefinition;
  onFocusField: (name: string) => void;
}

/** Connects one field to the form, and renders the input of its type. */
export const RecordField = memo(
  ({control, field, nextField, onFocusField}: RecordFieldProps): ReactNode => {
    const {t} = useTranslation();
    const {name, type, isRequired, hintKey} = field;
    const controller = useController({
      control,
      name,
      rules: {validate: input => findInputError(field, input, t)},
    });
    const {value, onChange, ref} = controller.field;
    const label = t(`editor.fields.${name}`);
    const options = field.listOptions?.(t) ?? [];
    const props = {
      label: isRequired ? label : t('editor.form.optional', {label}),
      hint: hintKey && t(hintKey),
      error: controller.fieldState.error?.message,
      onChange,
    };
    const stringProps = {...props, value: value as string};
    const listProps = {...props, value: value as string[]};

    switch (type) {
      case 'boolean':
        return <Toggle label={label} value={value as boolean} onChange={onChange} />;
      case 'date':
        return (
          <DateField {...props} value={stringProps.value || null} onClear={() => onChange('')} />
        );
      case 'select':
        return <SelectInput {...stringProps} options={options} isRequired={isRequired} />;
      case 'multiSelect':
        return <MultiSelectInput {...listProps} options={options} isOrdered={field.isOrdered} />;
      case 'institution':
        return <InstitutionInput {...stringProps} />;
      case 'courses':
        return <CoursesInput {...listProps} />;
      case 'subjectGroups':
        return <SubjectGroupsInput {...props} value={value as SubjectGroup[]} />;
      case 'interestRatings':
        return <InterestRatingsInput {...listProps} />;
      case 'markdown':
        return <MarkdownInput {...stringProps} ref={ref} />;
      default:
        return (
          <TextValueInput
            {...stringProps}
            ref={ref}
            type={type}
            onFocusNext={
              nextField && isTextType(nextField.type)
                ? () => onFocusField(nextField.name)
                : undefined
            }
          />
        );
    }
  },
);
