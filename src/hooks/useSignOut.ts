import { useApi } from '@/api/client';
import { setSessionToken } from '@/store/sessionStore';

/** Signs out on the phone even if the request fails; the server session then expires unused. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  return async () => {
    await Promise.allSettled([api.POST('/auth/signout')]);
    setSessionToken(null);
  };
}
