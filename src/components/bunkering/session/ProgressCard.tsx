import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import {
  formatProgress,
  getSessionDensity,
  NEARLY_FULL_PCT,
} from '@/utils/bunkering/bunkerQuantities';
import type { Quantity } from '@/utils/format/quantityFormat';
import { LiveBadge } from '../LiveBadge';

const MINUTES_PER_HOUR = 60;
const MIN_FIGURE_WIDTH = 84;

type ProgressCardProps = {
  session: Schema<'BunkerSession'>;
  progress: Schema<'BunkerProgress'>;
  hasRefreshFailed: boolean;
};

export function ProgressCard({
  session,
  progress,
  hasRefreshFailed,
}: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const { stockUnit, convertStock, formatStock, formatQuantity } = useFormatter();
  const { delivered, declared } = formatProgress(session, formatStock);

  function formatFlowRate(rateM3H: number | null): Quantity {
    const rate = rateM3H === null ? null : convertStock(rateM3H, getSessionDensity(session));
    return formatQuantity(rate, `${stockUnit}ph`, Math.abs(rate ?? 0) < 10 ? 1 : 0);
  }

  function formatTimeLeft(minutes: number | null): Quantity {
    if (minutes === null || minutes < 2 * MINUTES_PER_HOUR) return formatQuantity(minutes, 'min');
    return formatQuantity(minutes / MINUTES_PER_HOUR, 'h', 1);
  }

  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" color="muted">
            {t('bunkering.live.delivered')}
          </Text>
          <LiveBadge
            isStale={hasRefreshFailed || session.tanks.some((tank) => tank.is_level_stale)}
          />
        </View>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display" isNumeric>
            {delivered.value}
          </Text>
          <Text variant="lead" color="muted" isNumeric className="shrink">
            {t('bunkering.ofDeclared', { declared: declared.text })}
          </Text>
        </View>
      </View>
      <ProgressBar percentage={progress.delivered_pct} />
      <FigureGrid minColumnWidth={MIN_FIGURE_WIDTH}>
        <Figure
          label={t('bunkering.live.flowRate')}
          quantity={formatFlowRate(progress.flow_rate_m3_h)}
        />
        <Figure
          label={t('bunkering.live.timeLeft')}
          quantity={formatTimeLeft(progress.remaining_minutes)}
        />
        <Figure
          label={t('bunkering.live.fillAtEnd', { count: session.tanks.length })}
          quantity={formatQuantity(progress.expected_fill_pct, 'percent')}
          color={progress.expected_fill_pct > NEARLY_FULL_PCT ? 'danger' : 'foreground'}
        />
      </FigureGrid>
    </Card>
  );
}
