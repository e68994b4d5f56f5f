import { defineConfig } from 'vitest/config';

const { TEST_DATABASE_URL, REFERENCE_DIR } = process.env;

export default defineConfig({
  test: {
    include: ['{core,server,sandbox}/src/**/*.test.ts'],
    exclude: [
      TEST_DATABASE_URL ? '**/*.embedded.test.ts' : '**/*.postgres.test.ts',
      ...(REFERENCE_DIR ? [] : ['**/*.reference.test.ts']),
    ],
    globalSetup: ['server/src/testing/global-setup.ts'],
    // Not UTC, so that code which assumes the machine's zone fails here.
    env: { TZ: 'Pacific/Honolulu' },
    maxWorkers: 3,
    slowTestThreshold: 10_000,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
