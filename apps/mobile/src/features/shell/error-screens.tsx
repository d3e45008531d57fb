import type { ErrorBoundaryProps } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveFlow } from '../../navigation/open-screen';
import { Screen } from '../../ui/screen';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { EmptyState, ErrorState } from '../../ui/state-views';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={Unlink}
        title={t('shell.notFound')}
        action={{ label: t('shell.goHome'), onPress: () => leaveFlow('/') }}
      />
    </Screen>
  );
}

/** Replaces the app's screens when one of them throws while rendering. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <StandaloneScreen>
      <ErrorState error={error} onRetry={() => void retry()} />
    </StandaloneScreen>
  );
}
