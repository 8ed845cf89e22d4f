import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { QueryContent } from '@/components/query/QueryContent';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { PreferenceSettings } from '@/components/settings/PreferenceSettings';
import { SettingsLinks } from '@/components/settings/SettingsLinks';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();

  return (
    <Screen variant="tab" title={t('common.tabs.settings')}>
      <QueryContent query={accountQuery} skeletonHeights={[92, 192, 192]}>
        {(account) => (
          <ScrollContent>
            <ProfileCard account={account} />
            <SettingsLinks />
            <NotificationSettings />
            <PreferenceSettings />
            <View className="mt-1 rounded-card bg-card py-1">
              <SignOutButton variant="plainDestructive" />
            </View>
            <Text variant="caption" color="muted" className="text-center">
              {t('settings.version', { version: Constants.expoConfig?.version })}
            </Text>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
