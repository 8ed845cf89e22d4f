import { useQueryClient } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { showFailureToast } from '@/utils/toasts';

type EmailSettingRowProps = { account: Schema<'Account'> };

export function EmailSettingRow({ account }: EmailSettingRowProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const updateAccount = useApiMutation(
    (api, body: { alert_emails_enabled: boolean }) => api.PATCH('/me', { body }),
    {
      onSuccess: (updatedAccount) => queryClient.setQueryData(['account'], updatedAccount),
      onError: showFailureToast,
    },
  );
  const { alert_emails_enabled: isChecked } = updateAccount.isPending
    ? updateAccount.variables
    : account;

  return (
    <>
      <SwitchRow
        icon={Mail}
        title={t('notifications.email.title')}
        subtitle={t('notifications.email.description')}
        isChecked={isChecked}
        requiresConnection
        onPress={() => updateAccount.mutate({ alert_emails_enabled: !isChecked })}
      />
      {!account.is_email_available && (
        <View className="pb-4">
          <Banner tone="muted" icon={Info} message={t('notifications.email.noSender')} />
        </View>
      )}
    </>
  );
}
