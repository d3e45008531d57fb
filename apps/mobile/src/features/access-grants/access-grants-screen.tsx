import type { AccessGrant } from '@portal/contract/access-grants';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { useAccessGrants } from './access-grant-queries';
import { GrantCard } from './grant-card';

function NoGrants(): ReactNode {
  const { t } = useTranslation();
  const { id, isLinked } = useProfiles().selfProfile;

  if (isLinked) {
    return (
      <EmptyState
        icon={UsersRound}
        title={t('access.noFollowers.title')}
        message={t('access.noFollowers.message')}
      />
    );
  }

  // An unlinked profile has an empty list even when others follow the patient.
  return (
    <EmptyState
      icon={UsersRound}
      title={t('access.unlinked.title')}
      message={t('access.unlinked.message')}
      action={{
        label: t('patients.connect'),
        onPress: () => openScreen(`/connect-records?profileId=${id}`),
      }}
    />
  );
}

export function AccessGrantsScreen(): ReactNode {
  const { t } = useTranslation();
  const grantsQuery = useAccessGrants();
  const [endedGrant, setEndedGrant] = useState<AccessGrant>();

  return (
    <Screen title={t('access.grantsTitle')} onRefresh={grantsQuery.refetch}>
      {endedGrant && (
        <Notice isResult tone="success" message={t('access.ended', { name: endedGrant.name })} />
      )}
      <QueryView query={grantsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <NoGrants />
          ) : (
            <>
              <AppText color="textSecondary">{t('access.grantsIntroduction')}</AppText>
              {items.map((grant) => (
                <GrantCard key={grant.id} grant={grant} onEnded={setEndedGrant} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
