import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { FreshnessBanner, type QueryState } from '@/components/query/FreshnessBanner';
import { QueryError } from '@/components/query/QueryError';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import type { MapMode } from '@/hooks/map/useMapMode';
import type { TrackState } from '@/hooks/map/useTrack';
import { getOutdatedQuery } from './getOutdatedQuery';
import { ListReasonBanner } from './ListReasonBanner';
import { PositionText } from './PositionText';
import { ShowMapButton } from './ShowMapButton';
import { TrackFigures } from './TrackFigures';
import { TrackPointRow } from './TrackPointRow';

type TrackCoordinateListProps = {
  vessel: Schema<'VesselSummary'>;
  positionQuery: QueryState<unknown>;
  track: TrackState;
  mode: MapMode;
};

/** One vessel's position above the points of its track. The position stays when the track fails. */
export function TrackCoordinateList({
  vessel,
  positionQuery,
  track,
  mode,
}: TrackCoordinateListProps): ReactNode {
  const { t } = useTranslation();

  function renderEmptyTrack(): ReactElement {
    if (track.isLoading) return <Skeleton cardHeights={[200]} />;
    if (!track.query.data) return <QueryError query={track.query} />;
    return (
      <EmptyState
        icon={RouteOff}
        title={t('map.track.empty', { period: t(`map.periods.${track.period}`) })}
        message={t('map.track.emptyHint')}
      />
    );
  }

  const header = (
    <View className="gap-3">
      {mode.failure && <ListReasonBanner reason={mode.failure} />}
      <Card>
        <PositionText vessel={vessel} variant="headline" />
        <TrackFigures position={vessel.position} track={track} />
      </Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SegmentedControl
            options={track.periodOptions}
            selectedValue={track.period}
            onSelect={track.selectPeriod}
          />
        </View>
        <ShowMapButton mode={mode} />
      </View>
    </View>
  );

  return (
    <View className="flex-1 gap-3">
      <FreshnessBanner query={getOutdatedQuery(positionQuery, track.query)} />
      <CardList
        data={[...track.points].reverse()}
        keyExtractor={(point) => point.ts}
        renderItem={({ item, index }) => (
          <TrackPointRow point={item} index={index} rowCount={track.points.length} />
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyTrack()}
        onRefresh={() => Promise.all([positionQuery.refetch(), track.query.refetch()])}
      />
    </View>
  );
}
