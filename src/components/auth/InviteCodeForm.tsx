import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError } from '@/api/ApiError';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody, Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { FormIntro } from './FormIntro';

export type VerifiedInvite = Schema<'InvitePreview'> & RequestBody<'previewInvite'>;

/** Reports a malformed code as an unknown one, because the user corrects both in the same way. */
function rethrowAsCodeError(error: unknown): never {
  const isMalformed = error instanceof ApiError && error.code === 'invalid_value';
  throw isMalformed ? new ApiError('invalid_invite_code', error.problem) : error;
}

type InviteCodeFormProps = {
  /** The code of the link that opened the screen. It is submitted without a tap. */
  linkCode?: string;
  onVerified: (invite: VerifiedInvite) => void;
};

export function InviteCodeForm({ linkCode = '', onVerified }: InviteCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const previewInvite = useApiMutation((api, body: RequestBody<'previewInvite'>) =>
    api.POST('/auth/preview-invite', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({ invite_code: fields.text(inputLimits.previewInvite.invite_code) }),
    defaultValues: { invite_code: linkCode },
    async onSubmit(values) {
      const preview = await previewInvite.mutateAsync(values).catch(rethrowAsCodeError);
      onVerified({ ...preview, ...values });
    },
  });

  const submitForm = useEffectEvent(() => void form.submit());
  useEffect(() => {
    if (linkCode) submitForm();
  }, [linkCode]);

  return (
    <Form form={form} submitLabel={t('auth.invite.continue')}>
      <FormIntro icon={MailOpen} message={t('auth.invite.codeIntro')} />
      <TextField
        form={form}
        name="invite_code"
        label={t('auth.invite.code')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Form>
  );
}
