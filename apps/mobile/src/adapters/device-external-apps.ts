import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../ports/external-apps';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

export const deviceExternalApps: ExternalApps = {
  dialPhoneNumber: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
  openDirections: ({ latitude, longitude }) =>
    Linking.openURL(`${DIRECTIONS_URL_PREFIX}${latitude},${longitude}`),
  openSystemSettings: () => Linking.openSettings(),
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
};
