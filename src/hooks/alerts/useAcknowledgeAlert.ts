import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { unwrapData, useApi, withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { useAccount } from '@/hooks/account/useAccount';
import { describeError } from '@/i18n/describeError';
import { playSuccessHaptic } from '@/utils/haptics';
import { showErrorToast } from '@/utils/toasts';
import { ACKNOWLEDGE_MUTATION_KEY } from './useLocalAcknowledgements';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Returns a function that acknowledges optimistically. A list shares one among its cards. */
export function useAcknowledgeAlert(): (alert: Schema<'Alert'>) => void {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const account = useAccount().data;
  const lastPressMsRef = useRef(0);
  const { mutate } = useMutation({
    mutationKey: ACKNOWLEDGE_MUTATION_KEY,
    // `useLocalAcknowledgements` reads finished mutations too. Signing out clears them.
    gcTime: Infinity,
    mutationFn: ({ id }: Schema<'Alert'>) =>
      unwrapData(api.POST('/alerts/{id}/acknowledge', withId(id))),
    onSuccess: playSuccessHaptic,
    onError: (error) =>
      showErrorToast(t('alerts.acknowledgeFailed', { reason: describeError(error) })),
    onSettled: () => void queryClient.invalidateQueries(),
  });

  return (alert) => {
    // The next card replaces the acknowledged one, and would receive the second tap of a double tap.
    const nowMs = Date.now();
    if (!account || nowMs - lastPressMsRef.current < DOUBLE_TAP_TIMEOUT_MS) return;
    lastPressMsRef.current = nowMs;

    mutate({
      ...alert,
      status: 'acknowledged',
      ack_by: account.user_id,
      ack_by_name: account.name ?? account.email,
      ack_at: new Date(nowMs).toISOString(),
    });
  };
}
