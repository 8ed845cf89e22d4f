import type { ImageRequireSource } from 'react-native';

/** The side of every marker image, in points. It is also the marker's touch target. */
export const MARKER_IMAGE_SIZE = 48;

/** Drawn by scripts/generateMarkerImages.ts. */
export const MARKER_IMAGES = {
  underWay: require('../../assets/markers/under-way.png'),
  underWaySelected: require('../../assets/markers/under-way-selected.png'),
  online: require('../../assets/markers/online.png'),
  onlineSelected: require('../../assets/markers/online-selected.png'),
  stale: require('../../assets/markers/stale.png'),
  staleSelected: require('../../assets/markers/stale-selected.png'),
  offline: require('../../assets/markers/offline.png'),
  offlineSelected: require('../../assets/markers/offline-selected.png'),
  trackStart: require('../../assets/markers/track-start.png'),
} satisfies Record<string, ImageRequireSource>;

export type MarkerImageName = keyof typeof MARKER_IMAGES;
