import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermissions } from '@/hooks/account/usePermissions';

type NoPositionStateProps = { vessel: Schema<'Dashboard'> };

export function NoPositionState({ vessel }: NoPositionStateProps): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();

  function describeNextStep(): string {
    if (vessel.has_active_device) return t('map.noPosition.hint');
    return t(canManage ? 'map.noPosition.ownerHint' : 'map.noPosition.staffHint');
  }

  return (
    <EmptyState icon={MapPinOff} title={t('map.noPosition.title')} message={describeNextStep()}>
      {canManage && !vessel.has_active_device && (
        <Button
          label={t('vessel.setup.device.title')}
          requiresConnection
          onPress={() => router.push(`/vessels/${vessel.id}/device`)}
        />
      )}
    </EmptyState>
  );
}
