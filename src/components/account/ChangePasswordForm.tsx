import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { FormIntro } from '@/components/auth/FormIntro';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Form } from '@/components/forms/Form';
import { PasswordField } from '@/components/forms/PasswordField';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

const LIMITS = inputLimits.changePassword;

export function ChangePasswordForm(): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const changePassword = useApiMutation((api, body: RequestBody<'changePassword'>) =>
    api.POST('/me/password', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({
      current_password: fields.password(LIMITS.current_password),
      new_password: fields.password(LIMITS.new_password),
    }),
    defaultValues: { current_password: '', new_password: '' },
    async onSubmit(values) {
      await changePassword.mutateAsync(values);
      showSuccessToast(t('auth.passwordChanged'));
      goBack();
    },
  });

  return (
    <Form form={form} submitLabel={t('account.password.change')}>
      <FormIntro icon={Smartphone} message={t('account.password.intro')} />
      <PasswordField
        form={form}
        name="current_password"
        label={t('account.password.current')}
        hint={t('auth.forgotPasswordHint')}
        autoComplete="current-password"
        nextField="new_password"
      />
      <NewPasswordField form={form} name="new_password" label={t('auth.newPassword')} />
    </Form>
  );
}
