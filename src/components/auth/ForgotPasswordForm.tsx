import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmailField } from '@/components/forms/EmailField';
import { Form } from '@/components/forms/Form';
import { useResetCodeRequest } from '@/hooks/account/useResetCodeRequest';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { FormIntro } from './FormIntro';

type ForgotPasswordFormProps = { initialEmail: string };

export function ForgotPasswordForm({ initialEmail }: ForgotPasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const requestCode = useResetCodeRequest();
  const form = useValidatedForm({
    schema: z.object({ email: fields.email() }),
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode.mutateAsync(email);
      router.push({ pathname: '/reset-password', params: { email } });
    },
  });

  return (
    <Form form={form} submitLabel={t('auth.reset.sendCode')}>
      <FormIntro icon={KeyRound} message={t('auth.reset.emailIntro')} />
      <EmailField form={form} name="email" label={t('auth.email')} />
    </Form>
  );
}
