import { useApiMutation, type ApiMutation } from '@/hooks/query/useApiMutation';

/** Takes the email address that the password reset code is sent to. */
export function useResetCodeRequest(): ApiMutation<string> {
  return useApiMutation((api, email: string) =>
    api.POST('/auth/forgot-password', { body: { email } }),
  );
}
