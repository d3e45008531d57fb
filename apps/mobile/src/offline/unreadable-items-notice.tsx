import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SnapshotStore } from '../react/snapshot-store';
import { useAsyncAction } from '../react/use-async-action';
import { useSelectedProfile } from '../session/profile-context';
import { Button } from '../ui/button';
import { ErrorNotice, Notice } from '../ui/notice';
import type { QueueItemKey } from './queue-storage';

interface UnreadableItemsNoticeProps {
  store: SnapshotStore<QueueItemKey[]>;
  formatMessage: (itemCount: number) => string;
  removeItem: (item: QueueItemKey) => Promise<void>;
}

/** Reports the selected profile's unreadable items of one queue. Dismissing it removes them. */
export function UnreadableItemsNotice({
  store,
  formatMessage,
  removeItem,
}: UnreadableItemsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { id: profileId } = useSelectedProfile();
  const allItems = useSyncExternalStore(store.subscribe, store.getSnapshot);
  const items = allItems.filter((item) => item.profileId === profileId);
  const removal = useAsyncAction(() => Promise.all(items.map(removeItem)));

  if (items.length === 0) return null;

  return (
    <Notice tone="warning" message={formatMessage(items.length)}>
      <ErrorNotice error={removal.error} />
      <Button variant="text" label={t('common.dismiss')} onPress={removal.start} />
    </Notice>
  );
}
