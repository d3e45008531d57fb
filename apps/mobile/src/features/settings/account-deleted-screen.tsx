import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { EmptyState } from '../../ui/state-views';
import { useAnnouncement } from '../../ui/use-announcement';

export function AccountDeletedScreen({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t('settings.deletion.doneTitle');
  useAnnouncement(title);

  return (
    <StandaloneScreen footer={<Button label={t('common.done')} onPress={onClose} />}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={title}
        message={t('settings.deletion.doneMessage')}
      />
    </StandaloneScreen>
  );
}
