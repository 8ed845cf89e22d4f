import type { UseQueryResult } from '@tanstack/react-query';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { usePreviewQuery } from '@/hooks/query/usePreviewQuery';
import type { Declaration } from './useDeclarationSchema';

/** The result that `session` would have with `declaration`. */
export function useCorrectionPreview(
  session: Schema<'BunkerSession'>,
  declaration: Declaration | undefined,
): UseQueryResult<Schema<'BunkerSessionSummary'>> {
  return usePreviewQuery({
    queryKey: ['correctionPreview', session.id],
    body: declaration,
    request: (api, body) =>
      api.POST('/bunker-sessions/{id}/preview', { ...withId(session.id), body }),
  });
}
