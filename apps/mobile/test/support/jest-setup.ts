// This import installs the mocks of the native navigation modules, so it comes first.
import 'expo-router/testing-library';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The screens wait for a real server that other test files use at the same time.
configure({ asyncUtilTimeout: 20_000 });

// Responses and live events from a real server arrive at any time, so they cannot be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
