import { useQueryClient } from '@tanstack/react-query';
import type { ApiClient, ApiResult } from '@/api/client';
import type { Schema } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/query/useApiMutation';
import { playSuccessHaptic } from '@/utils/haptics';
import { getBunkerSessionKey } from './useBunkerSession';

/** A write that caches the returned session, so its screen opens without another request. */
export function useBunkerSessionMutation<Input = void>(
  request: (api: ApiClient, input: Input) => ApiResult<Schema<'BunkerSession'>>,
): ApiMutation<Input, Schema<'BunkerSession'>> {
  const queryClient = useQueryClient();
  return useApiMutation(request, {
    onSuccess(session) {
      playSuccessHaptic();
      queryClient.setQueryData(getBunkerSessionKey(session.id), session);
    },
  });
}
