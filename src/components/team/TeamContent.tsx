import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/query/QueryContent';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useTeam } from '@/hooks/account/useTeam';
import { TeamList } from './TeamList';

export function TeamContent(): ReactNode {
  const { t } = useTranslation();
  const teamQuery = useTeam();

  return (
    <QueryContent query={teamQuery} skeletonHeights={[72, 72, 72, 72]}>
      {(team) => (
        <>
          <TeamList team={team} onRefresh={teamQuery.refetch} />
          <ScreenFooter>
            <Button
              label={t('team.invite.action')}
              icon={UserPlus}
              requiresConnection
              onPress={() => router.push('/team/invite')}
            />
          </ScreenFooter>
        </>
      )}
    </QueryContent>
  );
}
