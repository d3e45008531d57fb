import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Renders nothing when the selected profile is linked to its hospital records. */
export function ConnectRecordsPrompt(): ReactNode {
  const { t } = useTranslation();
  const { isLinked } = useSelectedProfile();
  if (isLinked) return null;

  return (
    <Notice title={t('patients.promptTitle')} message={t('patients.promptMessage')}>
      <Button label={t('patients.connect')} onPress={() => openScreen('/connect-records')} />
    </Notice>
  );
}
