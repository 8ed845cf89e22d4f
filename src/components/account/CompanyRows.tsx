import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MS_PER_MINUTE } from '@/utils/time/instants';
import { formatUtcOffset, getCityName } from '@/utils/time/timeZones';

type CompanyRowsProps = { company: Schema<'Company'> };

export function CompanyRows({ company }: CompanyRowsProps): ReactNode {
  const { t } = useTranslation();
  const { getOffsetMs, timeZone } = useFormatter();
  const nowMs = useCurrentTime(MS_PER_MINUTE);
  const utcOffset = formatUtcOffset(getOffsetMs(nowMs) / MS_PER_MINUTE);
  const zoneDetail =
    timeZone === company.time_zone ? utcOffset : t('account.timeZone.unknownToPhone');

  return (
    <>
      <RowGroup>
        <Row
          icon={Building}
          title={t('auth.companyName')}
          subtitle={company.name}
          requiresConnection
          onPress={() => router.push('/company/name')}
        />
        <Row
          icon={Globe}
          title={t('account.timeZone.title')}
          subtitle={`${getCityName(company.time_zone)} · ${zoneDetail}`}
          requiresConnection
          onPress={() => router.push('/company/time-zone')}
        />
      </RowGroup>
      <Text variant="caption" color="muted" className="px-1">
        {t('account.timeZone.footnote')}
      </Text>
    </>
  );
}
