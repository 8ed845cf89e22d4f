import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { FreshnessBanner } from '@/components/query/FreshnessBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDashboard } from '@/hooks/fleet/useDashboard';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useTrack } from '@/hooks/map/useTrack';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { SCREEN_GUTTER } from '@/theme/tokens';
import { buildMapLayers } from '@/utils/map/mapLayers';
import { NoPositionState } from './NoPositionState';
import { PositionText } from './PositionText';
import { TrackCoordinateList } from './TrackCoordinateList';
import { TrackFigures } from './TrackFigures';
import { TrackMap } from './TrackMap';

type VesselMapTabProps = { vessel: Schema<'Dashboard'> };

export function VesselMapTab({ vessel }: VesselMapTabProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + SCREEN_GUTTER;
  const [panelHeight, setPanelHeight] = useState(0);
  const dashboardQuery = useDashboard(vessel.id);
  const track = useTrack(vessel.id);
  const camera = useMapCamera(
    { track: vessel.position ? [vessel.position, ...track.points] : [] },
    { initialTarget: 'track', isTargetLoading: track.isLoading },
  );
  const fitTrack = (): void => camera.followTarget('track');

  if (!vessel.position) {
    return (
      <>
        <FreshnessBanner query={dashboardQuery} />
        <ScrollContent onRefresh={dashboardQuery.refetch}>
          <NoPositionState vessel={vessel} />
        </ScrollContent>
      </>
    );
  }
  return (
    <TrackMap
      layers={buildMapLayers([vessel], vessel, track.points)}
      camera={camera}
      track={track}
      positionQuery={dashboardQuery}
      insets={{ top: 0, bottom: panelHeight }}
      fitLabel={t('map.fitTrack')}
      onFitPress={fitTrack}
      onMarkerPress={fitTrack}
      renderList={(mode) => (
        <TrackCoordinateList
          vessel={vessel}
          positionQuery={dashboardQuery}
          track={track}
          mode={mode}
        />
      )}
    >
      <View
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        className="absolute inset-x-0 bottom-0 gap-3 rounded-t-sheet bg-card px-4 pt-4"
        style={{ paddingBottom }}
      >
        <PositionText vessel={vessel} variant="headline" />
        <TrackFigures position={vessel.position} track={track} />
      </View>
    </TrackMap>
  );
}
