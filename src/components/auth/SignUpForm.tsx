import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { EmailField } from '@/components/forms/EmailField';
import { Form } from '@/components/forms/Form';
import { PasswordField } from '@/components/forms/PasswordField';
import { TextField } from '@/components/forms/TextField';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { setSessionToken } from '@/store/sessionStore';

const LIMITS = inputLimits.signUp;

export function SignUpForm(): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const signUp = useApiMutation((api, body: RequestBody<'signUp'>) =>
    api.POST('/auth/signup', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({
      company_name: fields.text(LIMITS.company_name),
      name: fields.optionalText(LIMITS.name),
      email: fields.email(),
      password: fields.password(LIMITS.password),
    }),
    defaultValues: { company_name: '', name: '', email: '', password: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    async onSubmit(values) {
      const timeZone = getCalendars()[0].timeZone ?? undefined;
      const { token } = await signUp.mutateAsync({ ...values, time_zone: timeZone });
      setSessionToken(token);
    },
  });

  return (
    <Form form={form} submitLabel={t('auth.createCompanySubmit')}>
      <TextField
        form={form}
        name="company_name"
        label={t('auth.companyName')}
        autoComplete="organization"
        autoCapitalize="words"
        nextField="name"
      />
      <TextField
        form={form}
        name="name"
        label={t('auth.yourName')}
        hint={t('auth.yourNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        nextField="email"
      />
      <EmailField form={form} name="email" label={t('auth.email')} nextField="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { count: LIMITS.password.minLength })}
        autoComplete="new-password"
      />
    </Form>
  );
}
