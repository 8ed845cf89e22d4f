import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useConsumption } from '@/hooks/reports/useConsumption';
import { useFlowAlertParams } from '@/hooks/reports/useFlowAlertParams';
import { useSpeedProfile } from '@/hooks/reports/useSpeedProfile';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { findShortestPeriod, ROLLING_PERIODS } from '@/utils/reports/rollingPeriods';
import { EmptyConsumption } from './EmptyConsumption';
import { FigureSummary } from './FigureSummary';
import { FlowCard } from './FlowCard';
import { OperatingModesCard } from './OperatingModesCard';
import { SpeedProfileCard } from './SpeedProfileCard';

type ConsumptionTabProps = { vessel: Schema<'Dashboard'> };

export function ConsumptionTab({ vessel }: ConsumptionTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { alertEngineId, alertTimestampMs } = useFlowAlertParams();
  const [selectedEngineId, setSelectedEngineId] = useState(alertEngineId);
  const [period, setPeriod] = useState(() =>
    alertTimestampMs === null ? '24h' : findShortestPeriod(alertTimestampMs, Date.now()),
  );
  const consumptionQuery = useConsumption(vessel.id, period);
  const speedProfileQuery = useSpeedProfile(vessel.id);

  function refetchQueries(): Promise<unknown> {
    return Promise.all([consumptionQuery.refetch(), speedProfileQuery.refetch()]);
  }

  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SegmentedControl
          options={ROLLING_PERIODS.map((value) => ({
            value,
            label: t(`consumption.periods.${value}`),
          }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
      </View>
      <QueryContent
        query={consumptionQuery}
        skeletonHeights={[76, 380, 180]}
        notFoundTitle={t('vessel.notFound')}
      >
        {(consumption) => (
          <ScrollContent onRefresh={refetchQueries}>
            {consumption.fuel_l === null ? (
              <EmptyConsumption vessel={vessel} period={period} onSelectPeriod={setPeriod} />
            ) : (
              <>
                <Card>
                  <FigureSummary names={['fuel_l', 'l_per_nm', 'co2_t']} values={consumption} />
                  <Text variant="caption" color="muted">
                    {t('consumption.since', { time: formatInstant(consumption.start_at) })}
                  </Text>
                </Card>
                <FlowCard
                  consumption={consumption}
                  alertTimestampMs={alertTimestampMs}
                  selectedEngineId={selectedEngineId}
                  onSelectEngine={setSelectedEngineId}
                />
                <OperatingModesCard
                  modes={consumption.operating_modes}
                  totalFuelL={consumption.fuel_l}
                />
                <SpeedProfileCard query={speedProfileQuery} />
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </View>
  );
}
