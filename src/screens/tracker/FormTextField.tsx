import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';

import {TextField, type TextFieldProps} from '../../components/TextField';
import type {ApplicationValues} from './applicationForm';

type FormTextFieldProps = TextFieldProps & {
  control: Control<ApplicationValues>;
  name: 'title' | 'notes' | `checklist.${number}.text`;
};

export function FormTextField({control, name, ...props}: FormTextFieldProps): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
