import Bell from 'lucide-react-native/icons/bell';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeBunkerProgress } from '@/utils/bunkering/bunkerProgress';
import { openVessel } from '@/utils/navigation';
import { StatusBadge } from './StatusBadge';

type VesselCardProps = { vessel: Schema<'VesselSummary'> };

/** Memoised: a poll keeps the identity of each vessel whose figures did not change. */
export const VesselCard = memo(function VesselCard({ vessel }: VesselCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock, formatFill, formatQuantity } = useFormatter();
  const alertCount = vessel.open_alert_count;

  function describeOutlook(): string {
    if (vessel.is_receiving_backlog) return t('vessel.receivingBacklog');
    if (vessel.last_seen === null) return t('vessel.noReadings');
    if (vessel.unreported_tank_count > 0)
      return t('fleet.unreportedTanks', { count: vessel.unreported_tank_count });
    if (vessel.endurance_days === null) return '';
    return t('fleet.endurance', { count: Math.floor(vessel.endurance_days) });
  }

  return (
    <Touchable onPress={() => openVessel(vessel.id)} className="gap-2.5 rounded-card bg-card p-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-28 flex-1">
          <Text variant="headline">{vessel.name}</Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={2}
          >{`${vessel.type}\u00A0·\u00A0${vessel.fuel_type}`}</Text>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2">
          {alertCount > 0 && (
            <View
              // A phone would otherwise flatten this view away, and its label with it.
              collapsable={false}
              role="img"
              aria-label={t('fleet.openAlerts', { count: alertCount })}
            >
              <Badge tone="danger" icon={Bell} label={String(alertCount)} />
            </View>
          )}
          <StatusBadge vessel={vessel} />
        </View>
      </View>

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
            {formatQuantity(vessel.position?.sog_kn, 'kn').text}
          </Text>
        </View>
        <Text variant="caption" color="muted" className="shrink">
          {describeOutlook()}
        </Text>
      </View>

      {vessel.active_bunker_sessions.map((session) => (
        <Badge
          key={session.id}
          tone="accent"
          icon={Fuel}
          label={describeBunkerProgress(session, formatStock, t)}
        />
      ))}
    </Touchable>
  );
});
