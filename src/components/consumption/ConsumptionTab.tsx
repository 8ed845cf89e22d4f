import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConsumption } from '@/hooks/reports/useConsumption';
import { useSpeedProfile } from '@/hooks/reports/useSpeedProfile';
import { EmptyConsumption } from './EmptyConsumption';
import { FigureSummary } from './FigureSummary';
import { FlowCard } from './FlowCard';
import { OperatingModesCard } from './OperatingModesCard';
import { SpeedProfileCard } from './SpeedProfileCard';

const PERIODS: Schema<'ConsumptionPeriod'>[] = ['6h', '24h', '7d', '30d'];

type ConsumptionTabProps = { vessel: Schema<'Dashboard'> };

export function ConsumptionTab({ vessel }: ConsumptionTabProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Schema<'ConsumptionPeriod'>>('24h');
  const consumptionQuery = useConsumption(vessel.id, period);
  const speedProfileQuery = useSpeedProfile(vessel.id);

  function refetchQueries(): Promise<unknown> {
    return Promise.all([consumptionQuery.refetch(), speedProfileQuery.refetch()]);
  }

  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`consumption.periods.${value}`) }))}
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
                </Card>
                <FlowCard consumption={consumption} />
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
