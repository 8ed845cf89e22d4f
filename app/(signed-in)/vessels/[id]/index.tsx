import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccessLost } from '@/api/ApiError';
import { VesselAlertsTab } from '@/components/alerts/VesselAlertsTab';
import { BunkeringTab } from '@/components/bunkering/BunkeringTab';
import { ConsumptionTab } from '@/components/consumption/ConsumptionTab';
import { MaintenanceTab } from '@/components/maintenance/MaintenanceTab';
import { VesselMapTab } from '@/components/map/VesselMapTab';
import { QueryContent } from '@/components/query/QueryContent';
import { ChipRow } from '@/components/ui/ChipRow';
import { Screen } from '@/components/ui/Screen';
import { OverviewTab } from '@/components/vessel/OverviewTab';
import { VesselMenuButton } from '@/components/vessel/VesselMenuButton';
import { VesselStatusLine } from '@/components/vessel/VesselStatusLine';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useDashboard } from '@/hooks/fleet/useDashboard';
import { VESSEL_TABS } from '@/utils/navigation';

const TAB_COMPONENTS = {
  overview: OverviewTab,
  map: VesselMapTab,
  bunkering: BunkeringTab,
  consumption: ConsumptionTab,
  alerts: VesselAlertsTab,
  maintenance: MaintenanceTab,
};

export default function VesselRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const { canManage } = usePermissions();
  const dashboardQuery = useDashboard(params.id);
  const vessel = isAccessLost(dashboardQuery.error) ? undefined : dashboardQuery.data;
  const selectedTab = VESSEL_TABS.find((tab) => tab === params.tab) ?? 'overview';
  const TabContent = TAB_COMPONENTS[selectedTab];

  return (
    <Screen
      title={vessel?.name ?? t('vessel.title')}
      subtitle={vessel && <VesselStatusLine vessel={vessel} />}
      action={vessel && canManage && <VesselMenuButton vessel={vessel} />}
    >
      {vessel && (
        <ChipRow
          role="tablist"
          options={VESSEL_TABS.map((value) => ({ value, label: t(`vessel.tabs.${value}`) }))}
          selectedValue={selectedTab}
          onSelect={(tab) => router.setParams({ tab })}
        />
      )}
      <QueryContent
        query={dashboardQuery}
        skeletonHeights={[244, 78, 180]}
        notFoundTitle={t('vessel.notFound')}
        hasFreshnessBanner={selectedTab === 'overview'}
      >
        {(dashboard) => <TabContent vessel={dashboard} onRefresh={dashboardQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
