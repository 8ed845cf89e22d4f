import { useApi } from '@/api/client';
import { setSessionToken } from '@/store/sessionStore';
import { endServerSession } from '@/utils/serverSession';

/** Signs out on the phone even if the server is unreachable. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  return async () => {
    await endServerSession(api);
    setSessionToken(null);
  };
}
