import { defineConfig } from 'vitest/config';

const UNIT_TEST_DIRECTORIES = '{servers/api,apps/shared,apps/web,dev}/test/unit/**';
/** These mock a module or patch globals, so each gets its own process. */
const ISOLATED_TESTS = `${UNIT_TEST_DIRECTORIES}/*.isolated.test.ts`;

export default defineConfig({
  test: {
    // The default leaves one of two cores idle, and these tests often wait for PostgreSQL.
    maxWorkers: 3,
    // Stores and servers come from factories, and loading their modules again costs a second for each file.
    isolate: false,
    unstubEnvs: true,
    setupFiles: ['packages/core/test/support/seedPropertyTests.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['packages/core/test/**/*.test.ts', `${UNIT_TEST_DIRECTORIES}/*.test.ts`],
          exclude: [ISOLATED_TESTS],
        },
      },
      { extends: true, test: { name: 'isolated', include: [ISOLATED_TESTS], isolate: true } },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['{servers/api,dev}/test/integration/**/*.test.ts'],
          globalSetup: 'servers/api/test/support/globalSetup.ts',
        },
      },
    ],
  },
});
