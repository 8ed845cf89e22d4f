import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { BarChart, type Bar } from '@/components/charts/BarChart';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatCoverage, hasReportGap, isLowCoverage } from '@/utils/reports/coverage';
import { formatFigure, getFigureUnit, type FigureName } from '@/utils/reports/figures';
import { listReportFigures, trimTrend } from '@/utils/reports/reportFigures';
import { formatPeriod, formatPeriodTick } from '@/utils/reports/reportPeriods';
import { InlinePicker } from './InlinePicker';

/** From this value the axis is in thousands, which keeps its labels short. */
const THOUSANDS_THRESHOLD = 10_000;

type Summary = Schema<'ReportSummary'>;

type TrendCardProps = {
  report: Schema<'VesselReport'>;
  figureName: FigureName;
  onSelectFigure: (figureName: FigureName) => void;
};

/** Memoised, because the Reports tab re-renders on every fleet poll. */
export const TrendCard = memo(function TrendCard({
  report,
  figureName,
  onSelectFigure,
}: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { period, start: selectedStart } = report.summary;
  const formatValue = (value: number): string => formatFigure(figureName, value, formatter).text;

  function getAppearance(summary: Summary): Bar['appearance'] {
    if (summary.is_in_progress) return 'dashed';
    return summary.start === selectedStart ? 'highlighted' : 'plain';
  }

  function buildBar(summary: Summary): Bar {
    const hasGap = summary[figureName] !== null && hasReportGap(summary, formatter);
    const notes: string[] = [];
    if (summary.is_in_progress) notes.push(t('reports.inProgress'));
    if (hasGap) {
      const coverage = formatCoverage(summary.coverage_pct, formatter);
      notes.push(t('consumption.coverage.label', { coverage }));
    }
    return {
      value: summary[figureName],
      appearance: getAppearance(summary),
      hasWarning: hasGap && isLowCoverage(summary.coverage_pct),
      axisLabel: formatPeriodTick(summary, formatter),
      title: formatPeriod(summary, formatter),
      notes,
    };
  }

  function describeBar({ title, value, notes }: Bar): string {
    return [title, value === null ? t('common.noData') : formatValue(value), ...notes].join(', ');
  }

  const bars = trimTrend(report.trend).map(buildBar);
  const isInThousands = bars.some(({ value }) => value !== null && value >= THOUSANDS_THRESHOLD);
  const unit = t(`common.units.${getFigureUnit(figureName)}`);

  return (
    <Card>
      <ChartHeader
        title={t(`reports.${period}.trend`, { periodCount: bars.length })}
        unit={t(isInThousands ? 'reports.trend.thousandUnit' : 'reports.trend.unit', { unit })}
      >
        <InlinePicker
          title={t('reports.trend.figure')}
          options={listReportFigures(period).map((value) => ({
            value,
            label: t(`consumption.figures.${value}`),
          }))}
          selectedValue={figureName}
          onSelect={onSelectFigure}
        />
      </ChartHeader>
      <BarChart
        summary={bars.map(describeBar).join('; ')}
        bars={bars}
        formatValue={formatValue}
        axisDivisor={isInThousands ? 1000 : 1}
      />
      {bars.some((bar) => bar.hasWarning) && (
        <ChartLegend entries={[{ color: 'warning', label: t('reports.trend.lowCoverage') }]} />
      )}
    </Card>
  );
});
