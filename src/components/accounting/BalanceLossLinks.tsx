import { router } from 'expo-router';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { openVessel } from '@/utils/navigation';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';

const MAX_LISTED_COUNT = 3;

type BalanceLossLinksProps = {
  vessel: Schema<'VesselSummary'>;
  losses: Schema<'StockBalance'>['losses'];
};

/** Links to the period's latest losses, and to the vessel's alerts when there are more. */
export function BalanceLossLinks({ vessel, losses }: BalanceLossLinksProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatStock } = useFormatter();

  return (
    <View className="border-y border-border">
      <RowGroup variant="plain">
        {losses.slice(-MAX_LISTED_COUNT).map((loss) => (
          <Row
            key={loss.id}
            icon={DropletOff}
            tone="danger"
            title={t('accounting.balance.loss', {
              amount: formatStock(loss.unexplained_m3, vessel.density_kg_m3, BALANCE_DECIMALS).text,
            })}
            subtitle={formatDayAndTime(loss.started_at)}
            onPress={() => router.push(`/fuel-losses/${loss.id}`)}
          />
        ))}
        {losses.length > MAX_LISTED_COUNT && (
          <Row
            title={t('accounting.balance.allLosses', { count: losses.length })}
            onPress={() => openVessel(vessel.id, 'alerts')}
          />
        )}
      </RowGroup>
    </View>
  );
}
