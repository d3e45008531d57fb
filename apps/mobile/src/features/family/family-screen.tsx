import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/state-views';
import { useProfileList } from '../account/account-queries';
import { ConsentBadge } from './consent-badge';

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
            {relatives.map(({ id, name, relation, consentStatus }) => (
              <ListRow
                key={id}
                leading={<ProfileAvatar profile={{ id, name }} />}
                title={name}
                subtitle={t(`family.relations.${relation}`)}
                badge={<ConsentBadge status={consentStatus} />}
                onPress={() => openScreen(`/family/${id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
