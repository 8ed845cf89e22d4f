import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useLocalAcknowledgements } from '@/hooks/alerts/useLocalAcknowledgements';
import { useFormatter } from '@/hooks/ui/useFormatter';

type AlertAcknowledgementProps = {
  alert: Schema<'Alert'>;
  /** The result of `useAcknowledgeAlert`. */
  onAcknowledge: (alert: Schema<'Alert'>) => void;
};

/** Who acknowledged the alert and when, or the Acknowledge button for a role that may use it. */
export function AlertAcknowledgement({
  alert,
  onAcknowledge,
}: AlertAcknowledgementProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { canOperate } = usePermissions();
  const { ack_by_name: name, ack_at: acknowledgedAt } =
    useLocalAcknowledgements().find(({ id }) => id === alert.id) ?? alert;

  if (acknowledgedAt !== null) {
    return (
      <View className="flex-row items-center gap-2">
        <Icon icon={CircleCheck} color="success" size={16} />
        <Text variant="caption" color="muted" className="flex-1">
          {t('alerts.acknowledgedBy', { name, time: formatDayAndTime(acknowledgedAt) })}
        </Text>
      </View>
    );
  }
  if (!canOperate) return null;
  return (
    <Button
      label={t('alerts.acknowledge')}
      variant="secondary"
      icon={Check}
      requiresConnection
      onPress={() => onAcknowledge(alert)}
    />
  );
}
