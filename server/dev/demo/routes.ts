import type { Coordinate } from '../../src/readings/types.js';

type Waypoint = [lat: number, lon: number];

function createRoute(...waypoints: Waypoint[]): Coordinate[] {
  return waypoints.map(([lat, lon]) => ({ lat, lon }));
}

const PRIOK_BERTH: Waypoint = [-6.088, 106.885];
const PRIOK_TUG_BERTH: Waypoint = [-6.095, 106.82];
const PRIOK_OIL_BERTH: Waypoint = [-6.078, 106.95];
const PRIOK_FAIRWAY: Waypoint = [-6.055, 106.88];
const MERAK_BERTH: Waypoint = [-5.93, 105.987];
const CIGADING_BERTH: Waypoint = [-6.012, 105.935];
const CIGADING_FAIRWAY: Waypoint = [-5.995, 105.91];
const BOJONEGARA_BERTH: Waypoint = [-5.95, 106.12];
const BOJONEGARA_FAIRWAY: Waypoint = [-5.925, 106.14];
const RIG_ALPHA: Waypoint = [-5.3, 107.45];
const RIG_BRAVO: Waypoint = [-4.8, 106.5];

export const PRIOK_SUPPLY_ROUTES = [
  createRoute(
    PRIOK_BERTH,
    PRIOK_FAIRWAY,
    [-5.8, 106.93],
    [-5.62, 107.2],
    [-5.32, 107.44],
    RIG_ALPHA,
  ),
  createRoute(
    PRIOK_BERTH,
    PRIOK_FAIRWAY,
    [-5.72, 106.87],
    [-5.42, 107.05],
    [-5.3, 107.43],
    RIG_ALPHA,
  ),
];

export const BOJONEGARA_SUPPLY_ROUTES = [
  createRoute(
    BOJONEGARA_BERTH,
    BOJONEGARA_FAIRWAY,
    [-5.7, 106.2],
    [-5.3, 106.17],
    [-4.82, 106.49],
    RIG_BRAVO,
  ),
  createRoute(
    BOJONEGARA_BERTH,
    BOJONEGARA_FAIRWAY,
    [-5.68, 106.28],
    [-5.2, 106.32],
    [-4.82, 106.51],
    RIG_BRAVO,
  ),
];

export const PRIOK_TUG_ROUTES = [
  createRoute(PRIOK_TUG_BERTH, [-6.07, 106.83], [-5.93, 106.87], [-5.92, 106.9]),
  createRoute(PRIOK_TUG_BERTH, [-6.07, 106.83], [-5.91, 106.78], [-5.9, 106.75]),
];

export const CIGADING_TUG_ROUTES = [
  createRoute(CIGADING_BERTH, CIGADING_FAIRWAY, [-6.12, 105.76], [-6.15, 105.75]),
  createRoute(CIGADING_BERTH, CIGADING_FAIRWAY, [-6.1, 105.8], [-6.3, 105.72], [-6.32, 105.74]),
];

export const PRIOK_SEMARANG_ROUTE = createRoute(
  PRIOK_OIL_BERTH,
  [-6.047, 106.94],
  [-5.8, 106.98],
  [-5.82, 107.55],
  [-6.08, 108.5],
  [-6.52, 109.55],
  [-6.89, 110.4],
  [-6.94, 110.42],
);

export const MERAK_BAKAUHENI_ROUTE = createRoute(
  MERAK_BERTH,
  [-5.92, 105.958],
  [-5.885, 105.785],
  [-5.872, 105.765],
);
