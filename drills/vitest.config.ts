import { defineConfig } from 'vitest/config';

// Drills take minutes and run whole installations, so they stand apart from `npm test`.
export default defineConfig({
  test: {
    include: ['drills/**/*.test.ts'],
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 900_000,
    hookTimeout: 120_000,
  },
});
