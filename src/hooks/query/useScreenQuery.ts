import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { unwrapData, useApi, type ApiClient, type ApiResult } from '@/api/client';
import { useIsSignedIn } from '@/store/sessionStore';

type ScreenQueryOptions<Data> = {
  /** A name followed by every value that `request` uses. */
  queryKey: QueryKey;
  request: (api: ApiClient) => ApiResult<Data>;
  pollIntervalMs?: number;
  isEnabled?: boolean;
};

/** A cached GET that fetches and polls only while its screen is visible. */
export function useScreenQuery<Data>({
  queryKey,
  request,
  pollIntervalMs,
  isEnabled = true,
}: ScreenQueryOptions<Data>): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: () => unwrapData(request(api)),
    refetchInterval: pollIntervalMs,
    enabled: useIsSignedIn() && isEnabled,
    subscribed: useIsFocused(),
  });
}
