import Watch from 'lucide-react-native/icons/watch';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';
import { AppText } from '../../ui/app-text';
import { Column } from '../../ui/layout';
import { SwitchRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { SPACING } from '../../ui/theme';
import { PrivacyPolicyButton } from '../privacy-policy/privacy-policy-links';
import { useHealthSync } from './health-sync-provider';
import { SyncNotice, SyncSummary } from './sync-status-views';

/** The "Sync health store" switch with its progress and explanations. A row of a `ListGroup`. */
export function HealthSyncRow(): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useDependencies();
  const { lockExemptions } = useSession();
  const healthSync = useHealthSync();
  const status = useSyncExternalStore(healthSync.store.subscribe, healthSync.store.getSnapshot);
  const isEnabled = status.checkpoint?.isEnabled ?? false;
  const [wasToggled, setWasToggled] = useState(false);

  const toggle = useAsyncAction((shouldEnable: boolean) => {
    setWasToggled(true);
    // On Android the permission screen is another activity, which would trigger the app lock.
    return shouldEnable
      ? lockExemptions.runExempt(() => healthSync.enableSync())
      : healthSync.disableSync();
  });

  return (
    <Column>
      <SwitchRow
        icon={Watch}
        tone="success"
        title={t('healthSync.title')}
        value={isEnabled}
        isDisabled={toggle.isPending}
        onChange={toggle.start}
      />
      <Column gap="sm" style={styles.details}>
        <AppText variant="caption" color="textSecondary">
          {t(`healthSync.${healthStore.name}.purpose`)}
        </AppText>
        <SyncSummary status={status} />
        {!toggle.isPending && (
          <SyncNotice
            status={status}
            isResult={wasToggled}
            onRetry={() => void healthSync.runSync()}
          />
        )}
        <ErrorNotice error={toggle.error} />
        <PrivacyPolicyButton />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
