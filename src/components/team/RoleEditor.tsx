import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/account/useAccount';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { showFailureToast, showSuccessToast } from '@/utils/toasts';
import { RoleOptions } from './RoleOptions';

type RoleEditorProps = { member: Schema<'Member'>; onSaved: () => void };

export function RoleEditor({ member, onSaved }: RoleEditorProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentUser = useAccount().data?.user_id === member.user_id;
  const [role, setRole] = useState(member.role);
  const changeRole = useApiMutation(
    (api) =>
      api.PATCH('/team/members/{user_id}', {
        params: { path: { user_id: member.user_id } },
        body: { role },
      }),
    {
      onSuccess: (saved) =>
        showSuccessToast(
          t('team.member.roleChanged', { role: t(`team.roles.${saved.role}.name`) }),
        ),
      onError: showFailureToast,
    },
  );

  function closeEditor(): void {
    onSaved();
    // The user has given up the owner role, which the Team screen requires.
    if (isCurrentUser) goBack();
  }

  return (
    <>
      <RoleOptions variant="plain" selectedRole={role} onSelect={setRole} />
      {member.role === 'owner' && role !== 'owner' && (
        <Banner
          tone="warning"
          message={t(isCurrentUser ? 'team.member.ownDemotion' : 'team.member.ownerDemotion')}
        />
      )}
      <Button
        label={t('team.member.changeRole')}
        isDisabled={role === member.role}
        isLoading={changeRole.isPending}
        requiresConnection
        onPress={() => changeRole.mutate(undefined, { onSuccess: closeEditor })}
      />
    </>
  );
}
