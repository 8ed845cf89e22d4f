import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { ServiceHistorySheet } from './ServiceHistorySheet';

type ServiceActionsProps = { vesselId: string; engine: Schema<'EngineMaintenance'> };

export function ServiceActions({ vesselId, engine }: ServiceActionsProps): ReactNode {
  const { t } = useTranslation();
  const { canOperate } = usePermissions();
  const historySheet = useDisclosure();
  const hasHistory = engine.service_records.length > 0;
  if (!canOperate && !hasHistory) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {canOperate && (
        <View className="grow">
          <Button
            label={t('maintenance.record.title')}
            variant="secondary"
            requiresConnection
            onPress={() => router.push(`/vessels/${vesselId}/service?engineId=${engine.id}`)}
          />
        </View>
      )}
      {hasHistory && (
        <View className="grow">
          <Button
            label={t('maintenance.history.button')}
            variant="secondary"
            onPress={historySheet.open}
          />
        </View>
      )}
      {historySheet.isOpen && <ServiceHistorySheet engine={engine} onClose={historySheet.close} />}
    </View>
  );
}
