import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { IconTile } from '@/components/ui/IconTile';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { InviteSheet } from './InviteSheet';
import { PersonRow } from './PersonRow';

type InviteRowProps = { invite: Schema<'Invite'> };

export function InviteRow({ invite }: InviteRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, toWallClock } = useFormatter();
  const detailSheet = useDisclosure();
  const tone = invite.is_expired ? 'warning' : 'muted';
  const summary = t(invite.is_expired ? 'team.invite.expiredSummary' : 'team.invite.summary', {
    role: t(`team.roles.${invite.role}.name`),
    date: formatCalendarDate(toWallClock(invite.expires_at).date),
  });

  return (
    <>
      <PersonRow
        picture={<IconTile icon={Mail} tone={tone} />}
        title={invite.email}
        subtitle={summary}
        subtitleColor={tone}
        onPress={detailSheet.open}
      />
      {detailSheet.isOpen && <InviteSheet invite={invite} onClose={detailSheet.close} />}
    </>
  );
}
