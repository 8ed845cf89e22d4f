import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LossChartCard } from '@/components/accounting/LossChartCard';
import { LossExplanationCard } from '@/components/accounting/LossExplanationCard';
import { LossRecords } from '@/components/accounting/LossRecords';
import { LossSummaryCard } from '@/components/accounting/LossSummaryCard';
import { QueryContent } from '@/components/query/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFuelLoss } from '@/hooks/accounting/useFuelLoss';

export default function FuelLossRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFuelLoss(id);

  return (
    <Screen
      title={t(
        query.data?.is_explained ? 'accounting.loss.explainedTitle' : 'accounting.loss.title',
      )}
      subtitle={query.data?.alert.vessel_name}
    >
      <QueryContent
        query={query}
        skeletonHeights={[224, 300, 200]}
        notFoundTitle={t('accounting.loss.notFound')}
      >
        {(loss) => (
          <ScrollContent onRefresh={query.refetch}>
            <LossSummaryCard loss={loss} />
            <LossChartCard loss={loss} />
            <LossExplanationCard loss={loss} />
            <LossRecords loss={loss} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
