import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { WriteQueueProvider } from '../../offline/write-queue-provider';
import { useAccountLanguage } from '../account/account-queries';
import { photoRemovalQueueHandler } from '../documents/photo-removal-queue-handler';
import { uploadQueueHandler } from '../documents/upload-queue-handler';
import { HealthSyncProvider } from '../health-sync/health-sync-provider';
import { entryQueueHandler } from '../indicators/entry-queue-handler';
import { UnitPreferencesProvider } from '../indicators/unit-preferences-provider';
import { unitQueueHandler } from '../indicators/unit-queue-handler';
import { doseQueueHandler } from '../medication-reminders/dose-queue-handler';
import { ScheduleProvider } from '../medication-reminders/schedule-provider';
import { usePushNotifications } from '../notifications/use-push-notifications';
import { useLostRecordRemoval } from '../patients/use-lost-record-removal';
import { useUnlinkedCacheReset } from '../patients/use-unlinked-cache-reset';
import { ThemedStack } from './themed-stack';
import { useProfileNavigation } from './use-profile-navigation';

const QUEUE_HANDLERS = [
  doseQueueHandler,
  entryQueueHandler,
  photoRemovalQueueHandler,
  unitQueueHandler,
  uploadQueueHandler,
];

/** Its hooks update on every navigation. The navigator is `children`, so they do not render it. */
function AccountServices({ children }: { children: ReactNode }): ReactNode {
  useProfileNavigation();
  useUnlinkedCacheReset();
  useLostRecordRemoval();
  useAccountLanguage();
  usePushNotifications();

  return (
    <WriteQueueProvider handlers={QUEUE_HANDLERS}>
      <HealthSyncProvider>
        <UnitPreferencesProvider>
          <ScheduleProvider>{children}</ScheduleProvider>
        </UnitPreferencesProvider>
      </HealthSyncProvider>
    </WriteQueueProvider>
  );
}

/** The tabs, and above them the flows and forms that take the whole screen. */
export function RootLayout(): ReactNode {
  return (
    <AccountServices>
      <ThemedStack>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </ThemedStack>
    </AccountServices>
  );
}
