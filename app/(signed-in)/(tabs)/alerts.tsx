import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredAlertList } from '@/components/alerts/FilteredAlertList';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useFormatter } from '@/hooks/ui/useFormatter';

export default function AlertsRoute(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const companyName = useAccount().data?.company?.name;
  const { query, openCount, openVesselCount } = useAlerts('open');
  const summary = t('alerts.summary', {
    openCount: formatNumber(openCount),
    count: openVesselCount,
  });

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.alerts')}
      subtitle={query.data ? summary : companyName}
    >
      <FilteredAlertList />
    </Screen>
  );
}
