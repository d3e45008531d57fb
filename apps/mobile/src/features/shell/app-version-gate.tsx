import { isVersionBelow } from '@portal/contract/app-version';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { Button } from '../../ui/button';
import { EmergencyCallButton } from '../../ui/contact-buttons';
import { Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { EmptyState } from '../../ui/state-views';

function UpdateScreen(): ReactNode {
  const { t } = useTranslation();
  const { emergencyPhone } = useAppConfiguration();
  const openAppStore = useAsyncAction(useDependencies().externalApps.openAppStore);

  return (
    <StandaloneScreen
      footer={
        <>
          {openAppStore.error ? (
            <Notice tone="danger" message={t('common.noAppAvailable')} />
          ) : null}
          <Button label={t('shell.update.action')} onPress={openAppStore.start} />
        </>
      }
    >
      <EmptyState
        icon={Download}
        title={t('shell.update.title')}
        message={t('shell.update.message')}
      />
      <Notice tone="neutral" message={t('shell.update.emergency', { emergencyPhone })}>
        <EmergencyCallButton variant="text" />
      </Notice>
    </StandaloneScreen>
  );
}

/** An unsupported version sends nothing, so its session and its queue wait for the update. */
export function AppVersionGate({ children }: { children: ReactNode }): ReactNode {
  const { appVersion } = useDependencies();
  const { minimumAppVersion } = useAppConfiguration();
  const isUpdateRequired =
    appVersion !== null &&
    minimumAppVersion !== null &&
    isVersionBelow(appVersion, minimumAppVersion);

  return isUpdateRequired ? <UpdateScreen /> : children;
}
