import { applicationId } from 'expo-application';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../ports/external-apps';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

// An App Store address has a numeric id, which the bundle identifier does not reveal.
const APP_STORE_URL =
  Platform.OS === 'ios'
    ? (process.env.EXPO_PUBLIC_APP_STORE_URL ?? 'itms-apps://apps.apple.com')
    : `https://play.google.com/store/apps/details?id=${applicationId}`;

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
  openAppStore: () => Linking.openURL(APP_STORE_URL),
  openDirections: ({ latitude, longitude }) =>
    Linking.openURL(`${DIRECTIONS_URL_PREFIX}${latitude},${longitude}`),
  openSystemSettings: () => Linking.openSettings(),
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
};
