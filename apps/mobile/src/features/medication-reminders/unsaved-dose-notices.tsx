import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import type { QueueItem } from '../../offline/queue-item';
import { UnreadableItemsNotice } from '../../offline/unreadable-items-notice';
import { useQueueItems, useWriteQueue } from '../../offline/write-queue-provider';
import { useAsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { doseQueueHandler, type QueuedDose } from './dose-queue-handler';

function RefusedDoseNotice({ item }: { item: QueueItem<QueuedDose> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const queue = useWriteQueue();
  const removal = useAsyncAction(() => queue.discardItem(item));
  const { name, date, time } = item.payload;

  return (
    <Notice
      tone="warning"
      message={t('reminders.refused', { name, time, date: formatDate(date, 'withoutYear') })}
    >
      <ErrorNotice error={removal.error} />
      <Button variant="text" label={t('common.dismiss')} onPress={removal.start} />
    </Notice>
  );
}

/** Reports the selected profile's marked doses that the server refused or the phone cannot read. */
export function UnsavedDoseNotices(): ReactNode {
  const { t } = useTranslation();
  const { id: profileId } = useSelectedProfile();
  const refusedItems = useQueueItems(doseQueueHandler).filter(
    (item) => item.profileId === profileId && item.status === 'rejected',
  );

  return (
    <>
      {refusedItems.map((item) => (
        <RefusedDoseNotice key={item.id} item={item} />
      ))}
      <UnreadableItemsNotice
        kind={doseQueueHandler.kind}
        formatMessage={(count) => t('reminders.unreadable', { count })}
      />
    </>
  );
}
