import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { CardSegment } from '@/components/ui/CardSegment';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';

type TrackPointRowProps = { point: Schema<'TrackPoint'>; index: number; rowCount: number };

/** Rows run newest first, so the gap before `point` is shown below it. */
export function TrackPointRow({ point, index, rowCount }: TrackPointRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinate, formatDayAndTime, formatQuantity } = useFormatter();

  return (
    <CardSegment rowIndex={index} rowCount={rowCount}>
      <View accessible className="flex-row items-center gap-3 py-3">
        <View className="flex-1">
          <Text isNumeric>{formatCoordinate(point)}</Text>
          <Text variant="caption" color="muted">
            {formatDayAndTime(point.ts)}
          </Text>
        </View>
        <QuantityText variant="label" quantity={formatQuantity(point.sog_kn, 'kn')} />
      </View>
      {point.follows_gap && (
        <View className="items-start border-t border-border py-3">
          <Badge tone="warning" icon={RouteOff} label={t('map.track.gap')} />
        </View>
      )}
    </CardSegment>
  );
}
