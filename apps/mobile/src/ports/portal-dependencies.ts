import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../react/use-required-context';
import type { AppLifecycle } from './app-lifecycle';
import type { Biometrics } from './biometrics';
import type { Calendar } from './calendar';
import type { CheckoutBrowser } from './checkout-browser';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DateTimePickerProps } from './date-time-picker';
import type { Dialogs } from './dialogs';
import type { DocumentViews } from './document-views';
import type { Coordinates, ExternalApps } from './external-apps';
import type { FilePicker } from './file-picker';
import type { FileTransfer } from './file-transfer';
import type { Geolocation } from './geolocation';
import type { HealthStore } from './health-store';
import type { ImageCompressor } from './image-compressor';
import type { KeyboardViews } from './keyboard';
import type { LocalFiles } from './local-files';
import type { Network } from './network';
import type { PushNotifications } from './push-notifications';
import type { ReminderNotifications } from './reminder-notifications';
import type { ScreenPrivacy } from './screen-privacy';
import type { ShareSheet } from './share-sheet';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { VideoCalls } from './video-calls';

export interface PortalUrls {
  apiBaseUrl: string;
  privacyPolicyUrl: string;
}

/** Everything that an entry point passes to `PortalRoot`. */
export interface PortalDependencies extends PortalUrls {
  /** The installed version, or null when the platform reports none. */
  appVersion: string | null;
  deviceLanguageCode: string | null;
  /** The model on Android, and "iPhone" or "iPad" on iOS. It names the phone's session. */
  deviceName: string | undefined;

  appLifecycle: AppLifecycle;
  calendar: Calendar;
  clock: Clock;
  cryptography: Cryptography;
  dialogs: Dialogs;
  externalApps: ExternalApps;
  keyValueStorage: KeyValueStorage;
  network: Network;
  secureStorage: SecureStorage;
  filePicker: FilePicker;
  imageCompressor: ImageCompressor;
  localFiles: LocalFiles;
  fileTransfer: FileTransfer;
  documentViews: DocumentViews;
  shareSheet: ShareSheet;
  healthStore: HealthStore;
  checkoutBrowser: CheckoutBrowser;
  pushNotifications: PushNotifications;
  reminderNotifications: ReminderNotifications;
  videoCalls: VideoCalls;
  geolocation: Geolocation;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;

  keyboard: KeyboardViews;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when no map style is configured. */
  MapPreview: ComponentType<Coordinates> | null;
}

export const DependenciesContext = createContext<PortalDependencies | null>(null);

export function useDependencies(): PortalDependencies {
  return useRequiredContext(DependenciesContext, 'PortalRoot');
}
