import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePermissions } from '@/hooks/account/usePermissions';

export function SettingsLinks(): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  return (
    <RowGroup>
      <Row
        icon={UserRound}
        title={t('account.title')}
        subtitle={t('settings.accountSummary')}
        onPress={() => router.push('/account')}
      />
      {canManage && (
        <Row
          icon={Building}
          title={t('account.company.title')}
          subtitle={t('settings.companySummary')}
          onPress={() => router.push('/company')}
        />
      )}
      {canManage && (
        <Row
          icon={Users}
          title={t('team.title')}
          subtitle={t('settings.teamSummary')}
          onPress={() => router.push('/team')}
        />
      )}
    </RowGroup>
  );
}
