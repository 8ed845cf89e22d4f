import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Fuel from 'lucide-react-native/icons/fuel';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Thermometer from 'lucide-react-native/icons/thermometer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeAlert, getAlertTitle } from '@/utils/alerts/alertMessages';
import { openAlert } from '@/utils/alerts/alertNavigation';
import { AlertAcknowledgement } from './AlertAcknowledgement';

const ICON_TILES: Record<Schema<'Alert'>['kind'], ComponentProps<typeof IconTile>> = {
  low_fuel: { icon: Fuel, tone: 'danger' },
  bunker_mismatch: { icon: Scale, tone: 'danger' },
  fuel_loss: { icon: DropletOff, tone: 'danger' },
  engine_temp: { icon: Thermometer, tone: 'danger' },
  flow_spike: { icon: Activity, tone: 'warning' },
  service_due: { icon: Wrench, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'muted' },
};

type AlertCardProps = ComponentProps<typeof AlertAcknowledgement>;

export function AlertCard({ alert, onAcknowledge }: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <Card>
      <Touchable onPress={() => openAlert(alert)} className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <IconTile {...ICON_TILES[alert.kind]} />
          <View className="flex-1">
            <Text variant="headline">{getAlertTitle(alert, t)}</Text>
            <Text variant="caption" color="muted">
              {`${alert.vessel_name} · ${formatter.formatTime(alert.occurred_at)}`}
            </Text>
          </View>
          <Icon icon={ChevronRight} />
        </View>
        <Text>{describeAlert(alert, { ...formatter, t })}</Text>
        {alert.occurrence_count > 1 && (
          <View className="items-start">
            <Badge
              tone="warning"
              icon={Repeat}
              label={t('alerts.occurrences', {
                total: formatter.formatNumber(alert.occurrence_count),
                time: formatter.formatInstant(alert.last_occurred_at),
              })}
            />
          </View>
        )}
      </Touchable>
      <AlertAcknowledgement alert={alert} onAcknowledge={onAcknowledge} />
    </Card>
  );
}
