import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { StaleValueNote } from './StaleValueNote';

type EngineRowProps = { vessel: Schema<'Dashboard'>; engine: Schema<'EngineGauge'> };

export function EngineRow({ vessel, engine }: EngineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const flowPercentage = ((engine.flow_lph ?? 0) / engine.max_flow_lph) * 100;
  const isFlowHigh = flowPercentage > 100;
  const isTemperatureHigh = engine.temp_c !== null && engine.temp_c > engine.max_temp_c;
  const conditions = [
    engine.running_hours !== null && formatQuantity(engine.running_hours, 'h').text,
    engine.temp_c !== null && formatQuantity(engine.temp_c, 'celsius').text,
  ];

  const flowGauge = (
    <View className="min-w-24 gap-1">
      <View className="items-end">
        <QuantityText
          quantity={formatQuantity(engine.flow_lph, 'lph')}
          color={isFlowHigh ? 'danger' : 'foreground'}
        />
      </View>
      <ProgressBar percentage={flowPercentage} tone={isFlowHigh ? 'danger' : 'accent'} />
    </View>
  );

  return (
    <Row
      title={engine.name}
      subtitle={conditions.filter(Boolean).join(' · ') || undefined}
      accessory={flowGauge}
    >
      {isFlowHigh && (
        <Text variant="caption" color="danger">
          {t('vessel.aboveLimit', { limit: formatQuantity(engine.max_flow_lph, 'lph').text })}
        </Text>
      )}
      {isTemperatureHigh && (
        <Text variant="caption" color="danger">
          {t('vessel.aboveLimit', { limit: formatQuantity(engine.max_temp_c, 'celsius').text })}
        </Text>
      )}
      <StaleValueNote vessel={vessel} refId={engine.id} />
    </Row>
  );
}
