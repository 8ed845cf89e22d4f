import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { CompanyNameField } from '@/components/auth/CompanyNameField';
import { Form } from '@/components/forms/Form';
import { useAccount } from '@/hooks/account/useAccount';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { getPhoneTimeZone } from '@/utils/time/timeZones';

export function CreateCompanyForm(): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const accountQuery = useAccount();
  const createCompany = useApiMutation(
    (api, body: RequestBody<'createCompany'>) => api.POST('/company', { body }),
    { refetchType: 'none' },
  );
  const form = useValidatedForm({
    schema: z.object({ name: fields.text(inputLimits.createCompany.name) }),
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      await createCompany.mutateAsync({ name, time_zone: getPhoneTimeZone() });
      // `RootNavigator` opens Fleet once the account has a company.
      await accountQuery.refetch();
    },
  });

  return (
    <Form form={form} submitLabel={t('auth.createCompanySubmit')}>
      <CompanyNameField form={form} name="name" />
    </Form>
  );
}
