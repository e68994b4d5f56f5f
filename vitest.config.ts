import { defineConfig } from 'vitest/config';

const { TEST_DATABASE_URL, REFERENCE_DIR } = process.env;
const EMBEDDED_ONLY = 'server/src/**/*.embedded.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: TEST_DATABASE_URL ? 'PostgreSQL' : 'embedded',
          include: ['{core,server,sandbox}/src/**/*.test.ts'],
          exclude: [
            EMBEDDED_ONLY,
            ...(TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
            ...(REFERENCE_DIR ? [] : ['**/*.reference.test.ts']),
          ],
          globalSetup: ['server/src/testing/global-setup.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'embedded only', include: [EMBEDDED_ONLY], env: { TEST_DATABASE_URL: '' } },
      },
    ],
    // Loading the server takes longer than most files' tests, so a worker loads it once for all its files.
    isolate: false,
    unstubEnvs: true,
    // Not UTC, so that code which assumes the machine's zone fails here.
    env: { TZ: 'Pacific/Honolulu' },
    slowTestThreshold: 10_000,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
