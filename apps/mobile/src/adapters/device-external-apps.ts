import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../ports/external-apps';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

async function dialPhoneNumber(phone: string): Promise<void> {
  const url = `tel:${phone.replace(/[^\d+]/g, '')}`;

  try {
    await Linking.openURL(url);
  } catch (error) {
    // On iOS, openURL also rejects when the user cancels the call prompt.
    if (!(await Linking.canOpenURL(url))) throw error;
  }
}

export const deviceExternalApps: ExternalApps = {
  dialPhoneNumber,
  openDirections: ({ latitude, longitude }) =>
    Linking.openURL(`${DIRECTIONS_URL_PREFIX}${latitude},${longitude}`),
  openSystemSettings: () => Linking.openSettings(),
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
};
