import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/account/useAccount';
import { useTeam } from '@/hooks/account/useTeam';
import { hasSingleOwner } from '@/utils/team';
import { DeleteAccountForm } from './DeleteAccountForm';

/** Tells an owner what happens to the company before it asks for their password. */
export function OwnerAccountDeletion(): ReactNode {
  const { t } = useTranslation();
  const companyName = useAccount().data?.company?.name;
  const teamQuery = useTeam();

  function renderContent(team: Schema<'Team'>): ReactNode {
    if (team.members.length === 1) return <DeleteAccountForm expectedScope="withCompany" />;
    if (!hasSingleOwner(team)) return <DeleteAccountForm expectedScope="accountOnly" />;
    return (
      <ScrollContent>
        <EmptyState
          icon={Users}
          tone="warning"
          title={t('account.deletion.lastOwnerTitle')}
          message={t('account.deletion.lastOwnerMessage', { company: companyName })}
        >
          <Button label={t('account.deletion.openTeam')} onPress={() => router.push('/team')} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <QueryContent query={teamQuery} skeletonHeights={[96, 72]} hasFreshnessBanner={false}>
      {renderContent}
    </QueryContent>
  );
}
