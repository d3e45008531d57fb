import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { Avatar } from '../../ui/avatar';
import { Icon } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list-row';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function ProfileSwitcher(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { activeProfiles, selectedProfile, selectProfile } = useProfiles();
  const [isExpanded, setIsExpanded] = useState(false);

  function chooseProfile(profileId: string): void {
    setIsExpanded(false);
    selectProfile(profileId);
  }

  function addRelative(): void {
    setIsExpanded(false);
    openScreen('/add-relative');
  }

  return (
    <ListGroup>
      <Touchable
        aria-label={`${t('family.switchProfile')}: ${selectedProfile.name}`}
        aria-expanded={isExpanded}
        style={isExpanded && { backgroundColor: colors.surfaceMuted }}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          leading={<Avatar name={selectedProfile.name} size={40} />}
          title={selectedProfile.name}
          subtitle={t('family.switchProfile')}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        />
      </Touchable>

      {isExpanded &&
        activeProfiles.map(({ id, name, relation }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} size={40} />}
            title={name}
            subtitle={t(`family.relations.${relation}`)}
            isSelected={id === selectedProfile.id}
            onPress={() => chooseProfile(id)}
          />
        ))}
      {isExpanded && <ListRow icon={UserRoundPlus} title={t('family.add')} onPress={addRelative} />}
    </ListGroup>
  );
}
