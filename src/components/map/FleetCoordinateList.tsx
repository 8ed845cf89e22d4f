import Search from 'lucide-react-native/icons/search';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { EmptyFleet } from '@/components/fleet/EmptyFleet';
import type { QueryState } from '@/components/query/FreshnessBanner';
import { QueryContent } from '@/components/query/QueryContent';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useVesselSearch } from '@/hooks/fleet/useVesselSearch';
import { ListReasonBanner, type ListReason } from './ListReasonBanner';
import { PositionCard } from './PositionCard';

type FleetCoordinateListProps = {
  fleetQuery: QueryState<Schema<'Fleet'>>;
  reason: ListReason | null;
  action?: ReactNode;
};

/** The Map tab without a map, including its loading, error and empty states. */
export function FleetCoordinateList({
  fleetQuery,
  reason,
  action,
}: FleetCoordinateListProps): ReactNode {
  const { t } = useTranslation();
  const vessels = fleetQuery.data?.items ?? [];
  const locatedCount = vessels.filter(({ position }) => position).length;
  const { searchText, setSearchText, isSearchable, matchingVessels } = useVesselSearch(vessels);

  const header = (
    <View className="gap-3">
      {reason && <ListReasonBanner reason={reason} />}
      {isSearchable && (
        <SearchField
          label={t('map.search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );
  const list = (
    <CardList
      data={matchingVessels}
      keyExtractor={(vessel) => vessel.id}
      renderItem={({ item }) => <PositionCard vessel={item} />}
      ListHeaderComponent={reason || isSearchable ? header : null}
      ListEmptyComponent={
        <EmptyState icon={Search} title={t('map.search.noMatch')} message={t('map.search.hint')} />
      }
      onRefresh={fleetQuery.refetch}
    />
  );

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.map')}
      subtitle={
        vessels.length > 0 && t('map.locatedCount', { locatedCount, count: vessels.length })
      }
      action={action}
    >
      <QueryContent query={fleetQuery} skeletonHeights={[400]}>
        {() => (vessels.length > 0 ? list : <EmptyFleet onRefresh={fleetQuery.refetch} />)}
      </QueryContent>
    </Screen>
  );
}
