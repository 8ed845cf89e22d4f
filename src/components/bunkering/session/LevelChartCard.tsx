import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { getSessionDensity } from '@/utils/bunkering/bunkerQuantities';
import { plotLevelCurve } from '@/utils/charts/levelCurve';

type LevelChartCardProps = { session: Schema<'BunkerSession'> };

export function LevelChartCard({ session }: LevelChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { stockUnit, convertStock, formatStock, formatQuantity } = useFormatter();
  const density = getSessionDensity(session);
  const curve = plotLevelCurve(session.level_curve, (levelM3) => convertStock(levelM3, density));

  return (
    <Card
      title={t('bunkering.chart.title', { count: session.tanks.length })}
      accessory={<Text color="muted">{t(`common.units.${stockUnit}`)}</Text>}
    >
      <TimeSeriesChart
        startMs={curve.startMs}
        endMs={curve.endMs}
        series={[{ color: 'accent', appearance: 'area', points: curve.points }]}
        gaps={curve.gaps}
        warningMarkers={curve.drops}
        referenceLine={{
          value: convertStock(session.declared_level_m3, density),
          label: t('bunkering.declared'),
        }}
        formatValue={(value) => formatQuantity(value, stockUnit).text}
        summary={t('bunkering.chart.summary', {
          start: formatStock(session.start_level_m3, density).text,
          last: formatStock(session.level_m3, density).text,
          declared: formatStock(session.declared_level_m3, density).text,
        })}
      />
    </Card>
  );
}
