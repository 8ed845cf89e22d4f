import type { TFunction } from 'i18next';
import type { Quantity, QuantityFormatter } from './quantityFormat';

const TENTH_MINUTES_PER_DEGREE = 600;

export type PositionFormatter = {
  /** `06°06.2′ S` */
  formatLatitude: (lat: number) => string;
  /** `106°52.8′ E` */
  formatLongitude: (lon: number) => string;
  formatCoordinate: (coordinate: { lat: number; lon: number }) => string;
  /** `271°` with the compass point as its unit. */
  formatCourse: (courseDeg: number | null | undefined) => Quantity;
};

export function createPositionFormatter(
  { formatNumber, formatQuantity }: QuantityFormatter,
  t: TFunction,
): PositionFormatter {
  function formatAngle(angle: number, degreeDigitCount: number, hemisphere: string): string {
    // Rounding before the split turns 59.96′ into the next degree instead of 60.0′.
    const tenthMinutes = Math.round(Math.abs(angle) * TENTH_MINUTES_PER_DEGREE);
    const degrees = String(Math.floor(tenthMinutes / TENTH_MINUTES_PER_DEGREE));
    const minutes = formatNumber((tenthMinutes % TENTH_MINUTES_PER_DEGREE) / 10, 1);
    return `${degrees.padStart(degreeDigitCount, '0')}°${minutes.padStart(4, '0')}′\u00A0${hemisphere}`;
  }

  function formatLatitude(lat: number): string {
    return formatAngle(lat, 2, t(lat < 0 ? 'common.compass.south' : 'common.compass.north'));
  }

  function formatLongitude(lon: number): string {
    return formatAngle(lon, 3, t(lon < 0 ? 'common.compass.west' : 'common.compass.east'));
  }

  function formatCourse(courseDeg: number | null | undefined): Quantity {
    if (courseDeg === null || courseDeg === undefined) return formatQuantity(null, 'degrees');

    const compassPoints = t('common.compass.points').split(' ');
    const pointIndex = Math.round((courseDeg / 360) * compassPoints.length) % compassPoints.length;
    const value = formatQuantity(Math.round(courseDeg) % 360, 'degrees').text.padStart(4, '0');
    const unit = compassPoints[pointIndex] ?? '';
    return { value, unit, text: `${value} ${unit}` };
  }

  return {
    formatLatitude,
    formatLongitude,
    formatCoordinate: ({ lat, lon }) => `${formatLatitude(lat)} ${formatLongitude(lon)}`,
    formatCourse,
  };
}
