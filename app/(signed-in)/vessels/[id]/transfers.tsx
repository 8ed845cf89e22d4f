import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferList } from '@/components/accounting/TransferList';
import { QueryContent } from '@/components/query/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useTransfers } from '@/hooks/accounting/useTransfers';
import { useDashboard } from '@/hooks/fleet/useDashboard';

export default function TransfersRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vesselQuery = useDashboard(id);
  const transfersQuery = useTransfers(id);
  const stateProps = { skeletonHeights: [124, 124, 124], notFoundTitle: t('vessel.notFound') };

  return (
    <Screen title={t('accounting.transfers.title')} subtitle={vesselQuery.data?.name}>
      <QueryContent {...stateProps} query={vesselQuery} hasFreshnessBanner={false}>
        {(vessel) => (
          <QueryContent {...stateProps} query={transfersQuery}>
            {({ pages }) => (
              <TransferList
                vessel={vessel}
                transfers={pages.flatMap((page) => page.items)}
                query={transfersQuery}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
