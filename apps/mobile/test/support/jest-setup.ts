import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { NativeComponentRegistry, Platform } from 'react-native';

// Babel inlines this, but expo-router is in PRECOMPILED_PATHS.
process.env.EXPO_OS = Platform.OS;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Only adapters use gestures. The real module would load 400 more files, Reanimated among them.
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: jest.requireActual('react-native').View,
}));

// The preset gives each instance of a native component six mock functions, which no icon or screen
// container calls.
const getPresetComponent = NativeComponentRegistry.get.getMockImplementation();
NativeComponentRegistry.get.mockImplementation((name) =>
  /^RNS(VG|Screen)/.test(name) ? name : getPresetComponent(name),
);

// Each read of an export, such as `View`, would otherwise resolve its module again.
jest.mock('react-native', () => {
  const values = new Map();

  return new Proxy(jest.requireActual('react-native'), {
    get: (exports, name) => values.get(name) ?? values.set(name, exports[name]).get(name),
  });
});

// React captures a stack trace for the first 10,000 elements of each second, which takes a quarter of
// a test's time. With this constant clock, it does so only for the first 10,000 of a file.
performance.now = () => 0;

// The screens wait for a real server that other test files use at the same time.
configure({ asyncUtilTimeout: 20_000 });

// Responses and live events from a real server arrive at any time, so they cannot be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
