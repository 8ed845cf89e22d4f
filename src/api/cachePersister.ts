import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

/** AsyncStorage on Android cannot read a row above 2 MB. */
const MAX_CACHE_BYTES = 1_500_000;

/** Every screen depends on these queries, so they are the last to be dropped. */
const ESSENTIAL_QUERY_NAMES: unknown[] = ['account', 'fleet'];

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export function createCachePersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'daytank.cache',
    serialize: serializeCache,
  });
}

/** Keeps the essential queries, then the most recently updated ones that fit in MAX_CACHE_BYTES. */
export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const query of [...client.clientState.queries]
    .sort(compareByPriority)
    .map(clearQueryError)) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = (query: PersistedQuery): number =>
    Number(ESSENTIAL_QUERY_NAMES.includes(query.queryKey[0]));
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** A query whose refetch failed is stored as its last good response. */
function clearQueryError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}
