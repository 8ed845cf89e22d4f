import { router } from 'expo-router';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';
import { formatTimeSpan } from '@/utils/time/timeSpan';

type LossRecordsProps = { loss: Schema<'FuelLoss'> };

/** Links to the transfers and bunker sessions that overlap the loss. */
export function LossRecords({ loss }: LossRecordsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (loss.transfers.length + loss.bunker_sessions.length === 0) return null;

  return (
    <Section title={t('accounting.loss.records')}>
      <RowGroup>
        {loss.transfers.map((transfer) => (
          <Row
            key={transfer.id}
            icon={ArrowRightFromLine}
            title={t('accounting.loss.transfer', {
              amount: formatter.formatStock(
                transfer.volume_m3,
                loss.alert.density_kg_m3,
                BALANCE_DECIMALS,
              ).text,
              recipient: transfer.recipient,
            })}
            subtitle={formatTimeSpan(transfer, formatter)}
            onPress={() => router.push(`/vessels/${loss.vessel_id}/transfers`)}
          />
        ))}
        {loss.bunker_sessions.map((session) => (
          <Row
            key={session.id}
            icon={Fuel}
            title={t('accounting.loss.bunkering', { port: session.port })}
            subtitle={formatter.formatDayAndTime(session.started_at)}
            onPress={() => router.push(`/bunker-sessions/${session.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
