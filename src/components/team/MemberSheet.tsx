import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/account/useAccount';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { hasSingleOwner } from '@/utils/team';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RoleEditor } from './RoleEditor';

type MemberSheetProps = { team: Schema<'Team'>; member: Schema<'Member'>; onClose: () => void };

export function MemberSheet({ team, member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const removalSheet = useDisclosure();
  const removalKind = useAccount().data?.user_id === member.user_id ? 'leave' : 'remove';
  const isOnlyOwner = member.role === 'owner' && hasSingleOwner(team);

  if (removalSheet.isOpen) {
    return <RemoveMemberSheet member={member} kind={removalKind} onClose={onClose} />;
  }
  return (
    <Sheet title={member.name ?? t('team.member.unnamed')} message={member.email} onClose={onClose}>
      {isOnlyOwner ? (
        <>
          <Banner tone="muted" icon={Info} message={t('team.member.onlyOwner')} />
          <Button label={t('common.done')} variant="secondary" onPress={onClose} />
        </>
      ) : (
        <>
          <RoleEditor member={member} onSaved={onClose} />
          <Button
            label={t(`team.${removalKind}.action`)}
            variant="plainDestructive"
            requiresConnection
            onPress={removalSheet.open}
          />
        </>
      )}
    </Sheet>
  );
}
