import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    setupFiles: 'tests/support/propertyTestSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // An offset of +12:45 exposes any calculation that depends on the server's time zone.
    env: { TZ: 'Pacific/Chatham' },
  },
});
