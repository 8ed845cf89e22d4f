import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { EmailField } from '@/components/forms/EmailField';
import { PasswordField } from '@/components/forms/PasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Banner } from '@/components/ui/Banner';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { setSessionToken, useSessionStore } from '@/store/sessionStore';
import { ForgotPasswordButton } from './ForgotPasswordButton';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const isSessionRejected = useSessionStore((state) => state.isRejected);
  const signIn = useApiMutation((api, body: RequestBody<'signIn'>) =>
    api.POST('/auth/signin', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({
      email: fields.email(),
      password: fields.password(inputLimits.signIn.password),
    }),
    defaultValues: { email: '', password: '' },
    async onSubmit(values) {
      const { token } = await signIn.mutateAsync(values);
      setSessionToken(token);
    },
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <>
      {isSessionRejected && signIn.isIdle && (
        <Banner tone="warning" message={t('errors.invalid_session')} />
      )}
      <EmailField form={form} name="email" label={t('auth.email')} nextField="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <ForgotPasswordButton email={email} />
    </>
  );
}
