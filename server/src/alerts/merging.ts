import { flatGroup } from 'd3-array';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database.js';
import type { Alerts } from '../db/tables.js';
import { MS_PER_DAY } from '../utils/time.js';
import { raiseAlert, type NewAlert } from './store.js';

const ACKNOWLEDGED_MERGE_WINDOW_MS = MS_PER_DAY;

type FlowSpikeEpisode = Extract<NewAlert, { kind: 'flow_spike' }>;
type StoredAlert = Pick<Selectable<Alerts>, 'id' | 'status' | 'occurred_at'>;

/**
 * Stores `alerts`, which are in timestamp order. The flow spikes of one engine and condition take
 * a constant number of queries, whatever their count.
 */
export async function raiseOrMergeAlerts(
  transaction: Database,
  alerts: NewAlert[],
  now: Date,
): Promise<void> {
  for (const alert of alerts.filter(({ kind }) => kind !== 'flow_spike')) {
    await raiseAlert(transaction, alert, now);
  }

  const episodeGroups = flatGroup(
    alerts.filter((alert) => alert.kind === 'flow_spike'),
    (episode) => episode.ref_id,
    (episode) => episode.details.condition,
  );
  for (const [engineId, condition, episodes] of episodeGroups) {
    const latestAlert = await lockLatestFlowSpike(transaction, engineId, condition);
    const mergeable = episodes.filter((episode) => latestAlert && canMerge(episode, latestAlert));
    if (latestAlert) await mergeEpisodes(transaction, latestAlert.id, mergeable);
    await raiseEpisodesAsOneAlert(transaction, episodes.slice(mergeable.length), now);
  }
}

function canMerge(episode: FlowSpikeEpisode, alert: StoredAlert): boolean {
  if (alert.status === 'open') return true;

  const alertAgeMs = episode.occurred_at.getTime() - alert.occurred_at.getTime();
  return episode.details.condition === 'median' && alertAgeMs < ACKNOWLEDGED_MERGE_WINDOW_MS;
}

/** The lock keeps a concurrent acknowledgement from changing `status` before the merge. */
function lockLatestFlowSpike(
  transaction: Database,
  engineId: string | null,
  condition: FlowSpikeEpisode['details']['condition'],
): Promise<StoredAlert | undefined> {
  return transaction
    .selectFrom('alerts')
    .select(['id', 'status', 'occurred_at'])
    .where('ref_id', '=', engineId)
    .where('kind', '=', 'flow_spike')
    .where('details', '@>', { condition })
    .orderBy('last_occurred_at', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function mergeEpisodes(
  transaction: Database,
  alertId: string,
  episodes: FlowSpikeEpisode[],
): Promise<void> {
  const lastEpisode = episodes.at(-1);
  if (!lastEpisode) return;

  await transaction
    .updateTable('alerts')
    .set((builder) => ({
      occurrence_count: builder('occurrence_count', '+', episodes.length),
      last_occurred_at: lastEpisode.occurred_at,
    }))
    .where('id', '=', alertId)
    .execute();
}

async function raiseEpisodesAsOneAlert(
  transaction: Database,
  episodes: FlowSpikeEpisode[],
  now: Date,
): Promise<void> {
  const [firstEpisode] = episodes;
  const lastEpisode = episodes.at(-1);
  if (!firstEpisode || !lastEpisode) return;

  const totals = { occurrence_count: episodes.length, last_occurred_at: lastEpisode.occurred_at };
  await raiseAlert(transaction, { ...firstEpisode, ...totals }, now);
}
