import type { FuelType } from '../db/tables.js';

type FuelProperties = { defaultDensityKgM3: number; co2TonnesPerFuelTonne: number };

export const FUEL_PROPERTIES: Record<FuelType, FuelProperties> = {
  MGO: { defaultDensityKgM3: 860, co2TonnesPerFuelTonne: 3.206 },
  VLSFO: { defaultDensityKgM3: 944, co2TonnesPerFuelTonne: 3.114 },
  HFO: { defaultDensityKgM3: 983, co2TonnesPerFuelTonne: 3.114 },
  LNG: { defaultDensityKgM3: 450, co2TonnesPerFuelTonne: 2.75 },
};
