import { max } from 'd3-array';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { findFlowGaps } from '@/utils/reports/flowGaps';
import { roundFuelParts } from '@/utils/reports/fuelRounding';
import { CoverageBadge } from './CoverageBadge';
import { EngineLegend } from './EngineLegend';
import { buildEngineSeries } from './engineSeries';

type FlowCardProps = { consumption: Schema<'Consumption'> };

/** Memoised, because the vessel screen around it re-renders on every dashboard poll. */
export const FlowCard = memo(function FlowCard({ consumption }: FlowCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [selectedEngineId, setSelectedEngineId] = useState<string | null>(null);

  const { engines, interval_min: intervalMin } = consumption;
  const selectedEngine = engines.find(({ id }) => id === selectedEngineId);
  const visibleEngines = selectedEngine ? [selectedEngine] : engines;
  const series = buildEngineSeries(engines, visibleEngines);
  const gaps = findFlowGaps(visibleEngines, consumption.end_at);
  const highestFlowLph = max(
    series.flatMap(({ points }) => points),
    ({ value }) => value,
  );
  const interval =
    intervalMin < 60 ? formatQuantity(intervalMin, 'min') : formatQuantity(intervalMin / 60, 'h');
  const selectionHint = t(
    selectedEngine ? 'consumption.flow.deselectHint' : 'consumption.flow.selectHint',
  );

  return (
    <Card>
      <ChartHeader title={t('consumption.flow.title')} unit={t('common.units.lph')}>
        <CoverageBadge coveragePct={consumption.coverage_pct} engines={engines} />
      </ChartHeader>
      <TimeSeriesChart
        startMs={Date.parse(consumption.start_at)}
        endMs={Date.parse(consumption.end_at)}
        summary={t('consumption.flow.summary', {
          highest: formatQuantity(highestFlowLph, 'lph').text,
          gapCount: gaps.length,
        })}
        series={series}
        gaps={gaps}
        baseline={0}
        formatValue={(flowLph) => formatQuantity(flowLph, 'lph', 1).text}
      />
      <EngineLegend
        engines={roundFuelParts(engines, consumption.fuel_l ?? 0)}
        selectedEngineId={selectedEngineId}
        onSelect={setSelectedEngineId}
      />
      <Text variant="caption" color="muted">
        {t('consumption.flow.interval', { interval: interval.text })}
        {engines.length > 1 && ` ${selectionHint}`}
      </Text>
    </Card>
  );
});
