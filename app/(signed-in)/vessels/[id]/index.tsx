import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/query/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { OverviewTab } from '@/components/vessel/OverviewTab';
import { VesselMenuButton } from '@/components/vessel/VesselMenuButton';
import { VesselStatusLine } from '@/components/vessel/VesselStatusLine';
import { useDashboard } from '@/hooks/useDashboard';
import { usePermissions } from '@/hooks/usePermissions';
import { isAccessLost } from '@/api/ApiError';

export default function VesselRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canManage } = usePermissions();
  const dashboardQuery = useDashboard(id);
  const vessel = isAccessLost(dashboardQuery.error) ? undefined : dashboardQuery.data;

  return (
    <Screen
      title={vessel?.name ?? t('vessel.title')}
      subtitle={vessel && <VesselStatusLine vessel={vessel} />}
      action={vessel && canManage && <VesselMenuButton vessel={vessel} />}
    >
      <QueryContent
        query={dashboardQuery}
        skeletonHeights={[244, 78, 180]}
        notFoundTitle={t('vessel.notFound')}
      >
        {(dashboard) => <OverviewTab vessel={dashboard} onRefresh={dashboardQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
