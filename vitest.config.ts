import { defineConfig } from 'vitest/config';
import './apps/server/src/enable-compile-cache.ts';
import { WorkerServerLastSequencer } from './apps/server/test/support/test-sequencer.ts';

// A worker often waits for PostgreSQL, so three are faster even on two cores. More would exceed its
// default of 100 connections.
const WORKER_COUNT = 3;
const TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};
const SERVER_OPTIONS = {
  ...TIMEOUTS,
  globalSetup: 'apps/server/test/support/global-setup.ts',
  // Node loads the TypeScript as in production, in half the time of Vite's transform.
  experimental: { viteModuleRunner: false, nodeLoader: false },
};

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    sequence: { sequencer: WorkerServerLastSequencer },
    slowTestThreshold: 30_000,
    projects: [
      {
        test: {
          name: 'packages',
          isolate: false,
          include: ['packages/*/test/**/*.test.ts', 'scripts/test/**/*.test.ts'],
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: 'server',
          // A worker's files share its loaded modules and its server, whose data each file resets.
          isolate: false,
          unstubEnvs: true,
          include: ['apps/server/test/**/*.test.ts'],
          exclude: ['apps/server/test/{samples,storage,faults}/**'],
          ...SERVER_OPTIONS,
        },
      },
      {
        test: {
          name: 'samples',
          include: ['apps/server/test/samples/**/*.test.ts'],
          ...SERVER_OPTIONS,
        },
      },
      {
        test: {
          name: 'storage',
          include: ['apps/server/test/storage/**/*.test.ts'],
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['apps/server/test/faults/**/*.test.ts'],
          ...SERVER_OPTIONS,
        },
      },
    ],
  },
});
