import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryKey } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { sortByPriority } from './cachePriority';

/** AsyncStorage on Android cannot read a row above 2 MB. */
const MAX_CACHE_BYTES = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];
type SerializedQuery = { data: unknown; dataUpdatedAt: number; json: string; byteCount: number };

/** A query keeps one key array for its lifetime, so its entry is released with it. */
const serializedQueries = new WeakMap<QueryKey, SerializedQuery>();

export function createCachePersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'daytank.cache',
    serialize: serializeCache,
  });
}

/** Keeps the queries of the highest priority that fit in MAX_CACHE_BYTES. */
export function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const queryJsons: string[] = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const { json, byteCount } of sortByPriority(clientState.queries).map(serializeQuery)) {
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queryJsons.push(json);
  }

  const clientStateJson = `{"mutations":[],"queries":[${queryJsons.join(',')}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${clientStateJson}}`;
}

/** Memoised, because every poll saves the whole cache but updates only one query. */
function serializeQuery(query: PersistedQuery): SerializedQuery {
  const { data, dataUpdatedAt } = query.state;
  const previous = serializedQueries.get(query.queryKey);
  if (previous && previous.data === data && previous.dataUpdatedAt === dataUpdatedAt)
    return previous;

  const json = JSON.stringify(clearQueryError(query));
  const serialized = {
    data,
    dataUpdatedAt,
    json,
    byteCount: new TextEncoder().encode(json).length,
  };
  serializedQueries.set(query.queryKey, serialized);
  return serialized;
}

/** A query whose refetch failed is stored as its last good response. */
function clearQueryError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}
