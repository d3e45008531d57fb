import { deviceBiometrics } from './src/adapters/device-biometrics';
import { deviceCalendar } from './src/adapters/device-calendar';
import { deviceCheckoutBrowser } from './src/adapters/device-checkout-browser';
import { deviceDialogs } from './src/adapters/device-dialogs';
import { deviceDocumentViews } from './src/adapters/device-document-views';
import { deviceFilePicker } from './src/adapters/device-file-picker';
import { deviceFileTransfer } from './src/adapters/device-file-transfer';
import { deviceGeolocation } from './src/adapters/device-geolocation';
import { deviceHealthStore } from './src/adapters/device-health-store';
import { deviceImageCompressor } from './src/adapters/device-image-compressor';
import { deviceLocalFiles } from './src/adapters/device-local-files';
import { devicePushNotifications } from './src/adapters/device-push-notifications';
import { deviceReminderNotifications } from './src/adapters/device-reminder-notifications';
import { deviceScreenPrivacy } from './src/adapters/device-screen-privacy';
import { deviceSecureStorage } from './src/adapters/device-secure-storage';
import { deviceShareSheet } from './src/adapters/device-share-sheet';
import { deviceVideoCalls } from './src/adapters/device-video-calls';
import { createMapPreview } from './src/adapters/map-preview';
import { NativeDateTimePicker } from './src/adapters/native-date-time-picker';
import type { PortalDependencies, PortalUrls } from './src/ports/portal-dependencies';
import { universalDependencies } from './universal-dependencies';

export function createDeviceDependencies({
  apiBaseUrl,
  privacyPolicyUrl,
}: PortalUrls): PortalDependencies {
  const mapStyleUrl = process.env.EXPO_PUBLIC_MAP_STYLE_URL;

  return {
    ...universalDependencies,
    apiBaseUrl: apiBaseUrl.replace(/\/$/, ''),
    privacyPolicyUrl,
    biometrics: deviceBiometrics,
    calendar: deviceCalendar,
    checkoutBrowser: deviceCheckoutBrowser,
    dialogs: deviceDialogs,
    documentViews: deviceDocumentViews,
    filePicker: deviceFilePicker,
    fileTransfer: deviceFileTransfer,
    geolocation: deviceGeolocation,
    healthStore: deviceHealthStore,
    imageCompressor: deviceImageCompressor,
    localFiles: deviceLocalFiles,
    pushNotifications: devicePushNotifications,
    reminderNotifications: deviceReminderNotifications,
    screenPrivacy: deviceScreenPrivacy,
    secureStorage: deviceSecureStorage,
    shareSheet: deviceShareSheet,
    videoCalls: deviceVideoCalls,
    DateTimePicker: NativeDateTimePicker,
    MapPreview: mapStyleUrl ? createMapPreview(mapStyleUrl) : null,
  };
}
