import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FreshnessBanner, type QueryState } from '@/components/query/FreshnessBanner';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import type { TrackState } from '@/hooks/map/useTrack';
import { useIsOffline } from '@/store/connectivityStore';
import { getOutdatedQuery } from './getOutdatedQuery';

type MapStatusProps = { positionQuery: QueryState<unknown>; track: TrackState };

/** The one most important notice about the data on the map. */
export function MapStatus({ positionQuery, track }: MapStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function describeTrack(): string | null {
    if (track.isLoading) return t('map.track.loading');
    if (track.points.length === 0)
      return t('map.track.empty', { period: t(`map.periods.${track.period}`) });
    return track.points.some((point) => point.follows_gap) ? t('map.track.gapLegend') : null;
  }

  if (positionQuery.error || isOffline)
    return <FreshnessBanner query={getOutdatedQuery(positionQuery, track.query)} />;
  if (track.query.error) {
    return (
      <View className="px-4">
        <Banner tone="warning" message={t('map.track.failed')} onPress={track.query.refetch} />
      </View>
    );
  }

  const label = describeTrack();
  if (label === null) return null;
  return (
    <View aria-live="polite" className="pointer-events-none items-start px-4">
      <Badge tone="muted" icon={track.isLoading ? Route : RouteOff} label={label} />
    </View>
  );
}
