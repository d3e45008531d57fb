import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { createDeviceAppLifecycle } from './src/adapters/device-app-lifecycle';
import { deviceClock } from './src/adapters/device-clock';
import { deviceCryptography } from './src/adapters/device-cryptography';
import { deviceExternalApps } from './src/adapters/device-external-apps';
import { deviceNetwork } from './src/adapters/device-network';
import type { PortalDependencies } from './src/ports/portal-dependencies';

/** The production adapters whose libraries also run in a browser, so the dev entry point reuses them. */
export const universalDependencies = {
  appVersion: nativeApplicationVersion,
  deviceLanguageCode: getLocales()[0].languageCode,
  deviceName: Constants.deviceName,
  appLifecycle: createDeviceAppLifecycle(),
  clock: deviceClock,
  cryptography: deviceCryptography,
  externalApps: deviceExternalApps,
  keyValueStorage: AsyncStorage,
  network: deviceNetwork,
  keyboard: { KeyboardProvider, KeyboardAwareScrollView, KeyboardStickyView },
} satisfies Partial<PortalDependencies>;
