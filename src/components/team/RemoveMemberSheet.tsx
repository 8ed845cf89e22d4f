import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { setSessionToken } from '@/store/sessionStore';
import { getDisplayName } from '@/utils/team';
import { showSuccessToast } from '@/utils/toasts';

type RemoveMemberSheetProps = {
  member: Schema<'Member'>;
  /** `leave` when `member` is the signed-in user. */
  kind: 'remove' | 'leave';
  onClose: () => void;
};

export function RemoveMemberSheet({ member, kind, onClose }: RemoveMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const name = getDisplayName(member);
  const removeMember = useApiMutation((api) =>
    api.DELETE('/team/members/{user_id}', { params: { path: { user_id: member.user_id } } }),
  );

  async function confirmRemoval(): Promise<void> {
    await removeMember.mutateAsync();
    showSuccessToast(t(`team.${kind}.done`, { name }));
    if (kind === 'leave') setSessionToken(null);
  }

  return (
    <ConfirmSheet
      title={t(`team.${kind}.title`, { name })}
      message={t(`team.${kind}.message`)}
      confirmLabel={t(`team.${kind}.confirm`)}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
