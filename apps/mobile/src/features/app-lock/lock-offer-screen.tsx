import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../react/use-async-action';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { EmptyState } from '../../ui/state-views';
import { useAuthentication } from './use-authentication';

/** Follows a sign-in on a phone whose lock was on until the last sign-out. */
export function LockOfferScreen({
  saveIsEnabled,
}: {
  saveIsEnabled: (isEnabled: boolean) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const authentication = useAuthentication(() => saveIsEnabled(true));
  const refusal = useAsyncAction(() => saveIsEnabled(false));

  return (
    <StandaloneScreen
      footer={
        <>
          <Button
            label={t('appLock.offer.accept')}
            isLoading={authentication.isPending}
            onPress={authentication.start}
          />
          <Button variant="text" label={t('appLock.offer.decline')} onPress={refusal.start} />
        </>
      }
    >
      <EmptyState
        icon={LockKeyhole}
        title={t('appLock.offer.title')}
        message={t('appLock.offer.message')}
      />
      {authentication.isUnavailable && (
        <Notice isResult tone="warning" message={t('appLock.passcodeRequired')} />
      )}
      <ErrorNotice error={authentication.error ?? refusal.error} />
    </StandaloneScreen>
  );
}
