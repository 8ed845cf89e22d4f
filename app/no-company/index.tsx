import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { FreshnessBanner } from '@/components/query/FreshnessBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/account/useAccount';

export default function NoCompanyRoute(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();

  return (
    <Screen variant="tab" title={t('common.appName')} subtitle={accountQuery.data?.email}>
      <FreshnessBanner query={accountQuery} />
      <ScrollContent>
        <EmptyState
          icon={Building}
          title={t('account.noCompany.title')}
          message={t('account.noCompany.message')}
        />
        <Button label={t('auth.haveInvite')} onPress={() => router.push('/accept-invite')} />
        <Button
          label={t('auth.createCompany')}
          variant="secondary"
          onPress={() => router.push('/no-company/create')}
        />
        <View className="flex-row flex-wrap justify-center">
          <SignOutButton variant="plain" />
          <Button
            label={t('account.deletion.title')}
            variant="plainDestructive"
            onPress={() => router.push('/no-company/delete-account')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
