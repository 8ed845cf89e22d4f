import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePermissions } from '@/hooks/account/usePermissions';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';

type EmptyFleetProps = { onRefresh: RefreshHandler };

export function EmptyFleet({ onRefresh }: EmptyFleetProps): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const audience = canManage ? 'owner' : 'staff';

  return (
    <ScrollContent onRefresh={onRefresh}>
      <EmptyState
        icon={Ship}
        title={t(`fleet.empty.${audience}.title`)}
        message={t(`fleet.empty.${audience}.message`)}
      >
        {canManage && (
          <Button
            label={t('vessel.add')}
            icon={Plus}
            requiresConnection
            onPress={() => router.push('/vessels/new')}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
