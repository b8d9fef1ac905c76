import { defineConfig } from 'vitest/config';

const setupFiles = ['packages/core/test/support/seedPropertyTests.ts'];

export default defineConfig({
  test: {
    // The default leaves one of two cores idle, and these tests often wait for PostgreSQL.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            'packages/core/test/**/*.test.ts',
            '{servers/api,apps/shared,apps/web,dev,bench}/test/unit/**/*.test.ts',
          ],
          setupFiles,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['{servers/api,dev}/test/integration/**/*.test.ts'],
          setupFiles,
          globalSetup: 'servers/api/test/support/globalSetup.ts',
          // The server has no module-level state, and loading it again costs seconds for each file.
          isolate: false,
          unstubEnvs: true,
          testTimeout: 120_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
