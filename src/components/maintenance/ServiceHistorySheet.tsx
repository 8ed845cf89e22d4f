import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { QuantityText } from '@/components/ui/QuantityText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';

type ServiceHistorySheetProps = { engine: Schema<'EngineMaintenance'>; onClose: () => void };

export function ServiceHistorySheet({ engine, onClose }: ServiceHistorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatQuantity } = useFormatter();
  return (
    <Sheet title={t('maintenance.history.title')} message={engine.name} onClose={onClose}>
      <RowGroup variant="plain">
        {engine.service_records.map((record) => (
          <View key={record.id} accessible className="gap-1 py-3">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="label">{formatDay(record.performed_at)}</Text>
              <QuantityText variant="label" quantity={formatQuantity(record.running_hours, 'h')} />
            </View>
            {record.description !== null && <Text>{record.description}</Text>}
            <Text variant="caption" color="muted">
              {t('maintenance.history.recordedBy', { name: record.recorded_by_name })}
            </Text>
          </View>
        ))}
      </RowGroup>
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
