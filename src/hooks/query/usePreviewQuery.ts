import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isConnectionError } from '@/api/ApiError';
import { unwrapData, useApi, type ApiClient, type ApiResult } from '@/api/client';

/** The result also depends on the tank levels, which change without any input. */
const POLL_INTERVAL_MS = 2000;

type PreviewQueryOptions<Body, Data> = {
  /** A name followed by every value besides `body` that the result depends on. */
  queryKey: QueryKey;
  /** Undefined while the input is incomplete. */
  body: Body | undefined;
  request: (api: ApiClient, body: Body) => ApiResult<Data>;
};

/** A server calculation that follows a form's input and is dropped from the cache afterwards. */
export function usePreviewQuery<Body, Data>({
  queryKey,
  body,
  request,
}: PreviewQueryOptions<Body, Data>): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKey, body],
    queryFn: body ? () => unwrapData(request(api, body)) : skipToken,
    placeholderData: body ? keepPreviousData : undefined,
    // Input that the server refused would be refused again.
    refetchInterval: ({ state }) =>
      state.error && !isConnectionError(state.error) ? false : POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
