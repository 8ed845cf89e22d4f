import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { selectReportVessel } from '@/store/reportStore';
import { formatCoverage, hasReportGap, isLowCoverage } from '@/utils/reports/coverage';
import { formatFigure, type FigureName } from '@/utils/reports/figures';
import { hasMeasurements, listReportFigures } from '@/utils/reports/reportFigures';

const SECONDARY_FIGURE_COUNT = 2;

type VesselComparisonCardProps = {
  item: Schema<'FleetReportItem'>;
  figureName: FigureName;
  /** The fleet's highest value of the figure, which fills the bar. */
  highestValue: number;
};

/** Memoised: a poll keeps the identity of each item whose figures did not change. */
export const VesselComparisonCard = memo(function VesselComparisonCard({
  item: { vessel_id: vesselId, name, summary },
  figureName,
  highestValue,
}: VesselComparisonCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const value = summary[figureName];
  const secondaryFigures = listReportFigures(summary.period)
    .filter((otherName) => otherName !== figureName && summary[otherName] !== null)
    .slice(0, SECONDARY_FIGURE_COUNT)
    .map((otherName) => formatFigure(otherName, summary[otherName], formatter).text);

  return (
    <Touchable
      onPress={() => selectReportVessel(vesselId)}
      className="gap-2 rounded-card bg-card px-4 py-3.5"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="headline" className="flex-1">
          {name}
        </Text>
        {hasMeasurements(summary) ? (
          <QuantityText variant="headline" quantity={formatFigure(figureName, value, formatter)} />
        ) : (
          <Text color="muted">{t('common.noData')}</Text>
        )}
        <View className="-mx-1">
          <Icon icon={ChevronRight} size={18} />
        </View>
      </View>
      {value !== null && <ProgressBar percentage={value > 0 ? (value / highestValue) * 100 : 0} />}
      {hasMeasurements(summary) && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="muted">
            {secondaryFigures.join(' · ')}
          </Text>
          {hasReportGap(summary, formatter) && (
            <Text
              variant="caption"
              color={isLowCoverage(summary.coverage_pct) ? 'warning' : 'muted'}
            >
              {t('consumption.coverage.label', {
                coverage: formatCoverage(summary.coverage_pct, formatter),
              })}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
});
