import { buildRecordLink, type LinkedRecordKind } from '@portal/contract/record-links';
import { routes } from '@portal/contract/route-table';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useConnection } from '../offline/connection-provider';
import { useSelectedProfile } from '../session/profile-context';
import { useSession } from '../session/session-context';
import { useAccountCache } from './account-cache-provider';

/**
 * Marks the notifications about `record` as read while its screen shows it. The server cannot infer
 * that from a GET request, because the cache also fetches records in the background.
 */
export function useReadReceipt(kind: LinkedRecordKind, record: { id: string } | undefined): void {
  const { api } = useSession();
  const cache = useAccountCache();
  const { isOnline } = useConnection();
  const { id: profileId } = useSelectedProfile();

  useFocusEffect(
    useCallback(() => {
      if (!record || !isOnline) return;

      async function sendReceipt(link: string): Promise<void> {
        await api.callRoute(routes.markNotificationsRead, { body: { link } });

        const agenda = cache.findResponse(routes.listAgenda, {});
        if (agenda?.items.some((item) => item.link === link))
          await cache.applyChange({ topic: 'notifications' });
      }

      // After a failure the record stays unread until it is opened again.
      sendReceipt(buildRecordLink(kind, record.id, profileId)).catch(() => undefined);
    }, [api, cache, isOnline, kind, profileId, record]),
  );
}
