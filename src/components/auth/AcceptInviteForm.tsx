import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '@/api/client';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { PasswordField } from '@/components/forms/PasswordField';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { setSessionToken, useIsSignedIn } from '@/store/sessionStore';
import { endServerSession } from '@/utils/serverSession';
import { showSuccessToast } from '@/utils/toasts';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import type { VerifiedInvite } from './InviteCodeForm';
import { InviteSummary } from './InviteSummary';
import { NewPasswordField } from './NewPasswordField';
import { PersonNameField } from './PersonNameField';

type AcceptInviteFormProps = { invite: VerifiedInvite };

export function AcceptInviteForm({ invite }: AcceptInviteFormProps): ReactNode {
  const { t } = useTranslation();
  const apiClient = useApi();
  const fields = useFieldSchemas();
  const isSignedIn = useIsSignedIn();
  const acceptInvite = useApiMutation(
    (api, body: RequestBody<'acceptInvite'>) => api.POST('/auth/accept-invite', { body }),
    { refetchType: 'none' },
  );
  const form = useValidatedForm({
    schema: z.object({
      name: fields.optionalText(inputLimits.acceptInvite.name),
      password: fields.password(inputLimits[invite.has_account ? 'signIn' : 'signUp'].password),
    }),
    defaultValues: { name: '', password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    async onSubmit(values) {
      const body = { ...values, invite_code: invite.invite_code };
      const { token } = await acceptInvite.mutateAsync(body);
      if (isSignedIn) await endServerSession(apiClient);
      setSessionToken(token);
      showSuccessToast(t('auth.invite.joined', { company: invite.company_name }));
      router.dismissTo('/');
    },
  });

  return (
    <Form
      form={form}
      submitLabel={t('auth.invite.join')}
      footer={invite.has_account && !isSignedIn && <ForgotPasswordButton email={invite.email} />}
    >
      <InviteSummary invite={invite} />
      {invite.has_account ? (
        <PasswordField
          form={form}
          name="password"
          label={t('auth.password')}
          hint={t('auth.invite.existingPasswordHint')}
          autoComplete="current-password"
        />
      ) : (
        <>
          <PersonNameField form={form} name="name" nextField="password" />
          <NewPasswordField form={form} name="password" label={t('auth.invite.choosePassword')} />
        </>
      )}
    </Form>
  );
}
