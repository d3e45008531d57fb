import type { AgendaItem } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { openScreen } from '../../../navigation/open-screen';
import { useProfiles } from '../../../session/profile-context';
import { useShortName } from '../../../session/use-short-name';
import { AppText } from '../../../ui/app-text';
import { IconTile, type IconComponent } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { ProfileAvatar } from '../../../ui/profile-avatar';
import { useHasLargeText, type Tint } from '../../../ui/theme';

interface AgendaRowLayoutProps {
  item: Pick<AgendaItem, 'profileId' | 'link'>;
  icon: IconComponent;
  tone: Tint;
  title: string;
  detail?: string;
  warning?: string;
  badge?: ReactNode;
  /** Pressing it also selects the item's profile. */
  action?: { label: string; onPress: () => void };
  /** For an action that opens no screen, and so keeps the selected profile. */
  inPlaceAction?: { label: string; onPress: () => void };
}

/** Among several people's items, a row shows whose it is. Otherwise it shows its kind. */
export function AgendaRowLayout({
  item,
  icon,
  tone,
  title,
  detail,
  warning,
  badge,
  action,
  inPlaceAction,
}: AgendaRowLayoutProps): ReactNode {
  const { activeProfiles, selectedProfile, selectProfile } = useProfiles();
  const getShortName = useShortName();
  const hasLargeText = useHasLargeText();
  const isFamilyAgenda = selectedProfile.relation === 'self' && activeProfiles.length > 1;
  const profile = isFamilyAgenda && activeProfiles.find(({ id }) => id === item.profileId);
  const leading = profile ? (
    <ProfileAvatar profile={profile} />
  ) : (
    <IconTile icon={icon} tone={tone} />
  );

  // Selecting first keeps the opened screen from requesting the record for the previous profile.
  function runForProfile(navigate: () => void): void {
    selectProfile(item.profileId);
    navigate();
  }

  return (
    <ListRow
      leading={!hasLargeText && leading}
      title={title}
      subtitle={[profile && getShortName(profile.id), detail].filter(Boolean).join(' · ')}
      badge={badge}
      action={action ? { ...action, onPress: () => runForProfile(action.onPress) } : inPlaceAction}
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
