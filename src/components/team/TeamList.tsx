import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/query/QueryContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useTeam } from '@/hooks/useTeam';
import { ROLES } from '@/utils/team';
import { InviteRow } from './InviteRow';
import { MemberSection } from './MemberSection';
import { MemberSheet } from './MemberSheet';

export function TeamList(): ReactNode {
  const { t } = useTranslation();
  const teamQuery = useTeam();
  // A role change moves a row to another section, so the row cannot hold its own sheet.
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedMember = teamQuery.data?.members.find(
    (member) => member.user_id === selectedUserId,
  );

  const inviteButton = (
    <Button
      label={t('team.invite.action')}
      icon={UserPlus}
      requiresConnection
      onPress={() => router.push('/team/invite')}
    />
  );

  return (
    <QueryContent query={teamQuery} skeletonHeights={[72, 72, 72, 72]}>
      {(team) => (
        <ScrollContent onRefresh={teamQuery.refetch} footer={inviteButton}>
          {team.invites.length > 0 && (
            <Section title={t('team.invite.group')}>
              <RowGroup>
                {team.invites.map((invite) => (
                  <InviteRow key={invite.id} invite={invite} />
                ))}
              </RowGroup>
            </Section>
          )}
          {ROLES.map((role) => (
            <MemberSection key={role} team={team} role={role} onSelect={setSelectedUserId} />
          ))}
          {team.members.length === 1 && team.invites.length === 0 && (
            <EmptyState
              icon={Users}
              title={t('team.empty.title')}
              message={t('team.empty.message')}
            />
          )}
          {selectedMember && (
            <MemberSheet
              team={team}
              member={selectedMember}
              onClose={() => setSelectedUserId(null)}
            />
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
