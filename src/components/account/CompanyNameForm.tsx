import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody, Schema } from '@/api/types';
import { CompanyNameField } from '@/components/auth/CompanyNameField';
import { Form } from '@/components/forms/Form';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

type CompanyNameFormProps = { company: Schema<'Company'> };

export function CompanyNameForm({ company }: CompanyNameFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const updateCompany = useApiMutation((api, body: RequestBody<'updateCompany'>) =>
    api.PATCH('/company', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({ name: fields.text(inputLimits.updateCompany.name) }),
    defaultValues: { name: company.name },
    async onSubmit(values) {
      await updateCompany.mutateAsync(values);
      showSuccessToast(t('account.nameSaved'));
      goBack();
    },
  });

  return (
    <Form form={form} submitLabel={t('common.saveChanges')}>
      <CompanyNameField form={form} name="name" />
    </Form>
  );
}
