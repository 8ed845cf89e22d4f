import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermissions } from '@/hooks/account/usePermissions';

const NEXT_STEPS = {
  addTank: {
    messageKey: 'bunkering.list.emptyWithoutTanks',
    labelKey: 'equipment.tank.add',
    screen: 'tank',
  },
  checkEquipment: {
    messageKey: 'bunkering.list.emptyWithoutReadings',
    labelKey: 'bunkering.list.checkEquipment',
    screen: 'equipment',
  },
} as const;

type NoTankLevelStateProps = { vessel: Schema<'Dashboard'> };

export function NoTankLevelState({ vessel }: NoTankLevelStateProps): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const nextStep = vessel.tanks.length === 0 ? NEXT_STEPS.addTank : NEXT_STEPS.checkEquipment;

  return (
    <EmptyState
      icon={Fuel}
      title={t('bunkering.list.emptyTitle')}
      message={t(canManage ? nextStep.messageKey : 'bunkering.list.emptyWithoutLevels')}
    >
      {canManage && (
        <Button
          label={t(nextStep.labelKey)}
          requiresConnection
          onPress={() => router.push(`/vessels/${vessel.id}/${nextStep.screen}`)}
        />
      )}
    </EmptyState>
  );
}
