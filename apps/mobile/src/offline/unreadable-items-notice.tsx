import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../react/use-async-action';
import { useSelectedProfile } from '../session/profile-context';
import { Button } from '../ui/button';
import { ErrorNotice, Notice } from '../ui/notice';
import { useWriteQueue } from './write-queue-provider';

interface UnreadableItemsNoticeProps {
  kind: string;
  formatMessage: (itemCount: number) => string;
}

/** Reports the selected profile's unreadable queue items of `kind`. Dismissing it removes them. */
export function UnreadableItemsNotice({
  kind,
  formatMessage,
}: UnreadableItemsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { id: profileId } = useSelectedProfile();
  const queue = useWriteQueue();
  const { subscribe, getSnapshot } = queue.unreadableKeys;
  const allKeys = useSyncExternalStore(subscribe, getSnapshot);
  const keys = allKeys.filter((key) => key.profileId === profileId && key.kind === kind);
  const removal = useAsyncAction(() => Promise.all(keys.map((key) => queue.discardItem(key))));

  if (keys.length === 0) return null;

  return (
    <Notice tone="warning" message={formatMessage(keys.length)}>
      <ErrorNotice error={removal.error} />
      <Button variant="text" label={t('common.dismiss')} onPress={removal.start} />
    </Notice>
  );
}
