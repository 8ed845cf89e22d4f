import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { useResetCodeRequest } from '@/hooks/account/useResetCodeRequest';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { setSessionToken } from '@/store/sessionStore';
import { showFailureToast, showSuccessToast } from '@/utils/toasts';
import { FormIntro } from './FormIntro';
import { NewPasswordField } from './NewPasswordField';

const CODE_DIGIT_COUNT = 8;

type ResetPasswordFormProps = { email: string };

export function ResetPasswordForm({ email }: ResetPasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const requestCode = useResetCodeRequest();
  const resetPassword = useApiMutation((api, body: RequestBody<'resetPassword'>) =>
    api.POST('/auth/reset-password', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({
      reset_code: z
        .string()
        .overwrite((text) => text.replace(/\D/g, ''))
        .length(CODE_DIGIT_COUNT, t('auth.reset.codeInvalid', { count: CODE_DIGIT_COUNT })),
      new_password: fields.password(inputLimits.resetPassword.new_password),
    }),
    defaultValues: { reset_code: '', new_password: '' },
    async onSubmit(values) {
      const { token } = await resetPassword.mutateAsync({ ...values, email });
      showSuccessToast(t('auth.passwordChanged'));
      setSessionToken(token);
    },
  });

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        form.resetField('reset_code');
        showSuccessToast(t('auth.reset.resent'));
      },
      onError: showFailureToast,
    });
  }

  const resendButton = (
    <Button
      label={t('auth.reset.resend')}
      variant="plain"
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );

  return (
    <Form form={form} submitLabel={t('auth.reset.submit')} footer={resendButton}>
      <FormIntro icon={MailCheck} message={t('auth.reset.codeIntro', { email })} />
      <TextField
        form={form}
        name="reset_code"
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint', { count: CODE_DIGIT_COUNT })}
        inputMode="numeric"
        autoComplete="one-time-code"
        nextField="new_password"
      />
      <NewPasswordField form={form} name="new_password" label={t('auth.newPassword')} />
    </Form>
  );
}
