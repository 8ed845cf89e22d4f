import { useMutationState } from '@tanstack/react-query';
import type { Schema } from '@/api/types';

export const ACKNOWLEDGE_MUTATION_KEY = ['acknowledgeAlert'];

/**
 * The alerts that this phone has acknowledged or is acknowledging. Screens apply them on top of
 * fetched data, so an outdated response cannot reopen one, and a failure rolls back only its own.
 */
export function useLocalAcknowledgements(): Schema<'Alert'>[] {
  return useMutationState({
    filters: {
      mutationKey: ACKNOWLEDGE_MUTATION_KEY,
      predicate: ({ state }) => state.status === 'pending' || state.status === 'success',
    },
    select: ({ state }) => (state.data ?? state.variables) as Schema<'Alert'>,
  });
}
