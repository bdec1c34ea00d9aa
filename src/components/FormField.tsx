import type {ReactNode} from 'react';
import {View} from 'react-native';

import {layout} from '../theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above any input, and its error or hint below it. */
export function FormField({
  label,
  hint,
  error,
  children,
}: FormFieldProps & {children: ReactNode}): ReactNode {
  return (
    <View style={layout.tightStack}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" tone="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}
