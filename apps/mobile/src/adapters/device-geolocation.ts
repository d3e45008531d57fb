import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Coordinates } from '../ports/external-apps';
import type { Geolocation } from '../ports/geolocation';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

// getCurrentPositionAsync has no timeout option, and indoors it can stay pending for a long time.
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

async function readPosition(): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));

  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const deviceGeolocation: Geolocation = {
  getPermission: async () => {
    const { granted, canAskAgain } = await getForegroundPermissionsAsync();
    if (granted) return 'granted';

    return canAskAgain ? 'requestable' : 'denied';
  },

  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  findPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      void readPosition()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
