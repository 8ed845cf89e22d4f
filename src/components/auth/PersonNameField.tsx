import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';

export function PersonNameField<Fields extends FieldValues, Output>(
  props: Omit<TextFieldProps<Fields, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.yourName')}
      hint={t('auth.yourNameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
