import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import inputLimits from '@/api/inputLimits.json';
import type { FieldProps } from '@/components/forms/FieldFrame';
import { PasswordField } from '@/components/forms/PasswordField';

export function NewPasswordField<Fields extends FieldValues, Output>(
  props: FieldProps<Fields, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('auth.passwordHint', { count: inputLimits.signUp.password.minLength })}
      autoComplete="new-password"
      {...props}
    />
  );
}
