import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerScreen } from '@/components/account/OwnerScreen';
import { TimeZonePicker } from '@/components/account/TimeZonePicker';

export default function TimeZoneRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerScreen title={t('account.timeZone.title')}>
      {(company) => <TimeZonePicker company={company} />}
    </OwnerScreen>
  );
}
