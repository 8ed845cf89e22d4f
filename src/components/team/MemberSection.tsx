import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { getDisplayName } from '@/utils/team';
import { Avatar } from './Avatar';
import { PersonRow } from './PersonRow';

type MemberSectionProps = {
  team: Schema<'Team'>;
  role: Schema<'Role'>;
  onSelect: (userId: string) => void;
};

/** The members who have `role`. Renders nothing when there are none. */
export function MemberSection({ team, role, onSelect }: MemberSectionProps): ReactNode {
  const { t } = useTranslation();
  const currentUserId = useAccount().data?.user_id;
  const members = team.members.filter((member) => member.role === role);
  if (members.length === 0) return null;

  function getTitle(member: Schema<'Member'>): string {
    const name = getDisplayName(member);
    return member.user_id === currentUserId ? t('team.you', { name }) : name;
  }

  return (
    <Section title={t(`team.roles.${role}.group`)}>
      <RowGroup>
        {members.map((member) => (
          <PersonRow
            key={member.user_id}
            picture={<Avatar person={member} variant="row" />}
            title={getTitle(member)}
            subtitle={member.name === null ? undefined : member.email}
            onPress={() => onSelect(member.user_id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
