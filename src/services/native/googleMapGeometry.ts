import { mean, pairs } from 'd3-array';
import { PixelRatio, Platform } from 'react-native';
import type { LatLng } from 'react-native-maps';
import { wrapLongitude, type Coordinate, type GeoBounds } from '@/utils/map/geoBounds';

const DIAGONAL_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const DASH_LENGTH = 6;
const DASHES_PER_GAP = 6;
const METRES_PER_DEGREE = 111_195;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

/**
 * Google extends its bounds to each coordinate the shorter way around the globe, so two corners
 * alone would select the wrong side for bounds wider than 180°.
 */
export function listBoundsDiagonal({ south, north, west, east }: GeoBounds): LatLng[] {
  return DIAGONAL_FRACTIONS.map((fraction) =>
    toLatLng({ lat: south + (north - south) * fraction, lon: west + (east - west) * fraction }),
  );
}

/** Android measures `lineDashPattern` in physical pixels, and iOS in metres along the line. */
export function getDashPattern(coordinates: Coordinate[]): number[] {
  const meanGapMetres = mean(pairs(coordinates, estimateDistanceMetres)) ?? 0;
  const dashLength =
    Platform.OS === 'ios'
      ? Math.max(1, Math.round(meanGapMetres / (2 * DASHES_PER_GAP)))
      : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH);
  return [dashLength, dashLength];
}

function estimateDistanceMetres(start: Coordinate, end: Coordinate): number {
  const eastwardDeg = wrapLongitude(end.lon - start.lon) * Math.cos((start.lat * Math.PI) / 180);
  return Math.hypot(eastwardDeg, end.lat - start.lat) * METRES_PER_DEGREE;
}
