import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    setupFiles: ['tests/support/moduleResetSetup.ts', 'tests/support/propertyTestSetup.ts'],
    // Loading the libraries in a new process takes longer than the tests of most files.
    isolate: false,
    // The default leaves one core unused, which is half of a 2-core machine.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // An offset of +12:45 exposes any calculation that depends on the server's time zone.
    env: { TZ: 'Pacific/Chatham' },
  },
});
