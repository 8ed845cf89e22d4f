import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

type AccountRowsProps = { account: Schema<'Account'> };

export function AccountRows({ account }: AccountRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <Row
          icon={UserRound}
          title={t('account.name')}
          subtitle={account.name ?? t('account.noName')}
          requiresConnection
          onPress={() => router.push('/account/name')}
        />
        <Row
          icon={KeyRound}
          title={t('account.password.change')}
          requiresConnection
          onPress={() => router.push('/account/password')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Trash}
          tone="danger"
          title={t('account.deletion.title')}
          requiresConnection
          onPress={() => router.push('/account/delete')}
        />
      </RowGroup>
    </>
  );
}
