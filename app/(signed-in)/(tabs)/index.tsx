import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyFleet } from '@/components/fleet/EmptyFleet';
import { FleetList } from '@/components/fleet/FleetList';
import { QueryContent } from '@/components/query/QueryContent';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useFleet } from '@/hooks/fleet/useFleet';

export default function FleetRoute(): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const companyName = useAccount().data?.company?.name;
  const fleetQuery = useFleet();
  const vesselCount = fleetQuery.data?.items.length ?? 0;

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.fleet')}
      subtitle={
        vesselCount > 0
          ? `${companyName} · ${t('fleet.vesselCount', { count: vesselCount })}`
          : companyName
      }
      action={
        canManage &&
        vesselCount > 0 && (
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('vessel.add')}
            requiresConnection
            onPress={() => router.push('/vessels/new')}
          />
        )
      }
    >
      <QueryContent query={fleetQuery} skeletonHeights={[76, 148, 148, 148]}>
        {(fleet) =>
          vesselCount > 0 ? (
            <FleetList fleet={fleet} onRefresh={fleetQuery.refetch} />
          ) : (
            <EmptyFleet onRefresh={fleetQuery.refetch} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
