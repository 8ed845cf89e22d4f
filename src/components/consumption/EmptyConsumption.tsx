import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Cog from 'lucide-react-native/icons/cog';
import Router from 'lucide-react-native/icons/router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermissions } from '@/hooks/account/usePermissions';

const CAUSES = {
  noEngines: { icon: Cog, screen: 'engine' },
  noDevice: { icon: Router, screen: 'device' },
  noFlow: { icon: Activity, screen: 'equipment' },
};

type EmptyConsumptionProps = {
  vessel: Schema<'Dashboard'>;
  period: Schema<'ConsumptionPeriod'>;
  onSelectPeriod: (period: Schema<'ConsumptionPeriod'>) => void;
};

export function EmptyConsumption({
  vessel,
  period,
  onSelectPeriod,
}: EmptyConsumptionProps): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const cause = findCause(vessel);
  const { icon, screen } = CAUSES[cause];
  const message = t(`consumption.empty.${cause}.message`);
  const canExtendPeriod = vessel.last_seen !== null && period !== '30d';

  return (
    <EmptyState
      icon={icon}
      title={t(`consumption.empty.${cause}.title`)}
      message={canManage ? message : `${message} ${t('consumption.empty.ownerOnly')}`}
    >
      <View className="gap-1">
        {canManage && (
          <Button
            label={t(`consumption.empty.${cause}.action`)}
            requiresConnection
            onPress={() => router.push(`/vessels/${vessel.id}/${screen}`)}
          />
        )}
        {canExtendPeriod && (
          <Button
            label={t('consumption.empty.showLongestPeriod')}
            variant="plain"
            onPress={() => onSelectPeriod('30d')}
          />
        )}
      </View>
    </EmptyState>
  );
}

function findCause(vessel: Schema<'Dashboard'>): keyof typeof CAUSES {
  if (vessel.engines.length === 0) return 'noEngines';
  return vessel.has_active_device ? 'noFlow' : 'noDevice';
}
