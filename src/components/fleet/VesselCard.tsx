import Bell from 'lucide-react-native/icons/bell';
import Fuel from 'lucide-react-native/icons/fuel';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeBunkerProgress } from '@/utils/bunkering/bunkerProgress';
import { openVessel } from '@/utils/navigation';
import { SetupPrompt } from './SetupPrompt';
import { StatusBadge } from './StatusBadge';
import { VesselFigures } from './VesselFigures';

type VesselCardProps = { vessel: Schema<'VesselSummary'> };

/** Memoised: a poll keeps the identity of each vessel whose figures did not change. */
export const VesselCard = memo(function VesselCard({ vessel }: VesselCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock } = useFormatter();
  const alertCount = vessel.open_alert_count;

  return (
    <Touchable onPress={() => openVessel(vessel.id)} className="gap-2.5 rounded-card bg-card p-4">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="headline" className="flex-1">
            {vessel.name}
          </Text>
          <View className="max-w-[60%] flex-row flex-wrap justify-end gap-1.5">
            {alertCount > 0 && (
              <View
                // A phone would otherwise flatten this view away, and its label with it.
                collapsable={false}
                role="img"
                aria-label={t('fleet.openAlerts', { count: alertCount })}
              >
                <Badge tone="danger" icon={Bell} label={String(alertCount)} />
              </View>
            )}
            <StatusBadge vessel={vessel} />
          </View>
        </View>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {`${vessel.type}\u00A0·\u00A0${vessel.fuel_type}`}
        </Text>
      </View>

      {vessel.last_seen === null ? <SetupPrompt /> : <VesselFigures vessel={vessel} />}

      {vessel.active_bunker_sessions.map((session) => (
        <Badge
          key={session.id}
          tone="accent"
          icon={Fuel}
          label={describeBunkerProgress(session, formatStock, t)}
        />
      ))}
    </Touchable>
  );
});
