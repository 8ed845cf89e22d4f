import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermissions } from '@/hooks/account/usePermissions';

type EmptyEnginesProps = { vesselId: string };

export function EmptyEngines({ vesselId }: EmptyEnginesProps): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  return (
    <EmptyState
      icon={Wrench}
      title={t('maintenance.service.empty.title')}
      message={t(`maintenance.service.empty.${canManage ? 'message' : 'ownerOnly'}`)}
    >
      {canManage && (
        <Button
          label={t('equipment.engine.add')}
          icon={Plus}
          requiresConnection
          onPress={() => router.push(`/vessels/${vesselId}/engine`)}
        />
      )}
    </EmptyState>
  );
}
