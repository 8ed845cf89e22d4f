import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { ROLES } from '@/utils/team';
import { InviteRow } from './InviteRow';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

type TeamListProps = { team: Schema<'Team'>; onRefresh: RefreshHandler };

export function TeamList({ team, onRefresh }: TeamListProps): ReactNode {
  const { t } = useTranslation();
  const { members, invites } = team;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedInvite = invites.find((invite) => invite.id === selectedId);
  const selectedMember = members.find((member) => member.user_id === selectedId);
  const closeSheet = (): void => setSelectedId(null);

  const inviteGroup = {
    title: t('team.invite.group'),
    rows: invites.map((invite) => (
      <InviteRow key={invite.id} invite={invite} onPress={() => setSelectedId(invite.id)} />
    )),
  };
  const roleGroups = ROLES.map((role) => ({
    title: t(`team.roles.${role}.group`),
    rows: members
      .filter((member) => member.role === role)
      .map((member) => (
        <MemberRow
          key={member.user_id}
          member={member}
          onPress={() => setSelectedId(member.user_id)}
        />
      )),
  }));
  const emptyState = members.length === 1 && invites.length === 0 && (
    <EmptyState icon={Users} title={t('team.empty.title')} message={t('team.empty.message')} />
  );

  return (
    <>
      <GroupedList
        groups={[inviteGroup, ...roleGroups]}
        footer={emptyState}
        onRefresh={onRefresh}
      />
      {selectedInvite && <InviteSheet invite={selectedInvite} onClose={closeSheet} />}
      {selectedMember && <MemberSheet team={team} member={selectedMember} onClose={closeSheet} />}
    </>
  );
}
