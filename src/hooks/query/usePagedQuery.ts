import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { unwrapData, useApi, type ApiClient, type ApiResult } from '@/api/client';
import { useIsSignedIn } from '@/store/sessionStore';

type PagedQueryOptions<Page> = {
  queryKey: QueryKey;
  request: (api: ApiClient, cursor: string | undefined) => ApiResult<Page>;
  pollIntervalMs: number;
};

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** `useScreenQuery` for a list that pages by cursor. */
export function usePagedQuery<Page extends { next_cursor: string | null }>({
  queryKey,
  request,
  pollIntervalMs,
}: PagedQueryOptions<Page>): PagedQuery<Page> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => unwrapData(request(api, pageParam || undefined)),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    // A poll refetches every loaded page, so the interval grows to keep the request rate constant.
    refetchInterval: (query) => pollIntervalMs * (query.state.data?.pages.length ?? 1),
    enabled: useIsSignedIn(),
    subscribed: useIsFocused(),
  });
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
