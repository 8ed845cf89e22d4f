import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schema } from '@/api/types';
import type { QueryState } from '@/components/query/FreshnessBanner';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useTrack } from '@/hooks/map/useTrack';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { CARD_GAP } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';
import { buildMapLayers } from '@/utils/map/mapLayers';
import { FleetCoordinateList } from './FleetCoordinateList';
import { CONTROL_ROW_HEIGHT } from './MapControls';
import { PositionSheet } from './PositionSheet';
import { ShowMapButton } from './ShowMapButton';
import { TrackMap } from './TrackMap';
import { VesselChips } from './VesselChips';

type FleetMapProps = {
  fleetQuery: QueryState<Schema<'Fleet'>>;
  /** Its track is drawn until the user selects a vessel. */
  defaultVessel: Schema<'VesselSummary'>;
};

export function FleetMap({ fleetQuery, defaultVessel }: FleetMapProps): ReactNode {
  const { t } = useTranslation();
  const statusBarInset = useSafeAreaInsets().top;
  const tabBarInset = useBottomInset();
  const [selectedVesselId, setSelectedVesselId] = useState(defaultVessel.id);
  const [isSheetRequested, setIsSheetRequested] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(tabBarInset);

  const vessels = fleetQuery.data?.items ?? [];
  const vessel = vessels.find(({ id }) => id === selectedVesselId) ?? defaultVessel;
  // The ids differ after the selected vessel is deleted.
  const isSheetOpen = isSheetRequested && vessel.id === selectedVesselId;
  const chipsBottom = (isSheetOpen ? sheetHeight : tabBarInset) + CARD_GAP;

  const track = useTrack(vessel.id);
  const positions = vessels.flatMap(({ position }) => position ?? []);
  const camera = useMapCamera(
    {
      fleet: [...positions, ...track.points],
      track: vessel.position ? [vessel.position, ...track.points] : positions,
    },
    { initialTarget: 'fleet', isTargetLoading: track.isLoading },
  );

  function selectVessel(vesselId: string): void {
    setSelectedVesselId(vesselId);
    setIsSheetRequested(true);
  }

  function handleChipPress(vesselId: string): void {
    selectVessel(vesselId);
    camera.followTarget('track');
  }

  function handleMarkerPress(vesselId: string): void {
    playSelectionHaptic();
    selectVessel(vesselId);
    // A user who zoomed in to tell markers apart keeps that zoom.
    if (camera.isFollowing) camera.followTarget('track');
  }

  function fitFleet(): void {
    setIsSheetRequested(false);
    camera.followTarget('fleet');
  }

  return (
    <TrackMap
      layers={buildMapLayers(vessels, vessel, track.points)}
      camera={camera}
      track={track}
      positionQuery={fleetQuery}
      insets={{ top: statusBarInset, bottom: chipsBottom + CONTROL_ROW_HEIGHT }}
      fitLabel={t('map.fitFleet')}
      onFitPress={fitFleet}
      onMarkerPress={handleMarkerPress}
      renderList={(mode) => (
        <FleetCoordinateList
          fleetQuery={fleetQuery}
          reason={mode.failure}
          action={<ShowMapButton mode={mode} />}
        />
      )}
    >
      <VesselChips
        vessels={vessels}
        selectedVesselId={vessel.id}
        bottom={chipsBottom}
        onSelect={handleChipPress}
      />
      {isSheetOpen && (
        <PositionSheet
          vessel={vessel}
          track={track}
          onHeightChange={setSheetHeight}
          onClose={() => setIsSheetRequested(false)}
        />
      )}
    </TrackMap>
  );
}
