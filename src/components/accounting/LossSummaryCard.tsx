import Check from 'lucide-react-native/icons/check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { AlertAcknowledgement } from '@/components/alerts/AlertAcknowledgement';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useAcknowledgeAlert } from '@/hooks/alerts/useAcknowledgeAlert';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MISSING_VALUE } from '@/utils/format/quantityFormat';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';

type LossSummaryCardProps = { loss: Schema<'FuelLoss'> };

export function LossSummaryCard({ loss }: LossSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinate, formatDay, formatStock, formatTime } = useFormatter();
  const acknowledgeAlert = useAcknowledgeAlert();
  const { alert, lat, lon } = loss;
  const headline = loss.is_explained
    ? ({
        label: t('accounting.loss.outflow'),
        volumeM3: loss.outflow_m3,
        color: 'foreground',
      } as const)
    : ({
        label: t('accounting.loss.unexplained'),
        volumeM3: loss.unexplained_m3,
        color: 'danger',
      } as const);

  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <Figure
          label={headline.label}
          quantity={formatStock(headline.volumeM3, alert.density_kg_m3, BALANCE_DECIMALS)}
          variant="display"
          color={headline.color}
        />
        {loss.is_explained && (
          <Badge tone="success" icon={Check} label={t('accounting.loss.status.explained')} />
        )}
        {!loss.is_explained && loss.is_ongoing && (
          <Badge tone="danger" icon={TrendingDown} label={t('accounting.loss.status.ongoing')} />
        )}
      </View>
      <View className="flex-row gap-2">
        {(['started', 'ended'] as const).map((boundary) => (
          <View key={boundary} className="flex-1">
            <Figure
              label={t(`accounting.loss.${boundary}`)}
              quantity={{ value: formatTime(loss[`${boundary}_at`]), unit: '' }}
            >
              <Text variant="caption" color="muted">
                {formatDay(loss[`${boundary}_at`])}
              </Text>
            </Figure>
          </View>
        ))}
      </View>
      <Figure label={t('vessel.position')}>
        <Text variant="label" isNumeric>
          {lat === null || lon === null ? MISSING_VALUE : formatCoordinate({ lat, lon })}
        </Text>
      </Figure>
      <AlertAcknowledgement alert={alert} onAcknowledge={acknowledgeAlert} />
    </Card>
  );
}
