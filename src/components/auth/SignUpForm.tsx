import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { EmailField } from '@/components/forms/EmailField';
import { Form } from '@/components/forms/Form';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { setSessionToken } from '@/store/sessionStore';
import { getPhoneTimeZone } from '@/utils/time/timeZones';
import { CompanyNameField } from './CompanyNameField';
import { NewPasswordField } from './NewPasswordField';
import { PersonNameField } from './PersonNameField';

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
      const { token } = await signUp.mutateAsync({ ...values, time_zone: getPhoneTimeZone() });
      setSessionToken(token);
    },
  });

  return (
    <Form form={form} submitLabel={t('auth.createCompanySubmit')}>
      <CompanyNameField form={form} name="company_name" nextField="name" />
      <PersonNameField form={form} name="name" nextField="email" />
      <EmailField form={form} name="email" label={t('auth.email')} nextField="password" />
      <NewPasswordField form={form} name="password" label={t('auth.password')} />
    </Form>
  );
}
