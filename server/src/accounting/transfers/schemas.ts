import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, nameSchema } from '../../http/schemas.js';
import { timestampInputSchema } from '../../ingest/timestamps.js';

export const MAX_TRANSFER_DURATION_H = 24;

export const newTransferSchema = z
  .object({
    volume_m3: z.number().min(0.001).max(1_000_000),
    recipient: nameSchema.describe('The rig, barge or vessel that took the fuel'),
    started_at: timestampInputSchema,
    ended_at: timestampInputSchema.describe(
      `Up to ${MAX_TRANSFER_DURATION_H} hours after started_at; in the future while the transfer runs`,
    ),
  })
  .meta({ id: 'NewTransfer' });
export type NewTransfer = z.output<typeof newTransferSchema>;

export const transferSchema = z
  .object({
    id: idSchema,
    vessel_id: idSchema,
    volume_m3: z.number(),
    recipient: z.string(),
    started_at: z.date(),
    ended_at: z.date(),
    recorded_by: idSchema,
    recorded_by_name: z.string(),
    recorded_at: z.date(),
  })
  .meta({ id: 'Transfer' });
export type Transfer = z.output<typeof transferSchema>;

export const transferPageSchema = createPageSchema(transferSchema).meta({ id: 'TransferPage' });
