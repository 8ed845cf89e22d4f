import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { countHoursToService } from '@/utils/maintenance/serviceSchedule';
import { EnduranceCard } from './EnduranceCard';
import { EngineRow } from './EngineRow';
import { FuelCard } from './FuelCard';
import { NavigationCard } from './NavigationCard';
import { SetupCard } from './SetupCard';
import { VesselBanners } from './VesselBanners';

type OverviewTabProps = { vessel: Schema<'Dashboard'>; onRefresh: RefreshHandler };

export function OverviewTab({ vessel, onRefresh }: OverviewTabProps): ReactNode {
  const { t } = useTranslation();

  function describeServiceDue(engine: Schema<'EngineGauge'>): string {
    const hours = countHoursToService(engine);
    return t(hours < 0 ? 'vessel.serviceOverdue' : 'vessel.serviceDue', {
      name: engine.name,
      count: Math.abs(hours),
    });
  }

  if (vessel.last_seen === null) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <SetupCard vessel={vessel} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={onRefresh}>
      <VesselBanners vessel={vessel} />
      {!vessel.has_active_device && <SetupCard vessel={vessel} />}
      {vessel.tanks.length > 0 && <FuelCard vessel={vessel} />}
      <NavigationCard vessel={vessel} />
      {vessel.engines.length > 0 && (
        <Section title={t('equipment.engines')}>
          <RowGroup>
            {vessel.engines.map((engine) => (
              <EngineRow key={engine.id} vessel={vessel} engine={engine} />
            ))}
          </RowGroup>
        </Section>
      )}
      {vessel.engines
        .filter((engine) => engine.is_service_due)
        .map((engine) => (
          <Banner
            key={engine.id}
            tone="warning"
            icon={Wrench}
            message={describeServiceDue(engine)}
            onPress={() => router.setParams({ tab: 'maintenance', section: 'service' })}
          />
        ))}
      {vessel.tanks.length > 0 && <EnduranceCard vessel={vessel} />}
    </ScrollContent>
  );
}
