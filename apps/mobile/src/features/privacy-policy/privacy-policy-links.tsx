import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';

function useOpenPrivacyPolicy(): () => void {
  const { t } = useTranslation();
  const { privacyPolicyUrl, externalApps, dialogs } = useDependencies();

  return () => {
    externalApps
      .openWebPage(privacyPolicyUrl)
      .catch(() => dialogs.showMessage(t('common.noAppAvailable')));
  };
}

export function PrivacyPolicyButton(): ReactNode {
  const { t } = useTranslation();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <Button
      variant="text"
      label={t('settings.readPrivacyPolicy')}
      style={{ alignSelf: 'flex-start' }}
      onPress={openPrivacyPolicy}
    />
  );
}

/** A row of a `ListGroup`. */
export function PrivacyPolicyRow(): ReactNode {
  const { t } = useTranslation();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <ListRow icon={ShieldCheck} title={t('settings.privacyPolicy')} onPress={openPrivacyPolicy} />
  );
}
