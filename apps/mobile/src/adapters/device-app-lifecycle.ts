import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { AppLifecycle } from '../ports/app-lifecycle';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createDeviceAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    subscribeToStatus: (listener) => {
      const subscription = AppState.addEventListener('change', (status) => {
        listener(status === 'active' || status === 'background' ? status : 'inactive');
      });
      return () => subscription.remove();
    },

    hideSplashScreen: () => SplashScreen.hide(),
  };
}
