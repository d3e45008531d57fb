import type { Profile } from '@portal/contract/family';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/state-views';
import { useProfileList } from '../account/account-queries';
import { ConsentBadge } from './consent-badge';

/** Any status but `active` follows the name, because its label would leave a long name no room. */
function RelativeRow({ relative }: { relative: Profile }): ReactNode {
  const { t } = useTranslation();
  const isActive = relative.consentStatus === 'active';
  const badge = <ConsentBadge status={relative.consentStatus} />;

  return (
    <ListRow
      leading={<ProfileAvatar profile={relative} />}
      title={relative.name}
      subtitle={t(`family.relations.${relative.relation}`)}
      badge={isActive && badge}
      onPress={() => openScreen(`/family/${relative.id}`)}
    >
      {!isActive && badge}
      {isActive && !relative.isLinked && (
        <AppText variant="caption" color="warning">
          {t('family.recordsNotConnected')}
        </AppText>
      )}
    </ListRow>
  );
}

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const { profiles, selfProfile } = useProfiles();
  const { refetch } = useProfileList();
  const relatives = profiles.filter((profile) => profile.relation !== 'self');

  return (
    <Screen
      title={t('shell.menu.family.title')}
      onRefresh={refetch}
      footer={
        <Button
          icon={UserRoundPlus}
          label={t('family.add')}
          onPress={() => openScreen('/add-relative')}
        />
      }
    >
      <ListGroup>
        <ListRow
          leading={<ProfileAvatar profile={selfProfile} />}
          title={selfProfile.name}
          subtitle={t('family.relations.self')}
        />
      </ListGroup>

      {relatives.length === 0 ? (
        <EmptyState
          icon={UsersRound}
          title={t('family.emptyTitle')}
          message={t('family.emptyMessage')}
        />
      ) : (
        <Section title={t('family.relatives')}>
          <ListGroup>
            {relatives.map((relative) => (
              <RelativeRow key={relative.id} relative={relative} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
