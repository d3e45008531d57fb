import type { AgendaItem } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { useShortName } from '../../session/use-short-name';
import { AppText } from '../../ui/app-text';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { StatusBadge } from '../../ui/status-badge';
import { useItemDescription } from './use-item-description';

/** Among several people's items, a row shows whose it is. Otherwise it shows its kind. */
export function AgendaRow({ item }: { item: AgendaItem }): ReactNode {
  const { activeProfiles, selectedProfile, selectProfile } = useProfiles();
  const getShortName = useShortName();
  const { icon, tone, title, detail, warning, badge, action } = useItemDescription(item);
  const isFamilyAgenda = selectedProfile.relation === 'self' && activeProfiles.length > 1;
  const profile = isFamilyAgenda && activeProfiles.find(({ id }) => id === item.profileId);

  // Selecting first keeps the opened screen from requesting the record for the previous profile.
  function runForProfile(navigate: () => void): void {
    selectProfile(item.profileId);
    navigate();
  }

  return (
    <ListRow
      leading={
        profile ? (
          <ProfileAvatar profile={profile} size={36} />
        ) : (
          <IconTile icon={icon} tone={tone} />
        )
      }
      title={title}
      subtitle={[profile && getShortName(profile.id), detail].filter(Boolean).join(' · ')}
      badge={badge && <StatusBadge {...badge} />}
      action={action && { label: action.label, onPress: () => runForProfile(action.onPress) }}
      onPress={() => runForProfile(() => openScreen(item.link))}
    >
      {warning ? (
        <AppText variant="captionStrong" color="warning">
          {warning}
        </AppText>
      ) : null}
    </ListRow>
  );
}
