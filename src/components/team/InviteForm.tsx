import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RequestBody } from '@/api/types';
import { EmailField } from '@/components/forms/EmailField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Form } from '@/components/forms/Form';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { playSuccessHaptic } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';
import { ROLES } from '@/utils/team';
import { InviteCodeSheet } from './InviteCodeSheet';
import { RoleOptions } from './RoleOptions';

export function InviteForm(): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const createInvite = useApiMutation((api, body: RequestBody<'createInvite'>) =>
    api.POST('/team/invites', { body }),
  );
  const form = useValidatedForm({
    schema: z.object({ email: fields.email(), role: z.enum(ROLES) }),
    defaultValues: { email: '', role: 'member' },
    fieldsByErrorCode: { already_member: 'email' },
    async onSubmit(values) {
      await createInvite.mutateAsync(values);
      playSuccessHaptic();
    },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <Form form={form} submitLabel={t('team.invite.submit')}>
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        hint={t('team.invite.emailHint')}
        // Autofill would offer the user's own address.
        autoComplete="off"
        textContentType="none"
        // The return key only closes the keyboard, because the role is still to be chosen.
        onSubmitEditing={undefined}
      />
      <FieldFrame label={t('team.role')}>
        <RoleOptions variant="card" selectedRole={roleField.value} onSelect={roleField.onChange} />
      </FieldFrame>
      {createInvite.data && <InviteCodeSheet invite={createInvite.data} onClose={goBack} />}
    </Form>
  );
}
