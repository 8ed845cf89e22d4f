import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailSettingRow } from '@/components/alerts/EmailSettingRow';
import { PushSettingRow } from '@/components/alerts/PushSettingRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/account/useAccount';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  if (!account) return null;

  return (
    <Section title={t('notifications.title')}>
      <RowGroup>
        <PushSettingRow account={account} />
        <EmailSettingRow account={account} />
      </RowGroup>
    </Section>
  );
}
