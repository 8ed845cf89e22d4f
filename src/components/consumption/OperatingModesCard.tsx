import { clsx } from 'clsx';
import { sort } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { FILL_CLASSES, type FillColor } from '@/components/ui/colorClasses';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { roundFuelParts } from '@/utils/reports/fuelRounding';
import { FuelShareRow } from './FuelShareRow';

const SPEED_LIMITS_KN = { stationary: 0.5, transit: 6 };

const MODE_ORDER: Schema<'OperatingMode'>[] = ['transit', 'manoeuvring', 'stationary', 'unknown'];

const MODE_COLORS: Record<Schema<'OperatingMode'>, FillColor> = {
  transit: 'accent',
  manoeuvring: 'series2',
  stationary: 'warning',
  unknown: 'muted',
};

type OperatingModesCardProps = { modes: Schema<'OperatingModeTotal'>[]; totalFuelL: number };

export function OperatingModesCard({ modes, totalFuelL }: OperatingModesCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  if (Math.round(totalFuelL) === 0) return null;

  const usedModes = modes.filter((total) => total.duration_h > 0 || total.fuel_l > 0);
  const rows = sort(roundFuelParts(usedModes, totalFuelL), ({ mode }) => MODE_ORDER.indexOf(mode));
  const barSegments = rows.filter((row) => row.fuel_l > 0);

  return (
    <Card
      title={t('consumption.modes.title')}
      accessory={
        <Text variant="label" isNumeric>
          {formatQuantity(totalFuelL, 'l').text}
        </Text>
      }
    >
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {barSegments.map(({ mode, fuel_l: fuelL }) => (
          <View
            key={mode}
            className={clsx('min-w-1', FILL_CLASSES[MODE_COLORS[mode]])}
            style={{ flex: fuelL }}
          />
        ))}
      </View>
      {rows.map(({ mode, duration_h: durationH, fuel_l: fuelL }) => (
        <View key={mode} accessible>
          <FuelShareRow
            color={MODE_COLORS[mode]}
            label={t(`consumption.modes.${mode}`)}
            durationH={durationH}
            fuelL={fuelL}
          />
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('consumption.modes.footnote', {
          transitSpeed: formatQuantity(SPEED_LIMITS_KN.transit, 'kn', 0).text,
          stationarySpeed: formatQuantity(SPEED_LIMITS_KN.stationary, 'kn').text,
        })}
      </Text>
    </Card>
  );
}
