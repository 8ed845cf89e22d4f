import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasErrorCode } from '@/api/ApiError';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { FormIntro } from '@/components/auth/FormIntro';
import { Form } from '@/components/forms/Form';
import { PasswordField } from '@/components/forms/PasswordField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccount } from '@/hooks/account/useAccount';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { setSessionToken } from '@/store/sessionStore';
import { showSuccessToast } from '@/utils/toasts';

type DeleteAccountFormProps = {
  /** Selects the warning only. The server decides whether the company must be deleted too. */
  expectedScope: 'accountOnly' | 'withCompany';
};

export function DeleteAccountForm({ expectedScope }: DeleteAccountFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const companyName = useAccount().data?.company?.name;
  const companySheet = useDisclosure();
  const deleteAccount = useApiMutation(
    (api, body: RequestBody<'deleteAccount'>) => api.POST('/me/delete', { body }),
    {
      onSuccess: () => {
        showSuccessToast(t('account.deletion.done'));
        setSessionToken(null);
      },
    },
  );
  const form = useValidatedForm({
    schema: z.object({ password: fields.password(inputLimits.deleteAccount.password) }),
    defaultValues: { password: '' },
    async onSubmit(values) {
      try {
        await deleteAccount.mutateAsync(values);
      } catch (error) {
        if (!hasErrorCode(error, 'company_deletion_unconfirmed')) throw error;
        companySheet.open();
      }
    },
  });

  return (
    <Form form={form} submitLabel={t('account.deletion.title')} submitVariant="destructive">
      <FormIntro
        icon={TriangleAlert}
        tone="danger"
        message={t(`account.deletion.${expectedScope}`, { company: companyName })}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.forgotPasswordHint')}
        autoComplete="current-password"
        // The return key only closes the keyboard, because the deletion cannot be undone.
        onSubmitEditing={undefined}
      />
      {companySheet.isOpen && (
        <ConfirmSheet
          title={t('account.deletion.companyTitle', { company: companyName })}
          message={t('account.deletion.companyMessage')}
          confirmLabel={t('account.deletion.companyConfirm')}
          onConfirm={() => deleteAccount.mutateAsync({ ...form.getValues(), delete_company: true })}
          onClose={companySheet.close}
        />
      )}
    </Form>
  );
}
