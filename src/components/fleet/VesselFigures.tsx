import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { isPositionOutdated } from '@/utils/map/mapLayers';

type VesselFiguresProps = { vessel: Schema<'VesselSummary'> };

export function VesselFigures({ vessel }: VesselFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock, formatFill, formatQuantity } = useFormatter();
  const speed = formatQuantity(vessel.position?.sog_kn, 'kn').text;
  const isSpeedOutdated = vessel.position !== null && isPositionOutdated(vessel);

  function describeOutlook(): string {
    if (vessel.is_receiving_backlog) return t('vessel.receivingBacklog');
    if (vessel.last_seen === null) return t('vessel.noReadings');
    if (vessel.unreported_tank_count > 0)
      return t('fleet.unreportedTanks', { count: vessel.unreported_tank_count });
    if (vessel.endurance_days === null) return '';
    return t('fleet.endurance', { count: Math.floor(vessel.endurance_days) });
  }

  return (
    <>
      <View className="gap-2">
        <View className="flex-row items-baseline justify-between">
          <QuantityText quantity={formatStock(vessel.fuel_m3, vessel.density_kg_m3)} />
          <Text variant="label" color={vessel.is_fuel_low ? 'danger' : 'foreground'} isNumeric>
            {vessel.is_fuel_low && `${t('vessel.low')} · `}
            {vessel.fuel_pct !== null && formatFill(vessel.fuel_pct, vessel.low_fuel_pct)}
          </Text>
        </View>
        <ProgressBar
          percentage={vessel.fuel_pct ?? 0}
          markerPercentage={vessel.low_fuel_pct}
          tone={vessel.is_fuel_low ? 'danger' : 'accent'}
        />
      </View>

      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Gauge} size={15} />
          <Text variant="caption" color="muted">
            {isSpeedOutdated ? t('fleet.lastSpeed', { speed }) : speed}
          </Text>
        </View>
        <Text variant="caption" color="muted" className="shrink">
          {describeOutlook()}
        </Text>
      </View>
    </>
  );
}
