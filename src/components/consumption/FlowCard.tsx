import { max } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { hasCoverageGap } from '@/utils/reports/coverage';
import { findFlowGaps } from '@/utils/reports/flowGaps';
import { roundFuelParts } from '@/utils/reports/fuelRounding';
import { CoverageBadge } from './CoverageBadge';
import { EngineLegend } from './EngineLegend';
import { buildEngineSeries } from './engineSeries';

type FlowCardProps = {
  consumption: Schema<'Consumption'>;
  /** The time of the alert that opened the screen, if one did. */
  alertTimestampMs: number | null;
  selectedEngineId: string | null;
  onSelectEngine: (engineId: string | null) => void;
};

/** Memoised, because the vessel screen around it re-renders on every dashboard poll. */
export const FlowCard = memo(function FlowCard({
  consumption,
  alertTimestampMs,
  selectedEngineId,
  onSelectEngine,
}: FlowCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatQuantity } = useFormatter();

  const { engines, interval_min: intervalMin } = consumption;
  const startMs = Date.parse(consumption.start_at);
  const endMs = Date.parse(consumption.end_at);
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
  const alertMarker =
    alertTimestampMs !== null && alertTimestampMs >= startMs && alertTimestampMs <= endMs
      ? { timestampMs: alertTimestampMs, label: t('consumption.flow.alertMarker') }
      : undefined;

  return (
    <Card>
      <ChartHeader title={t('consumption.flow.title')} unit={t('common.units.lph')}>
        <CoverageBadge
          coveragePct={consumption.coverage_pct}
          hasGap={engines.some((engine) => hasCoverageGap(engine.coverage_pct, endMs - startMs))}
          engines={engines}
        />
      </ChartHeader>
      <TimeSeriesChart
        startMs={startMs}
        endMs={endMs}
        summary={t('consumption.flow.summary', {
          highest: formatQuantity(highestFlowLph, 'lph').text,
          gapCount: gaps.length,
        })}
        series={series}
        gaps={gaps}
        timeMarker={alertMarker}
        baseline={0}
        formatValue={(flowLph) => formatQuantity(flowLph, 'lph', 1).text}
      />
      {alertTimestampMs !== null && (
        <Text variant="caption">
          {t(
            alertMarker ? 'consumption.flow.alertInPeriod' : 'consumption.flow.alertOutsidePeriod',
            { time: formatInstant(alertTimestampMs) },
          )}
        </Text>
      )}
      <EngineLegend
        engines={roundFuelParts(engines, consumption.fuel_l ?? 0)}
        selectedEngineId={selectedEngineId}
        onSelect={onSelectEngine}
      />
      <Text variant="caption" color="muted">
        {t('consumption.flow.interval', { interval: interval.text })}
        {engines.length > 1 && ` ${selectionHint}`}
      </Text>
    </Card>
  );
});
