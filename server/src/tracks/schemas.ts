import { z } from 'zod';

export const positionSchema = z
  .object({
    ts: z.date(),
    lat: z.number(),
    lon: z.number(),
    sog_kn: z.number().nullable(),
    cog_deg: z.number().nullable(),
  })
  .meta({ id: 'Position' });
export type Position = z.output<typeof positionSchema>;
