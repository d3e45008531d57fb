import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDependencies } from '../../ports/portal-dependencies';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';

export function CallPermissionScreen({ isDenied }: { isDenied: boolean }): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();

  return (
    <Screen
      title={t('videoCalls.title')}
      footer={
        isDenied && (
          <Button
            label={t('common.openSettings')}
            onPress={() => void externalApps.openSystemSettings()}
          />
        )
      }
    >
      <EmptyState
        icon={isDenied ? VideoOff : Video}
        tone={isDenied ? 'warning' : 'info'}
        title={t('videoCalls.permission.title')}
        message={t(isDenied ? 'videoCalls.permission.denied' : 'videoCalls.permission.reason')}
      />
      {Platform.OS === 'android' && (
        <Notice tone="info" message={t('videoCalls.permission.headset')} />
      )}
    </Screen>
  );
}
