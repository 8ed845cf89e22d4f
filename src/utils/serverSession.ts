import type { ApiClient } from '@/api/client';

const SIGN_OUT_TIMEOUT_MS = 2000;

/**
 * Asks the server to end the current session. Resolves on any outcome, or after SIGN_OUT_TIMEOUT_MS
 * while the request continues. A session whose request is lost expires unused.
 */
export async function endServerSession(api: ApiClient): Promise<void> {
  await Promise.race([
    Promise.allSettled([api.POST('/auth/signout')]),
    new Promise((resolve) => setTimeout(resolve, SIGN_OUT_TIMEOUT_MS)),
  ]);
}
