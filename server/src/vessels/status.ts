import { z } from 'zod';
import { MS_PER_MINUTE } from '../utils/time.js';

export const STALE_AFTER_MS = 10 * MS_PER_MINUTE;
export const OFFLINE_AFTER_MS = 60 * MS_PER_MINUTE;

export const vesselStatusSchema = z
  .enum(['online', 'stale', 'offline'])
  .meta({ id: 'VesselStatus' });
type VesselStatus = z.output<typeof vesselStatusSchema>;

export function deriveStatus(lastSeen: Date | null, now: Date): VesselStatus {
  if (!lastSeen) return 'offline';

  const ageMs = now.getTime() - lastSeen.getTime();
  if (ageMs > OFFLINE_AFTER_MS) return 'offline';
  return ageMs > STALE_AFTER_MS ? 'stale' : 'online';
}

/** True while a gateway uploads records that are too old to bring the vessel online. */
export function isReceivingBacklog(
  vessel: { last_seen: Date | null; last_backlog_post: Date | null },
  now: Date,
): boolean {
  if (!vessel.last_backlog_post || deriveStatus(vessel.last_seen, now) === 'online') return false;
  return now.getTime() - vessel.last_backlog_post.getTime() <= STALE_AFTER_MS;
}
