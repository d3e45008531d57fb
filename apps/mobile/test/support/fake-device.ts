import { FakeAppLifecycle } from './fakes/fake-app-lifecycle';
import { createFakeBiometrics } from './fakes/fake-biometrics';
import { createFakeCheckoutBrowser } from './fakes/fake-checkout-browser';
import { FakeClock } from './fakes/fake-clock';
import { createFakeDocumentViews } from './fakes/fake-document-views';
import { createFakeFilePicker } from './fakes/fake-file-picker';
import { createFakeFileTransfer } from './fakes/fake-file-transfer';
import { createFakeGeolocation } from './fakes/fake-geolocation';
import { createFakeHealthStore } from './fakes/fake-health-store';
import { createFakeImageCompressor } from './fakes/fake-image-compressor';
import { createFakeLocalFiles } from './fakes/fake-local-files';
import { FakeNetwork } from './fakes/fake-network';
import { createFakePushNotifications } from './fakes/fake-push-notifications';
import { FakeReminderNotifications } from './fakes/fake-reminder-notifications';
import { createFakeScreenPrivacy } from './fakes/fake-screen-privacy';
import { createFakeShareSheet } from './fakes/fake-share-sheet';
import { createFakeVideoCalls } from './fakes/fake-video-calls';
import { FakeDateTimePicker, fakeKeyboard, FakeMapPreview } from './fakes/fake-views';
import { MemoryStorage } from './fakes/memory-storage';
import { nodeCryptography } from './fakes/node-cryptography';
import { server } from './server';

/** A newly installed app on a phone that is online. Its user confirms every dialog. */
export function createFakeDevice() {
  const baseDevice = {
    apiBaseUrl: server.url,
    privacyPolicyUrl: 'https://hospital.example/privacy',
    appVersion: '1.0.0',
    deviceLanguageCode: 'en',
    deviceName: 'Test phone',
    appLifecycle: new FakeAppLifecycle(),
    calendar: { openEventDialog: jest.fn(async () => {}) },
    clock: new FakeClock(),
    cryptography: nodeCryptography,
    dialogs: { confirmAction: jest.fn(async () => true), showMessage: jest.fn() },
    externalApps: {
      dialPhoneNumber: jest.fn(async () => {}),
      openAppStore: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      openWebPage: jest.fn(async () => {}),
    },
    keyValueStorage: new MemoryStorage(),
    network: new FakeNetwork(),
    secureStorage: new MemoryStorage(),
    keyboard: fakeKeyboard,
    DateTimePicker: FakeDateTimePicker,
    MapPreview: FakeMapPreview,
    /** The file system that the file fakes share, by URI. */
    files: new Map<string, Uint8Array>(),
  };

  return {
    ...baseDevice,
    biometrics: createFakeBiometrics(baseDevice),
    checkoutBrowser: createFakeCheckoutBrowser(baseDevice),
    documentViews: createFakeDocumentViews(baseDevice),
    filePicker: createFakeFilePicker(baseDevice),
    fileTransfer: createFakeFileTransfer(baseDevice),
    geolocation: createFakeGeolocation(baseDevice),
    healthStore: createFakeHealthStore(baseDevice),
    imageCompressor: createFakeImageCompressor(baseDevice),
    localFiles: createFakeLocalFiles(baseDevice),
    pushNotifications: createFakePushNotifications(baseDevice),
    reminderNotifications: new FakeReminderNotifications(),
    screenPrivacy: createFakeScreenPrivacy(baseDevice),
    shareSheet: createFakeShareSheet(baseDevice),
    videoCalls: createFakeVideoCalls(baseDevice),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
