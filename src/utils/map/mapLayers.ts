import { pairs } from 'd3-array';
import type { Schema } from '@/api/types';
import type { MapLayers, MapMarker, TrackSegment } from '@/services/mapView';
import { MS_PER_HOUR, MS_PER_MINUTE, toEpochMs } from '@/utils/time/instants';

type Vessel = Schema<'VesselSummary'>;
type Position = Schema<'Position'>;
type TrackPoint = Schema<'TrackPoint'>;
type VesselMarker = MapMarker & { imageName: Schema<'VesselStatus'> | 'underWay' };

/** Below this speed a GPS course is noise. */
const MIN_UNDER_WAY_SPEED_KN = 0.5;

// The server applies the same thresholds to a vessel's status and to `follows_gap`.
const MAX_POSITION_LAG_MS = 10 * MS_PER_MINUTE;
const MAX_CONTINUOUS_INTERVAL_MS = MS_PER_HOUR;

/** True also for an online vessel whose GPS stopped while its other sensors kept reporting. */
export function isPositionOutdated({ status, position, last_seen: lastSeen }: Vessel): boolean {
  if (status !== 'online' || !position || !lastSeen) return true;
  return toEpochMs(lastSeen) - toEpochMs(position.ts) > MAX_POSITION_LAG_MS;
}

/** `trackPoints` belong to `selectedVessel`. A vessel without a position has no marker. */
export function buildMapLayers(
  vessels: Vessel[],
  selectedVessel: Vessel,
  trackPoints: TrackPoint[],
): MapLayers {
  const vesselMarkers = vessels.flatMap((vessel) =>
    vessel.position ? buildVesselMarker(vessel, vessel.position) : [],
  );
  const { position } = selectedVessel;
  if (!position) return { vesselMarkers, trackSegments: [], selectionMarkers: [] };

  const marker = buildVesselMarker(selectedVessel, position);
  const selectionMarkers: MapMarker[] = [{ ...marker, imageName: `${marker.imageName}Selected` }];
  const [start] = trackPoints;
  if (start) {
    selectionMarkers.unshift({
      ...marker,
      coordinate: start,
      imageName: 'trackStart',
      rotationDeg: 0,
    });
  }
  const trackSegments = splitTrackAtGaps(extendTrack(trackPoints, position));
  return { vesselMarkers, trackSegments, selectionMarkers };
}

function buildVesselMarker(vessel: Vessel, position: Position): VesselMarker {
  const marker = { vesselId: vessel.id, label: vessel.name, coordinate: position, rotationDeg: 0 };
  if (vessel.status === 'offline') return { ...marker, imageName: 'offline' };
  if (isPositionOutdated(vessel)) return { ...marker, imageName: 'stale' };

  const isStationary = position.sog_kn !== null && position.sog_kn < MIN_UNDER_WAY_SPEED_KN;
  if (isStationary || position.cog_deg === null) return { ...marker, imageName: 'online' };
  return { ...marker, imageName: 'underWay', rotationDeg: position.cog_deg };
}

/** Positions are polled more often than the track, which would otherwise end short of the marker. */
function extendTrack(points: TrackPoint[], position: Position): TrackPoint[] {
  const lastPoint = points.at(-1);
  const intervalMs = lastPoint ? toEpochMs(position.ts) - toEpochMs(lastPoint.ts) : 0;
  if (intervalMs <= 0) return points;
  return [...points, { ...position, follows_gap: intervalMs > MAX_CONTINUOUS_INTERVAL_MS }];
}

function splitTrackAtGaps(points: TrackPoint[]): TrackSegment[] {
  const segments: TrackSegment[] = [];
  for (const [previous, point] of pairs(points)) {
    const segment = segments.at(-1);
    if (segment?.isGap === point.follows_gap) segment.coordinates.push(point);
    else segments.push({ coordinates: [previous, point], isGap: point.follows_gap });
  }
  return segments;
}
