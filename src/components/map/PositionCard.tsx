import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { StatusBadge } from '@/components/fleet/StatusBadge';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { openVessel } from '@/utils/navigation';
import { PositionText } from './PositionText';

type PositionCardProps = { vessel: Schema<'VesselSummary'> };

export const PositionCard = memo(function PositionCard({ vessel }: PositionCardProps): ReactNode {
  const { formatQuantity, formatCourse } = useFormatter();
  const { position } = vessel;

  return (
    <Touchable
      onPress={() => openVessel(vessel.id, 'map')}
      className="gap-2 rounded-card bg-card p-4"
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="headline" className="min-w-28 flex-1">
          {vessel.name}
        </Text>
        <StatusBadge vessel={vessel} />
      </View>
      <View className="flex-row justify-between gap-3">
        <PositionText vessel={vessel} variant="body" />
        {position && (
          <View className="items-end">
            <QuantityText variant="label" quantity={formatQuantity(position.sog_kn, 'kn')} />
            <Text variant="caption" color="muted">
              {formatCourse(position.cog_deg).text}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});
