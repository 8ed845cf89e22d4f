import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import type { Option } from '@/components/ui/options';
import { SearchField } from '@/components/ui/SearchField';
import { useReportVessel } from '@/hooks/useReportVessel';
import { selectReportVessel } from '@/store/reportStore';
import { goBack } from '@/utils/navigation';
import { containsSearchWords } from '@/utils/textSearch';

type VesselPickerListProps = { vessels: Schema<'VesselSummary'>[] };

export function VesselPickerList({ vessels }: VesselPickerListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const selectedVesselId = useReportVessel(vessels)?.id ?? null;

  const options: Option<string | null>[] = vessels.map(({ id, name, type, imo }) => ({
    value: id,
    label: name,
    description: imo ? `${type} · IMO\u00A0${imo}` : type,
  }));
  if (vessels.length > 1) {
    const description = t('fleet.vesselCount', { count: vessels.length });
    options.unshift({ value: null, label: t('reports.allVessels'), description });
  }
  const matches = options.filter(({ label, description }) =>
    containsSearchWords(`${label} ${description}`, searchText),
  );

  function selectVessel(vesselId: string | null): void {
    selectReportVessel(vesselId);
    goBack();
  }

  return (
    <>
      <View className="px-4">
        <SearchField label={t('fleet.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <CardList
        data={matches}
        keyExtractor={({ value }) => value ?? 'fleet'}
        ItemSeparatorComponent={null}
        renderItem={({ item: { value, label, description }, index }) => (
          <View
            className={clsx(
              'bg-card px-4',
              index === 0 && 'rounded-t-card',
              index === matches.length - 1 && 'rounded-b-card',
            )}
          >
            {index > 0 && <View className="h-px bg-border" />}
            <OptionRow
              label={label}
              description={description}
              isSelected={value === selectedVesselId}
              onPress={() => selectVessel(value)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('fleet.noMatch.all.title')}
            message={t('reports.noVesselMatch')}
          />
        }
      />
    </>
  );
}
