import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateConversion } from '../../src/bunkering/conversion.js';

function convertFuel(density, tempC, fuelType = 'HFO') {
  return calculateConversion({
    fuel_type: fuelType,
    vessel_density_kg_m3: 983,
    density_15c_kg_m3: density,
    fuel_temp_c: tempC,
  });
}

it('gives the published factor for 990.3 kg/m³ at 34 °C', () => {
  expect(convertFuel(990.3, 34).volume_correction_factor).toBeCloseTo(0.987, 4);
});

it('gives the published 157.85 t for 161.68 m³ of that fuel', () => {
  expect(161.68 * convertFuel(990.3, 34).tonnes_per_m3).toBeCloseTo(157.85, 2);
});

it('uses the coefficient for light fuel below 839 kg/m³', () => {
  expect(convertFuel(800, 35).volume_correction_factor).toBeCloseTo(0.9813, 4);
});

it('corrects only for air buoyancy at 15 °C', () => {
  expect(convertFuel(860, 15).tonnes_per_m3).toBeCloseTo(0.8589, 10);
});

it.each([
  ['no density', null, 30, 'HFO'],
  ['no temperature', 990, null, 'HFO'],
  ['a density outside the table', 750, 30, 'HFO'],
  ['LNG', 990, 30, 'LNG'],
])("uses the vessel's density for %s", (_description, density, tempC, fuelType) => {
  expect(convertFuel(density, tempC, fuelType)).toEqual({
    tonnes_per_m3: 0.983,
    volume_correction_factor: null,
  });
});

it('gives fewer tonnes per m³ for warmer fuel', () => {
  const densityArbitrary = fc.integer({ min: 788, max: 1075 });
  fc.assert(
    fc.property(densityArbitrary, fc.integer({ min: -18, max: 149 }), (density, tempC) => {
      const warmerFuel = convertFuel(density, tempC + 1);
      expect(warmerFuel.tonnes_per_m3).toBeLessThan(convertFuel(density, tempC).tonnes_per_m3);
    }),
  );
});
