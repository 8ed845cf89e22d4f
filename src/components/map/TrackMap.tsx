import { useIsFocused } from 'expo-router';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import type { QueryState } from '@/components/query/FreshnessBanner';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import { useMapMode, type MapMode } from '@/hooks/map/useMapMode';
import type { TrackState } from '@/hooks/map/useTrack';
import type { MapLayers } from '@/services/mapView';
import { useServices } from '@/services/services';
import { MAP_COLORS } from '@/theme/mapColors';
import { ThemeContext } from '@/theme/ThemeContext';
import { SCREEN_GUTTER } from '@/theme/tokens';
import { CONTROL_ROW_HEIGHT, MapControls } from './MapControls';
import { MapStatus } from './MapStatus';

/** Reserved whether or not a status is shown, so that one appearing does not move the camera. */
const STATUS_ROW_HEIGHT = 20;

type TrackMapProps = PropsWithChildren<{
  layers: MapLayers;
  camera: MapCamera<'track'>;
  track: TrackState;
  positionQuery: QueryState<unknown>;
  /** The heights that the status bar and `children` cover. */
  insets: { top: number; bottom: number };
  fitLabel: string;
  onFitPress: () => void;
  onMarkerPress: (vesselId: string) => void;
  renderList: (mode: MapMode) => ReactNode;
}>;

/** The map with its floating controls and `children`, or the coordinate list that replaces it. */
export function TrackMap({
  layers,
  camera,
  track,
  positionQuery,
  insets,
  fitLabel,
  onFitPress,
  onMarkerPress,
  renderList,
  children,
}: TrackMapProps): ReactNode {
  const { MapView } = useServices();
  const mode = useMapMode();
  const isScreenFocused = useIsFocused();
  const seaColor = MAP_COLORS[use(ThemeContext)].sea;
  const controlsTop = insets.top + SCREEN_GUTTER;

  function selectPeriod(period: Schema<'TrackPeriod'>): void {
    track.selectPeriod(period);
    camera.followTarget('track');
  }

  function handleGestureStart(): void {
    camera.stopFollowing();
    mode.restartLoadTimeout();
  }

  return (
    <View className="flex-1 overflow-hidden">
      {/* Mounted under the list too, so that it keeps its camera and can finish loading. */}
      {MapView && (
        <View
          aria-hidden={mode.isListShown}
          collapsable={false}
          className="absolute inset-0"
          style={{ backgroundColor: seaColor }}
        >
          <MapView
            {...layers}
            cameraBounds={camera.bounds}
            padding={{
              top: controlsTop + CONTROL_ROW_HEIGHT + STATUS_ROW_HEIGHT,
              bottom: insets.bottom,
            }}
            isScreenFocused={isScreenFocused}
            onMarkerPress={onMarkerPress}
            onGestureStart={handleGestureStart}
            onLoad={mode.markLoaded}
          />
        </View>
      )}
      {mode.isListShown ? (
        <View collapsable={false} className="flex-1 bg-background">
          {renderList(mode)}
        </View>
      ) : (
        <>
          <MapControls
            top={controlsTop}
            track={track}
            status={<MapStatus positionQuery={positionQuery} track={track} />}
            fitLabel={fitLabel}
            onPeriodSelect={selectPeriod}
            onListPress={mode.showList}
            onFitPress={onFitPress}
          />
          {children}
        </>
      )}
    </View>
  );
}
