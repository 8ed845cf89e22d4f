import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryContent } from '@/components/query/QueryContent';
import { Button } from '@/components/ui/Button';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTeam } from '@/hooks/useTeam';
import { SCREEN_GUTTER } from '@/theme/tokens';
import { TeamList } from './TeamList';

export function TeamContent(): ReactNode {
  const { t } = useTranslation();
  const teamQuery = useTeam();
  const paddingBottom = useBottomInset() + SCREEN_GUTTER;

  return (
    <QueryContent query={teamQuery} skeletonHeights={[72, 72, 72, 72]}>
      {(team) => (
        <>
          <TeamList team={team} onRefresh={teamQuery.refetch} />
          <View className="px-4" style={{ paddingBottom }}>
            <Button
              label={t('team.invite.action')}
              icon={UserPlus}
              requiresConnection
              onPress={() => router.push('/team/invite')}
            />
          </View>
        </>
      )}
    </QueryContent>
  );
}
