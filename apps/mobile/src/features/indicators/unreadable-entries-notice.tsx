import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadableItemsNotice } from '../../offline/unreadable-items-notice';
import { useEntryQueue } from './entry-queue-provider';

export function UnreadableEntriesNotice(): ReactNode {
  const { t } = useTranslation();
  const { storage } = useEntryQueue();

  return (
    <UnreadableItemsNotice
      store={storage.unreadableItems}
      formatMessage={(count) => t('indicators.queueNotice.unreadable', { count })}
      removeItem={(entry) => storage.removeItem(entry)}
    />
  );
}
