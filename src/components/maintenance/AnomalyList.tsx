import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useMaintenance } from '@/hooks/maintenance/useMaintenance';
import { AnomalyCard } from './AnomalyCard';

/** Anomalies have no id. There is at most one per kind, tank or engine, and sensor or condition. */
function getAnomalyKey(anomaly: Schema<'Anomaly'>): string {
  return [
    anomaly.kind,
    'ref_id' in anomaly && anomaly.ref_id,
    anomaly.kind === 'stale_sensor' && anomaly.evidence.sensor_kind,
    anomaly.kind === 'flow_spike' && anomaly.evidence.condition,
  ].join();
}

type AnomalyListProps = { vesselId: string };

export function AnomalyList({ vesselId }: AnomalyListProps): ReactNode {
  const { t } = useTranslation();
  const maintenanceQuery = useMaintenance(vesselId);
  return (
    <QueryContent query={maintenanceQuery} skeletonHeights={[196, 196]}>
      {({ anomalies, density_kg_m3: densityKgM3 }) => (
        <ScrollContent onRefresh={maintenanceQuery.refetch}>
          {anomalies.map((anomaly) => (
            <AnomalyCard key={getAnomalyKey(anomaly)} anomaly={anomaly} densityKgM3={densityKgM3} />
          ))}
          {anomalies.length === 0 && (
            <EmptyState
              icon={ShieldCheck}
              tone="success"
              title={t('maintenance.anomalies.empty.title')}
              message={t('maintenance.anomalies.empty.message')}
            />
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
