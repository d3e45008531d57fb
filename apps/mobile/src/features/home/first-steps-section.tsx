import Link from 'lucide-react-native/icons/link';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useHealthSync } from '../health-sync/health-sync-provider';

const HIDDEN_VALUE_NAME = 'first-steps-hidden';

const STEPS = [
  { name: 'connectRecords', icon: Link, tone: 'purple', href: '/connect-records' },
  { name: 'addRelative', icon: UserRoundPlus, tone: 'warning', href: '/add-relative' },
  { name: 'enableSync', icon: Watch, tone: 'teal', href: '/health-sync' },
] as const;

/** The account holder's setup steps that are still open, until they are hidden on this phone. */
export function FirstStepsSection(): ReactNode {
  const { t } = useTranslation();
  const { storage } = useSession();
  const { profiles, selectedProfile } = useProfiles();
  const { subscribe, getSnapshot } = useHealthSync().store;
  const hasUsedSync = useSyncExternalStore(subscribe, () => getSnapshot().checkpoint !== null);
  const [isHidden, setIsHidden] = useState(true);

  useEffect(() => {
    storage.getItem(HIDDEN_VALUE_NAME).then(
      (value) => setIsHidden(value !== null),
      () => setIsHidden(false),
    );
  }, [storage]);

  function hideSteps(): void {
    setIsHidden(true);
    // After a failed write the steps return at the next launch.
    storage.setItem(HIDDEN_VALUE_NAME, 'true').catch(() => undefined);
  }

  const isDoneByName = {
    connectRecords: selectedProfile.isLinked,
    addRelative: profiles.length > 1,
    enableSync: hasUsedSync,
  };
  const openSteps = STEPS.filter(({ name }) => !isDoneByName[name]);
  if (isHidden || selectedProfile.relation !== 'self' || openSteps.length === 0) return null;

  return (
    <Section
      title={t('home.firstSteps.title')}
      action={{ label: t('home.firstSteps.hide'), onPress: hideSteps }}
    >
      <ListGroup>
        {openSteps.map(({ name, icon, tone, href }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`home.firstSteps.${name}.title`)}
            subtitle={t(`home.firstSteps.${name}.subtitle`)}
            onPress={() => openScreen(href)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
