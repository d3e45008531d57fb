import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadableItemsNotice } from '../../offline/unreadable-items-notice';
import { entryQueueHandler } from './entry-queue-handler';

export function UnreadableEntriesNotice(): ReactNode {
  const { t } = useTranslation();

  return (
    <UnreadableItemsNotice
      kind={entryQueueHandler.kind}
      formatMessage={(count) => t('indicators.queueNotice.unreadable', { count })}
    />
  );
}
