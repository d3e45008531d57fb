import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../offline/connection-provider';
import { Notice } from '../../ui/notice';
import type { VisibleEntry } from './visible-entries';

/** Reports unsent `entries` above the chart, which omits them and can push them off the screen. */
export function QueueNotice({ entries }: { entries: VisibleEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const statuses = entries.map((entry) => entry.queueStatus);

  if (statuses.includes('rejected'))
    return <Notice tone="warning" message={t('indicators.queueNotice.rejected')} />;
  if (statuses.includes('pending') && !isOnline)
    return <Notice tone="success" message={t('indicators.queueNotice.pending')} />;
  return null;
}
