import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schema } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { SCREEN_GUTTER } from '@/theme/tokens';
import { TankGauge } from './TankGauge';

const MIN_GAUGE_WIDTH = 80;
const MIN_COLUMN_COUNT = 2;

type FuelCardProps = { vessel: Schema<'Dashboard'> };

/** Spreads the gauges evenly over the fewest rows: 6 tanks give 3 + 3 instead of 4 + 2. */
function countGaugeColumns(tankCount: number, availableWidth: number): number {
  const maxColumnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(availableWidth / MIN_GAUGE_WIDTH));
  const rowCount = Math.ceil(tankCount / maxColumnCount);
  return Math.max(MIN_COLUMN_COUNT, Math.ceil(tankCount / rowCount));
}

export function FuelCard({ vessel }: FuelCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock, formatFill, formatRemainingDays } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = countGaugeColumns(
    vessel.tanks.length,
    (width - 4 * SCREEN_GUTTER) / fontScale,
  );
  const stock = formatStock(vessel.fuel_m3, vessel.density_kg_m3);
  const stockSuffix =
    stock.unit && `${stock.unit} · ${formatFill(vessel.fuel_pct, vessel.low_fuel_pct)}`;

  return (
    <Card>
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2">
        <Figure
          label={t('vessel.fuelOnBoard')}
          variant="display"
          color={vessel.is_fuel_low ? 'danger' : 'foreground'}
          quantity={{ value: stock.value, unit: stockSuffix }}
        />
        {vessel.days_to_low_level !== null && !vessel.is_fuel_low && (
          <Figure
            label={t('vessel.lowLevelIn')}
            quantity={formatRemainingDays(vessel.days_to_low_level)}
          />
        )}
      </View>
      <View className="-mx-1 flex-row flex-wrap justify-center gap-y-4">
        {vessel.tanks.map((tank) => (
          <View
            key={tank.id}
            className="px-1"
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          >
            <TankGauge vessel={vessel} tank={tank} />
          </View>
        ))}
      </View>
      {vessel.fuel_m3 !== null && vessel.unreported_tank_count > 0 && (
        <Text variant="caption" color="muted">
          {t('vessel.unreportedTanks', { count: vessel.unreported_tank_count })}
        </Text>
      )}
    </Card>
  );
}
