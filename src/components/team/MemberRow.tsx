import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { useAccount } from '@/hooks/account/useAccount';
import { getDisplayName } from '@/utils/team';
import { Avatar } from './Avatar';
import { PersonRow } from './PersonRow';

type MemberRowProps = { member: Schema<'Member'>; onPress: () => void };

export function MemberRow({ member, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentUser = useAccount().data?.user_id === member.user_id;
  const name = getDisplayName(member);
  return (
    <PersonRow
      leadingIcon={<Avatar person={member} variant="row" />}
      title={isCurrentUser ? t('team.you', { name }) : name}
      subtitle={member.name === null ? undefined : member.email}
      onPress={onPress}
    />
  );
}
