import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a screen outside the router, which handles this button on every other screen. */
export function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
