import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Text, type TextVariant } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { PositionTime } from './PositionTime';

type PositionTextProps = { vessel: Schema<'VesselSummary'>; variant: TextVariant };

export function PositionText({ vessel, variant }: PositionTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinate } = useFormatter();

  return (
    <View accessible className="shrink">
      <Text variant={variant} isNumeric>
        {vessel.position ? formatCoordinate(vessel.position) : t('map.noPosition.title')}
      </Text>
      <PositionTime vessel={vessel} />
    </View>
  );
}
