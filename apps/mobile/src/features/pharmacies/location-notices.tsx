import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ErrorNotice, Notice } from '../../ui/notice';

interface SearchProps {
  onSearch: () => Promise<unknown>;
}

export function LocationDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();
  const openSettings = useAsyncAction(externalApps.openSystemSettings);

  return (
    <Notice tone="warning" title={t('pharmacies.denied')} message={t('pharmacies.deniedHint')}>
      <Button label={t('common.openSettings')} onPress={openSettings.start} />
    </Notice>
  );
}

export function LocationUnavailableNotice({ onSearch }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const search = useAsyncAction(() => onSearch());

  return (
    <Notice
      tone="warning"
      title={t('pharmacies.unavailable')}
      message={t('pharmacies.unavailableHint')}
    >
      <Button label={t('common.retry')} isLoading={search.isPending} onPress={search.start} />
    </Notice>
  );
}

/** Gives the reason for the permission before the system prompt appears. */
export function LocationRequestCard({ onSearch }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const { geolocation } = useDependencies();
  const { lockExemptions } = useSession();
  // After a first refusal, Android still reports the permission as requestable.
  const [wasRefused, setWasRefused] = useState(false);

  const request = useAsyncAction(async () => {
    const isGranted = await lockExemptions.runExempt(geolocation.requestPermission);
    if (isGranted) await onSearch();
    else setWasRefused(true);
  });

  if (wasRefused) return <LocationDeniedNotice />;

  return (
    <Card>
      <AppText variant="subheading">{t('pharmacies.findNearest')}</AppText>
      <AppText color="textSecondary">{t('pharmacies.locationReason')}</AppText>
      <ErrorNotice error={request.error} />
      <Button
        icon={LocateFixed}
        label={t('pharmacies.useLocation')}
        isLoading={request.isPending}
        onPress={request.start}
      />
    </Card>
  );
}
