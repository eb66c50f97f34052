import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { getValidationMessage } from '../../i18n/errorMessages';
import type { ValidationErrorKey } from '../../utils/validation';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A TextField in a form that is validated by a schema from utils/validation.ts. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  error,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorKey = fieldState.error?.message as ValidationErrorKey | undefined;

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={errorKey ? getValidationMessage(errorKey) : error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
