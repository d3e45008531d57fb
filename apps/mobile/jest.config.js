// Expo's own fetch needs a native module. With this variable, the tests use Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@kingstinct',
  'd3-',
  'internmap',
];

// These parts of TRANSFORMED_PACKAGES are published as plain CommonJS.
const PRECOMPILED_PATHS = [
  '/node_modules/.*/lib/commonjs/',
  '/node_modules/expo-router/build/',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJestPath, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];

  // Metro passes the same `engine`. Without it, Babel compiles classes and async functions to ES5.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const transformer = [babelJestPath, { ...babelOptions, caller }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { [SOURCE_FILE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...PRECOMPILED_PATHS,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'globalThis'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/jest-setup.ts',
      '<rootDir>/test/support/timer-cleanup.ts',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  // The first test of a run also transforms the app's modules.
  testTimeout: 180_000,
  // A worker often waits for the server, so three are faster even on two cores.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
  // A worker with no open handle can need more than the default of 500 ms to release its heap.
  workerGracefulExitTimeout: 5_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}', '!**/*.android.test.ts']),
    createProject('android', [
      '<rootDir>/test/acceptance/*.test.tsx',
      '<rootDir>/test/**/*.android.test.ts',
    ]),
  ],
};
