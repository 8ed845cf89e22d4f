import { deriveStatus } from '../../vessels/status.js';
import type { RuleResult } from './types.js';

/** Exists from an offline alert until the outage ends. */
export type Outage = { lastKnownOfflineMs: number };

export function evaluateOffline(
  outage: Outage | undefined,
  lastSeen: Date,
  now: Date,
): RuleResult<Outage | undefined, 'offline'> {
  if (outage || deriveStatus(lastSeen, now) !== 'offline') return { state: outage, alert: null };
  return {
    state: { lastKnownOfflineMs: now.getTime() },
    alert: { kind: 'offline', details: { last_seen: lastSeen.toISOString() } },
  };
}

/**
 * Returns undefined when a post ends `outage`: its newest reading brings the vessel online, or was
 * taken after the vessel was last offline. The second case re-arms the rule for a gateway that
 * always delivers too late for the online status. Records from within the outage do not end it.
 */
export function applyPostToOutage(
  outage: Outage,
  post: { previousLastSeen: Date; newestReadingTime: Date },
  now: Date,
): Outage | undefined {
  if (deriveStatus(post.newestReadingTime, now) === 'online') return undefined;
  if (deriveStatus(post.previousLastSeen, now) === 'offline') {
    return { lastKnownOfflineMs: now.getTime() };
  }
  return post.newestReadingTime.getTime() > outage.lastKnownOfflineMs ? undefined : outage;
}
