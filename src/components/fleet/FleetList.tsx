import CircleCheck from 'lucide-react-native/icons/circle-check';
import Fuel from 'lucide-react-native/icons/fuel';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { CardList } from '@/components/ui/CardList';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useVesselSearch } from '@/hooks/fleet/useVesselSearch';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { filterFleet, FLEET_FILTERS, type FleetFilter } from '@/utils/fleet/fleetFilters';
import { FleetSummaryCard } from './FleetSummaryCard';
import { VesselCard } from './VesselCard';

const NO_MATCH_ICONS = { all: Search, attention: CircleCheck, bunkering: Fuel };

type FleetListProps = { fleet: Schema<'Fleet'>; onRefresh: RefreshHandler };

export function FleetList({ fleet, onRefresh }: FleetListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<FleetFilter>('all');
  const { searchText, setSearchText, isSearchable, matchingVessels } = useVesselSearch(fleet.items);
  const noMatchCause = searchText.trim() ? 'all' : filter;

  const header = (
    <View className="gap-3">
      <FleetSummaryCard fleet={fleet} />
      {isSearchable && (
        <SearchField label={t('fleet.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <View className="-mx-4">
        <ChipRow
          options={FLEET_FILTERS.map((value) => ({ value, label: t(`fleet.filters.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
    </View>
  );

  return (
    <CardList
      data={filterFleet(matchingVessels, filter)}
      keyExtractor={(vessel) => vessel.id}
      renderItem={({ item }) => <VesselCard vessel={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={NO_MATCH_ICONS[noMatchCause]}
          title={t(`fleet.noMatch.${noMatchCause}.title`)}
          message={t(`fleet.noMatch.${noMatchCause}.message`)}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
