import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/**/*.test.ts'],
    // Far from every school under test, so that any use of the server's own zone shows.
    env: { TZ: 'Pacific/Honolulu' },
    globalSetup: 'server/test/emptyCluster.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
