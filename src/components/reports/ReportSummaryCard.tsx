import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { CoverageBadge } from '@/components/consumption/CoverageBadge';
import { FigureSummary } from '@/components/consumption/FigureSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatCoverage, isLowCoverage, isPartialCoverage } from '@/utils/reports/coverage';
import type { FigureName } from '@/utils/reports/figures';
import { listReportFigures } from '@/utils/reports/reportFigures';
import { FigureChange } from './FigureChange';

const FUEL_FIGURES: FigureName[] = ['fuel_l', 'fuel_t', 'l_per_nm', 'co2_t'];

type ReportSummaryCardProps = {
  summary: Schema<'PeriodSummary'>;
  comparison: Schema<'PeriodComparison'>;
  hasGap: boolean;
};

export function ReportSummaryCard({
  summary,
  comparison,
  hasGap,
}: ReportSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const figureNames = listReportFigures(summary.period);
  // A meter outage lowers the totals, and must not look like a saving.
  const isComparable = ![summary.coverage_pct, comparison.previous_coverage_pct].some(
    isLowCoverage,
  );

  function describeComparison(): string {
    const baseline = t(`reports.${summary.period}.baseline`);
    if (figureNames.every((name) => comparison.change_pct[name] === null))
      return t('reports.comparison.none', { baseline });

    const basis = t(`reports.comparison.${comparison.basis}`, { baseline });
    if (!isPartialCoverage(comparison.previous_coverage_pct)) return basis;

    const coverage = formatCoverage(comparison.previous_coverage_pct, formatter);
    return `${basis} ${t('reports.comparison.previousCoverage', { coverage })}`;
  }

  return (
    <Card>
      {(summary.is_in_progress || hasGap) && (
        <View className="-my-2.5 flex-row flex-wrap items-center gap-x-2">
          {summary.is_in_progress && (
            <View className="min-h-11 justify-center">
              <Badge tone="accent" icon={Clock} label={t('reports.inProgress')} />
            </View>
          )}
          <CoverageBadge coveragePct={summary.coverage_pct} hasGap={hasGap} />
        </View>
      )}
      <FigureSummary
        names={figureNames}
        values={summary}
        renderChange={(name) => (
          <FigureChange
            changePct={comparison.change_pct[name]}
            isLowerBetter={isComparable && FUEL_FIGURES.includes(name)}
          />
        )}
      />
      <Text variant="caption" color="muted">
        {describeComparison()}
        {summary.period === 'yearly' && ` ${t('reports.yearly.footnote')}`}
      </Text>
    </Card>
  );
}
