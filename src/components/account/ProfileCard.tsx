import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Avatar } from '@/components/team/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

type ProfileCardProps = { account: Schema<'Account'> };

export function ProfileCard({ account }: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, email, role, company } = account;
  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <Avatar person={account} variant="profile" />
        <View className="flex-1">
          <Text variant="headline">{name ?? t('account.unnamed')}</Text>

          <Text variant="caption" color="muted">
            {email}
          </Text>
          {role && company && (
            <Text variant="captionStrong" color="accent">
              {`${t(`team.roles.${role}.name`)} · ${company.name}`}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}
