import Search from 'lucide-react-native/icons/search';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { OptionRow } from '@/components/ui/OptionRow';
import type { Option } from '@/components/ui/options';
import { SearchField } from '@/components/ui/SearchField';
import { useVesselSearch } from '@/hooks/fleet/useVesselSearch';
import { useReportVessel } from '@/hooks/reports/useReportVessel';
import { selectReportVessel } from '@/store/reportStore';
import { goBack } from '@/utils/navigation';
import { containsSearchWords } from '@/utils/text/textSearch';

type VesselPickerListProps = { vessels: Schema<'VesselSummary'>[] };

export function VesselPickerList({ vessels }: VesselPickerListProps): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText, matchingVessels } = useVesselSearch(vessels);
  const selectedVesselId = useReportVessel(vessels)?.id ?? null;

  const options: Option<string | null>[] = matchingVessels.map(({ id, name, type, imo }) => ({
    value: id,
    label: name,
    description: imo ? `${type} · IMO\u00A0${imo}` : type,
  }));
  if (vessels.length > 1 && containsSearchWords(t('reports.allVessels'), searchText)) {
    const description = t('fleet.vesselCount', { count: vessels.length });
    options.unshift({ value: null, label: t('reports.allVessels'), description });
  }

  function selectVessel(vesselId: string | null): void {
    selectReportVessel(vesselId);
    goBack();
  }

  const rows = options.map(({ value, label, description }) => (
    <OptionRow
      key={value ?? 'fleet'}
      label={label}
      description={description}
      isSelected={value === selectedVesselId}
      onPress={() => selectVessel(value)}
    />
  ));
  const emptyState = rows.length === 0 && (
    <EmptyState
      icon={Search}
      title={t('fleet.noMatch.all.title')}
      message={t('reports.noVesselMatch')}
    />
  );

  return (
    <>
      <View className="px-4">
        <SearchField label={t('fleet.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <GroupedList groups={[{ rows }]} footer={emptyState} />
    </>
  );
}
