import { z } from 'zod';

const speedBandSchema = z
  .object({
    speed_kn: z.number().describe('Mean speed within the band'),
    duration_h: z.number(),
    distance_nm: z.number(),
    fuel_l: z.number(),
    l_per_nm: z.number(),
  })
  .meta({ id: 'SpeedBand' });
export type SpeedBand = z.output<typeof speedBandSchema>;

const slowdownSchema = z
  .object({
    distance_nm: z.number().describe('The distance whose slower speed has also been measured'),
    fuel_l: z.number().describe('The fuel used on distance_nm'),
    saved_fuel_l: z.number().describe('Negative when the slower speed uses more per mile'),
    saved_fuel_pct: z.number(),
    saved_co2_t: z.number(),
    added_h: z.number(),
  })
  .meta({ id: 'Slowdown' });
export type Slowdown = z.output<typeof slowdownSchema>;

export const speedProfileSchema = z
  .object({
    start_at: z.date(),
    end_at: z.date(),
    bands: z.array(speedBandSchema).describe('Slowest first'),
    one_knot_slower: slowdownSchema.nullable(),
    unavailable_reason: z
      .enum(['no_flow_data', 'no_position_data', 'no_steady_running', 'no_slower_speed'])
      .nullable()
      .describe('Why one_knot_slower is null. Only no_slower_speed comes with bands.'),
  })
  .meta({ id: 'SpeedProfile' });
export type SpeedProfile = z.output<typeof speedProfileSchema>;
