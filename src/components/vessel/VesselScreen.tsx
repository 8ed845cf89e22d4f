import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { UnavailableState } from '@/components/query/UnavailableState';
import { Screen } from '@/components/ui/Screen';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useDashboard } from '@/hooks/fleet/useDashboard';

type VesselScreenProps = {
  title: string;
  permission: 'canManage' | 'canOperate';
  children: (vessel: Schema<'Dashboard'>) => ReactNode;
};

/** A stack screen that edits something of the vessel in the route's `id` parameter. */
export function VesselScreen({ title, permission, children }: VesselScreenProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const dashboardQuery = useDashboard(id);
  const isPermitted = usePermissions()[permission];

  return (
    <Screen title={title} subtitle={dashboardQuery.data?.name}>
      {isPermitted ? (
        <QueryContent
          query={dashboardQuery}
          skeletonHeights={[72, 72, 72]}
          notFoundTitle={t('vessel.notFound')}
          hasFreshnessBanner={false}
        >
          {children}
        </QueryContent>
      ) : (
        <UnavailableState title={t('common.unavailable')} message={t('errors.forbidden')} />
      )}
    </Screen>
  );
}
