import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePushNotifications } from '@/hooks/alerts/usePushNotifications';

type PushSettingRowProps = { account: Schema<'Account'> };

export function PushSettingRow({ account }: PushSettingRowProps): ReactNode {
  const { t } = useTranslation();
  const { isEnabled, permission, deviceToken, enablePush, disablePush } = usePushNotifications();
  const isChecked = isEnabled && permission === 'granted';
  const isBlocked = permission === 'blocked';
  const isTokenUnavailable = isChecked && deviceToken === null;
  const hasHint = isBlocked || isTokenUnavailable || !account.is_push_available;

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('notifications.push.title')}
        subtitle={t(
          permission === 'undetermined'
            ? 'notifications.push.notAllowed'
            : 'notifications.push.description',
        )}
        isChecked={isChecked}
        requiresConnection
        onPress={isChecked ? disablePush : enablePush}
      />
      {hasHint && (
        <View className="gap-2 pb-4">
          {!account.is_push_available && (
            <Banner tone="muted" icon={Info} message={t('notifications.push.noSender')} />
          )}
          {isTokenUnavailable && (
            <Banner tone="warning" message={t('notifications.push.tokenUnavailable')} />
          )}
          {isBlocked && (
            <>
              <Banner tone="warning" icon={BellOff} message={t('notifications.push.blocked')} />
              <Button
                label={t('notifications.push.openSettings')}
                variant="secondary"
                onPress={() => Linking.openSettings()}
              />
            </>
          )}
        </View>
      )}
    </>
  );
}
