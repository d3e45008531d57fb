import type { Profile } from '@portal/contract/family';
import { useLocalSearchParams } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { useProfileList } from '../account/account-queries';

/** Renders `children` with the relative that the route's `relativeId` names. */
export function RoutedRelative({
  children,
}: {
  children: (relative: Profile) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { relativeId } = useLocalSearchParams<{ relativeId: string }>();
  const profileList = useProfileList();

  const relative = profileList.data?.items.find(
    ({ id, relation }) => id === relativeId && relation !== 'self',
  );
  if (relative) return children(relative);

  return (
    <Screen title={t('family.relativeTitle')}>
      {profileList.isFetching || profileList.isError ? (
        <QueryFallback query={profileList} />
      ) : (
        <EmptyState
          icon={UsersRound}
          title={t('family.notListed')}
          action={{ label: t('common.back'), onPress: closeScreen }}
        />
      )}
    </Screen>
  );
}
