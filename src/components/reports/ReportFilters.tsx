import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import type { PeriodType } from '@/utils/reports/reportPeriods';
import { VesselPickerButton } from './VesselPickerButton';

const PERIOD_TYPES: PeriodType[] = ['daily', 'weekly', 'monthly', 'yearly'];

type ReportFiltersProps = {
  /** Null for the whole fleet. */
  vessel: Schema<'VesselSummary'> | null;
  vesselCount: number;
  selection: PeriodSelection;
};

export function ReportFilters({ vessel, vesselCount, selection }: ReportFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pt-3">
      <SegmentedControl
        options={PERIOD_TYPES.map((value) => ({ value, label: t(`reports.${value}.name`) }))}
        selectedValue={selection.calendarPeriod.period}
        onSelect={selection.selectPeriodType}
      />
      <VesselPickerButton
        name={vessel?.name ?? t('reports.allVessels')}
        isClearable={vessel !== null && vesselCount > 1}
      />
    </View>
  );
}
