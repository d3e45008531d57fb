import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguageSync } from '../account/account-queries';
import { UploadQueueProvider } from '../documents/upload-queue-provider';
import { HealthSyncProvider } from '../health-sync/health-sync-provider';
import { EntryQueueProvider } from '../indicators/entry-queue-provider';
import { usePushNotifications } from '../notifications/use-push-notifications';
import { useUnlinkedCacheReset } from '../patients/use-unlinked-cache-reset';
import { ThemedStack } from './themed-stack';
import { useProfileNavigation } from './use-profile-navigation';

/** The tabs, and above them the flows and forms that take the whole screen. */
export function RootLayout(): ReactNode {
  useProfileNavigation();
  useUnlinkedCacheReset();
  useLanguageSync();
  usePushNotifications();

  return (
    <EntryQueueProvider>
      <HealthSyncProvider>
        <UploadQueueProvider>
          <ThemedStack>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </ThemedStack>
        </UploadQueueProvider>
      </HealthSyncProvider>
    </EntryQueueProvider>
  );
}
