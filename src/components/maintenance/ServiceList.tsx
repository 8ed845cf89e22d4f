import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/query/QueryContent';
import { Banner } from '@/components/ui/Banner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useMaintenance } from '@/hooks/maintenance/useMaintenance';
import { EmptyEngines } from './EmptyEngines';
import { EngineServiceCard } from './EngineServiceCard';
import { OverdueNotesBanner } from './OverdueNotesBanner';

type ServiceListProps = {
  vesselId: string;
  onSelectSection: (section: 'anomalies' | 'notes') => void;
};

/** Each engine's next service, below links to whatever needs attention in the other sections. */
export function ServiceList({ vesselId, onSelectSection }: ServiceListProps): ReactNode {
  const { t } = useTranslation();
  const maintenanceQuery = useMaintenance(vesselId);
  return (
    <QueryContent query={maintenanceQuery} skeletonHeights={[272, 272]}>
      {({ engines, anomalies }) => (
        <ScrollContent onRefresh={maintenanceQuery.refetch}>
          {anomalies.length > 0 && (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              message={t('maintenance.anomalies.count', { count: anomalies.length })}
              onPress={() => onSelectSection('anomalies')}
            />
          )}
          <OverdueNotesBanner vesselId={vesselId} onPress={() => onSelectSection('notes')} />
          {engines.map((engine) => (
            <EngineServiceCard key={engine.id} vesselId={vesselId} engine={engine} />
          ))}
          {engines.length === 0 && <EmptyEngines vesselId={vesselId} />}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
