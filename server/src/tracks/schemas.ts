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

const trackPeriodSchema = z.enum(['6h', '24h', '7d']).meta({ id: 'TrackPeriod' });
export type TrackPeriod = z.output<typeof trackPeriodSchema>;

export const trackQuerySchema = z.object({ period: trackPeriodSchema.default('24h') });

const trackPointSchema = positionSchema
  .omit({ cog_deg: true })
  .extend({
    follows_gap: z.boolean().describe('No fix exists for over an hour before this point'),
  })
  .meta({ id: 'TrackPoint' });
export type TrackPoint = z.output<typeof trackPointSchema>;

export const trackSchema = z
  .object({
    points: z.array(trackPointSchema).describe('Oldest first, at most 1,000'),
    distance_nm: z.number().nullable().describe('The same figure as in the consumption response'),
  })
  .meta({ id: 'Track' });
export type Track = z.output<typeof trackSchema>;
