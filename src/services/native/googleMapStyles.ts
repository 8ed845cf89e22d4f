import type { MapStyleElement } from 'react-native-maps';
import { MAP_COLORS } from '@/theme/mapColors';
import { THEME_COLORS, type ColorScheme } from '@/theme/tokens';

function buildMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { sea, land, road } = MAP_COLORS[colorScheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: sea }] },
    { elementType: 'labels.text.fill', stylers: [{ color: THEME_COLORS[colorScheme].muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    // Place icons resemble markers, and ferry routes resemble track gaps.
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit.line', stylers: [{ visibility: 'off' }] },
  ];
}

export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: buildMapStyle('light'),
  dark: buildMapStyle('dark'),
};
