const { availableParallelism } = require('node:os');

// Expo's own fetch needs a native module. With this variable, the tests use Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@formatjs',
  '@kingstinct',
  'd3-',
  'internmap',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  // The first test of a run also transforms the app's modules.
  testTimeout: 180_000,
  maxWorkers: Math.min(availableParallelism(), 3),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};
