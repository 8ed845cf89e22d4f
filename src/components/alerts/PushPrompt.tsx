import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/account/useAccount';
import { usePushNotifications } from '@/hooks/alerts/usePushNotifications';

/** Offers push notifications until the user has answered, if the server can send them. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation();
  const isPushAvailable = useAccount().data?.is_push_available;
  const { isEnabled, permission, enablePush, disablePush } = usePushNotifications();
  if (!isPushAvailable || !isEnabled || permission !== 'undetermined') return null;

  return (
    <View className="mb-3 rounded-card bg-card px-4 pb-4 pt-1">
      <Row
        icon={BellRing}
        title={t('notifications.prompt.title')}
        subtitle={t('notifications.prompt.message')}
      />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button label={t('notifications.prompt.decline')} variant="plain" onPress={disablePush} />
        </View>
        <View className="flex-1">
          <Button
            label={t('notifications.prompt.accept')}
            variant="secondary"
            onPress={enablePush}
          />
        </View>
      </View>
    </View>
  );
}
