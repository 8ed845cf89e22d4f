import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { showFailureToast, showSuccessToast } from '@/utils/toasts';
import { InviteCodeSheet } from './InviteCodeSheet';

type InviteSheetProps = { invite: Schema<'Invite'>; onClose: () => void };

export function InviteSheet({ invite, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const revokeSheet = useDisclosure();
  const resendInvite = useApiMutation(
    (api) => api.POST('/team/invites/{id}/resend', withId(invite.id)),
    { onError: showFailureToast },
  );
  const revokeInvite = useApiMutation(
    (api) => api.DELETE('/team/invites/{id}', withId(invite.id)),
    { onSuccess: () => showSuccessToast(t('team.invite.revoked')) },
  );

  if (resendInvite.data) return <InviteCodeSheet invite={resendInvite.data} onClose={onClose} />;
  if (revokeSheet.isOpen) {
    return (
      <ConfirmSheet
        title={t('team.invite.revokeTitle')}
        message={t('team.invite.revokeMessage', { email: invite.email })}
        confirmLabel={t('team.invite.revokeConfirm')}
        onConfirm={revokeInvite.mutateAsync}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t(invite.is_expired ? 'team.invite.expiredTitle' : 'team.invite.pendingTitle')}
      message={invite.email}
      onClose={onClose}
    >
      <RowGroup variant="plain">
        <ValueRow label={t('team.role')} value={t(`team.roles.${invite.role}.name`)} />
        <ValueRow label={t('team.invite.sentBy')} value={invite.sent_by_name} />
        <ValueRow
          label={t(invite.is_expired ? 'team.invite.expired' : 'team.invite.expires')}
          value={formatDayAndTime(invite.expires_at)}
          color={invite.is_expired ? 'warning' : 'foreground'}
        />
      </RowGroup>
      <Text variant="caption" color="muted">
        {t('team.invite.resendNote')}
      </Text>
      <View className="gap-1">
        <Button
          label={t('team.invite.resend')}
          isLoading={resendInvite.isPending}
          requiresConnection
          onPress={resendInvite.mutate}
        />
        <Button
          label={t('team.invite.revoke')}
          variant="plainDestructive"
          isDisabled={resendInvite.isPending}
          requiresConnection
          onPress={revokeSheet.open}
        />
      </View>
    </Sheet>
  );
}
