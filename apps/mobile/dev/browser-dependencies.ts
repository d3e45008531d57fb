import type { PortalDependencies, PortalUrls } from '../src/ports/portal-dependencies';
import { universalDependencies } from '../universal-dependencies';
import { previewBiometrics } from './fakes/preview-biometrics';
import { previewCalendar } from './fakes/preview-calendar';
import { previewCheckoutBrowser } from './fakes/preview-checkout-browser';
import { PreviewDateTimePicker } from './fakes/preview-date-time-picker';
import { previewDialogs } from './fakes/preview-dialogs';
import { previewDocumentViews } from './fakes/preview-document-views';
import { previewFilePicker } from './fakes/preview-file-picker';
import { previewFileTransfer } from './fakes/preview-file-transfer';
import { previewGeolocation } from './fakes/preview-geolocation';
import { previewHealthStore } from './fakes/preview-health-store';
import { previewImageCompressor } from './fakes/preview-image-compressor';
import { previewLocalFiles } from './fakes/preview-local-files';
import { previewPushNotifications } from './fakes/preview-push-notifications';
import { previewReminderNotifications } from './fakes/preview-reminder-notifications';
import { previewScreenPrivacy } from './fakes/preview-screen-privacy';
import { previewSecureStorage } from './fakes/preview-secure-storage';
import { previewShareSheet } from './fakes/preview-share-sheet';
import { previewVideoCalls } from './fakes/preview-video-calls';

export function createBrowserDependencies(urls: PortalUrls): PortalDependencies {
  return {
    ...universalDependencies,
    ...urls,
    biometrics: previewBiometrics,
    calendar: previewCalendar,
    checkoutBrowser: previewCheckoutBrowser,
    dialogs: previewDialogs,
    documentViews: previewDocumentViews,
    filePicker: previewFilePicker,
    fileTransfer: previewFileTransfer,
    geolocation: previewGeolocation,
    healthStore: previewHealthStore,
    imageCompressor: previewImageCompressor,
    localFiles: previewLocalFiles,
    pushNotifications: previewPushNotifications,
    reminderNotifications: previewReminderNotifications,
    screenPrivacy: previewScreenPrivacy,
    secureStorage: previewSecureStorage,
    shareSheet: previewShareSheet,
    videoCalls: previewVideoCalls,
    DateTimePicker: PreviewDateTimePicker,
    MapPreview: null,
  };
}
