import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { useShortName } from '../../session/use-short-name';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { useHasLargeText } from '../../ui/theme';

const MAX_AVATAR_COUNT = 3;

export function FamilyMenuRow(): ReactNode {
  const { t } = useTranslation();
  const getShortName = useShortName();
  const hasLargeText = useHasLargeText();
  const relatives = useProfiles().activeProfiles.filter(({ relation }) => relation !== 'self');
  const names = relatives.map(({ id }) => getShortName(id)).join(', ');

  const avatars = (
    <Row gap="xs">
      {relatives.slice(0, MAX_AVATAR_COUNT).map((relative) => (
        <ProfileAvatar key={relative.id} profile={relative} size={32} />
      ))}
    </Row>
  );

  return (
    <ListRow
      icon={UsersRound}
      title={t('shell.menu.family.title')}
      subtitle={names || t('shell.menu.family.subtitle')}
      trailing={!hasLargeText && avatars}
      onPress={() => openScreen('/family')}
    />
  );
}
