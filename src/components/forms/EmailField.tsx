import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Fields extends FieldValues, Output>(
  props: TextFieldProps<Fields, Output>,
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
