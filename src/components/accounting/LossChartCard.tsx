import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { plotLevelCurve } from '@/utils/charts/levelCurve';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';

type LossChartCardProps = { loss: Schema<'FuelLoss'> };

export function LossChartCard({ loss }: LossChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { convertStock, formatQuantity, formatStock, stockUnit } = useFormatter();
  const densityKgM3 = loss.alert.density_kg_m3;
  const lastPoint = loss.chart.at(-1);
  if (!lastPoint) return null;

  function plotStock(field: 'measured_m3' | 'expected_m3'): ReturnType<typeof plotLevelCurve> {
    const curve = loss.chart.map((point) => ({ ...point, level_m3: point[field], is_drop: false }));
    return plotLevelCurve(curve, (levelM3) => convertStock(levelM3, densityKgM3));
  }
  const measured = plotStock('measured_m3');

  return (
    <Card>
      <ChartHeader title={t('accounting.loss.chartTitle')} unit={t(`common.units.${stockUnit}`)} />
      <TimeSeriesChart
        startMs={measured.startMs}
        endMs={measured.endMs}
        gaps={measured.gaps}
        series={[
          { color: 'series2', appearance: 'dashed', points: plotStock('expected_m3').points },
          { color: 'accent', appearance: 'area', points: measured.points },
        ]}
        formatValue={(value) => formatQuantity(value, stockUnit, BALANCE_DECIMALS).text}
        summary={t('accounting.loss.chartSummary', {
          measured: formatStock(lastPoint.measured_m3, densityKgM3, BALANCE_DECIMALS).text,
          expected: formatStock(lastPoint.expected_m3, densityKgM3, BALANCE_DECIMALS).text,
        })}
      />
      <ChartLegend
        entries={[
          { color: 'accent', label: t('accounting.loss.measured') },
          { color: 'series2', label: t('accounting.loss.expected') },
        ]}
      />
    </Card>
  );
}
