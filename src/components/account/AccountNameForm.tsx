import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody, Schema } from '@/api/types';
import { PersonNameField } from '@/components/auth/PersonNameField';
import { Form } from '@/components/forms/Form';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

type AccountNameFormProps = { account: Schema<'Account'> };

export function AccountNameForm({ account }: AccountNameFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const updateAccount = useApiMutation((api, body: RequestBody<'updateAccount'>) =>
    api.PATCH('/me', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({ name: fields.optionalText(inputLimits.updateAccount.name) }),
    defaultValues: { name: account.name ?? '' },
    async onSubmit({ name }) {
      await updateAccount.mutateAsync({ name: name ?? null });
      showSuccessToast(t('account.nameSaved'));
      goBack();
    },
  });

  return (
    <Form form={form} submitLabel={t('common.saveChanges')}>
      <PersonNameField form={form} name="name" />
    </Form>
  );
}
