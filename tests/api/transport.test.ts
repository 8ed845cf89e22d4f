import { createApiClient } from '@/api/client';
import { useConnectivityStore } from '@/store/connectivityStore';
import { setSessionToken, useSessionStore } from '@/store/sessionStore';

function requestFleet(status, contentType, readText) {
  const fetch = async () => ({
    status,
    headers: new Headers({ 'Content-Type': contentType }),
    text: async () => readText(),
  });
  return createApiClient({ apiBaseUrl: 'https://api.company.example', fetch }).GET('/vessels');
}

it.each([
  ['truncated JSON', 200, 'application/json', '{"items":[{"id":'],
  ["a captive portal's page", 200, 'text/html', '<h1>Sign in to Wi-Fi</h1>'],
  ["a proxy's error", 502, 'text/html', 'Bad Gateway'],
])('treats %s as an unreachable server', async (_description, status, contentType, text) => {
  await expect(requestFleet(status, contentType, () => text)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('is online after a refusal, which shows that the server answered', async () => {
  useConnectivityStore.setState({ isOffline: true });

  await expect(
    requestFleet(403, 'application/problem+json', () => '{"code":"forbidden"}'),
  ).rejects.toThrow();

  expect(useConnectivityStore.getState().isOffline).toBe(false);
});

it("keeps the new session when the previous user's request is rejected", async () => {
  setSessionToken('previous-token');
  const rejectAfterNewSignIn = () => {
    setSessionToken('new-token');
    return '{"code":"invalid_session"}';
  };

  await expect(
    requestFleet(401, 'application/problem+json', rejectAfterNewSignIn),
  ).rejects.toThrow();

  expect(useSessionStore.getState().token).toBe('new-token');
});
