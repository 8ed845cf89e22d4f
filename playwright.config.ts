import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

const API_PORT = process.env.E2E_API_PORT ?? '4310';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '4311';

// Setting the ports points the tests at servers that are already running.
const reuseExistingServer = process.env.E2E_API_PORT !== undefined;
const gracefulShutdown = { signal: 'SIGTERM', timeout: 10_000 } as const;

export default defineConfig<{ apiUrl: string }>({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    apiUrl: `http://localhost:${API_PORT}`,
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', timeout: 300_000 },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/e2eServer.ts',
      cwd: 'server',
      env: { PORT: API_PORT },
      url: `http://127.0.0.1:${API_PORT}/health`,
      reuseExistingServer,
      gracefulShutdown,
    },
    {
      command: 'expo export dev/preview && tsx dev/servePreview.ts',
      env: { PORT: PREVIEW_PORT, EXPO_PUBLIC_API_PORT: API_PORT, EXPO_OFFLINE: '1' },
      url: `http://localhost:${PREVIEW_PORT}`,
      timeout: 600_000,
      reuseExistingServer,
    },
  ],
});
