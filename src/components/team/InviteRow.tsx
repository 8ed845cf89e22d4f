import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { IconTile } from '@/components/ui/IconTile';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { PersonRow } from './PersonRow';

type InviteRowProps = { invite: Schema<'Invite'>; onPress: () => void };

export function InviteRow({ invite, onPress }: InviteRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, toWallClock } = useFormatter();
  const tone = invite.is_expired ? 'warning' : 'muted';
  const summary = t(invite.is_expired ? 'team.invite.expiredSummary' : 'team.invite.summary', {
    role: t(`team.roles.${invite.role}.name`),
    date: formatCalendarDate(toWallClock(invite.expires_at).date),
  });

  return (
    <PersonRow
      leadingIcon={<IconTile icon={Mail} tone={tone} />}
      title={invite.email}
      subtitle={summary}
      subtitleColor={tone}
      onPress={onPress}
    />
  );
}
