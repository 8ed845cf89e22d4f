import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isConnectionError } from '@/api/ApiError';
import { unwrapData, useApi, type ApiClient, type ApiResult } from '@/api/client';

export type ApiMutation<Input = void, Data = unknown> = UseMutationResult<Data, Error, Input>;

type ApiMutationOptions<Input, Data, Snapshot> = Pick<
  UseMutationOptions<Data, Error, Input, Snapshot>,
  'onMutate' | 'onSuccess' | 'onError'
> & {
  /** `none` when the visible screen's own data no longer exists after a success. */
  refetchType?: 'active' | 'none';
};

/**
 * A write. Its success or refusal marks every query stale: the visible ones refetch at once and the
 * others when their screen returns, so no caller lists the queries that it affects.
 */
export function useApiMutation<Data, Input = void, Snapshot = unknown>(
  request: (api: ApiClient, input: Input) => ApiResult<Data>,
  { refetchType = 'active', ...callbacks }: ApiMutationOptions<Input, Data, Snapshot> = {},
): ApiMutation<Input, Data> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    ...callbacks,
    mutationFn: (input) => unwrapData(request(api, input)),
    onSettled: (_data, error) => {
      if (isConnectionError(error)) return;
      void queryClient.invalidateQueries({ refetchType: error ? 'active' : refetchType });
    },
  });
}
