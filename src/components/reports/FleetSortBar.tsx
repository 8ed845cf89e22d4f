import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import type { Option } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import type { FleetSort } from '@/utils/reports/fleetReportSort';
import { listReportFigures } from '@/utils/reports/reportFigures';
import { InlinePicker } from './InlinePicker';

const DIRECTIONS = {
  ascending: { icon: ArrowUpNarrowWide, opposite: 'descending' },
  descending: { icon: ArrowDownWideNarrow, opposite: 'ascending' },
} as const;

type FleetSortBarProps = {
  report: Schema<'FleetReport'>;
  sort: FleetSort;
  onChange: (sort: FleetSort) => void;
};

export function FleetSortBar({ report, sort, onChange }: FleetSortBarProps): ReactNode {
  const { t } = useTranslation();
  const { icon, opposite } = DIRECTIONS[sort.direction];
  const options: Option<FleetSort['key']>[] = [
    ...listReportFigures(report.totals.period).map((value) => ({
      value,
      label: t(`consumption.figures.${value}`),
    })),
    { value: 'name', label: t('reports.sort.name') },
  ];

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1 pl-1">
      <Text role="heading" variant="captionStrong" color="muted" className="grow uppercase">
        {t('fleet.vesselCount', { count: report.items.length })}
      </Text>
      <InlinePicker
        title={t('reports.sort.title')}
        options={options}
        selectedValue={sort.key}
        onSelect={(key) =>
          onChange({ key, direction: key === 'name' ? 'ascending' : 'descending' })
        }
      />
      <IconButton
        icon={icon}
        variant="plain"
        label={t(`reports.sort.${opposite}`)}
        onPress={() => onChange({ ...sort, direction: opposite })}
      />
    </View>
  );
}
