import { z } from 'zod';

export const sensorKindSchema = z.enum([
  'tank_level',
  'engine_flow',
  'engine_hours',
  'engine_temp',
  'position',
]);
