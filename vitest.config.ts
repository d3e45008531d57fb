import { defineConfig } from 'vitest/config';

const TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};
const globalSetup = 'apps/server/test/support/global-setup.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/*/test/**/*.test.ts', 'scripts/test/**/*.test.ts'],
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          exclude: ['apps/server/test/samples/**', 'apps/server/test/faults/**'],
          globalSetup,
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: 'samples',
          include: ['apps/server/test/samples/**/*.test.ts'],
          globalSetup,
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['apps/server/test/faults/**/*.test.ts'],
          globalSetup,
          ...TIMEOUTS,
          testTimeout: 300_000,
        },
      },
    ],
  },
});
