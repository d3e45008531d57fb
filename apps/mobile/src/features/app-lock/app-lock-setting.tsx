import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '../../ui/list-row';
import { ErrorNotice, Notice } from '../../ui/notice';
import { useAppLock } from './app-lock-context';
import { useAuthentication } from './use-authentication';

/** Turning the lock on or off requires authentication. */
export function AppLockSetting(): ReactNode {
  const { t } = useTranslation();
  const { isEnabled, saveIsEnabled } = useAppLock();
  const authentication = useAuthentication(() => saveIsEnabled(!isEnabled));

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={LockKeyhole}
          tone="purple"
          title={t('appLock.title')}
          subtitle={t('appLock.description')}
          value={isEnabled}
          onChange={() => authentication.start()}
        />
      </ListGroup>
      {authentication.isUnavailable && (
        <Notice isResult tone="warning" message={t('appLock.passcodeRequired')} />
      )}
      <ErrorNotice error={authentication.error} />
    </>
  );
}
