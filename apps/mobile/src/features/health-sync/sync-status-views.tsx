import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useConnection } from '../../offline/connection-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import type { SyncStatus } from './health-sync';

function StatusLine({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

export function SyncSummary({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatNumber } = useFormatters();
  if (!status.checkpoint?.isEnabled) return null;

  const { importedCount, skippedCount, earliestDate, lastSyncedAt } = status.checkpoint;

  if (status.progress) {
    const label = t('healthSync.syncing', { name: t(`indicators.types.${status.progress.type}`) });

    return (
      <>
        <ProgressBar fraction={status.progress.fraction} label={label} />
        <StatusLine text={label} />
        <StatusLine text={t('healthSync.imported', { total: formatNumber(importedCount) })} />
      </>
    );
  }

  return (
    <>
      {lastSyncedAt !== null && (
        <StatusLine text={t('healthSync.lastSynced', { time: formatDateTime(lastSyncedAt) })} />
      )}
      {earliestDate !== null && (
        <StatusLine text={t('healthSync.importedRange', { date: formatDate(earliestDate) })} />
      )}
      {skippedCount > 0 && (
        <StatusLine text={t('healthSync.skipped', { total: formatNumber(skippedCount) })} />
      )}
    </>
  );
}

function AccessNotice(props: {
  title: string;
  tone: 'info' | 'warning';
  isResult: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { healthStore, dialogs } = useDependencies();

  function openSettings(): void {
    healthStore.openAccessSettings().catch(() => dialogs.showMessage(t('common.noAppAvailable')));
  }

  return (
    <Notice {...props} message={t(`healthSync.${healthStore.name}.checkAccess`)}>
      <Button variant="text" label={t('common.openSettings')} onPress={openSettings} />
    </Notice>
  );
}

export function SyncNotice({
  status: { checkpoint, progress, failure },
  isResult,
  onRetry,
}: {
  status: SyncStatus;
  /** False for a status that the user did not cause on this screen. */
  isResult: boolean;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useDependencies();
  const { isOnline } = useConnection();

  if (failure === 'denied')
    return <AccessNotice isResult={isResult} tone="warning" title={t('healthSync.denied')} />;
  if (failure === 'unavailable')
    return (
      <Notice
        isResult={isResult}
        tone="warning"
        message={t(`healthSync.${healthStore.name}.unavailable`)}
      />
    );
  if (!checkpoint?.isEnabled || progress) return null;
  if (!isOnline) return <Notice tone="neutral" message={t('healthSync.waitingForConnection')} />;

  if (failure === 'interrupted') {
    return (
      <Notice tone="warning" message={t('healthSync.interrupted')}>
        <Button variant="text" label={t('common.retry')} onPress={onRetry} />
      </Notice>
    );
  }

  // HealthKit reports a denied read as an empty store.
  const hasNoData = checkpoint.lastSyncedAt !== null && checkpoint.earliestDate === null;
  return (
    hasNoData && <AccessNotice isResult={isResult} tone="info" title={t('healthSync.noData')} />
  );
}
