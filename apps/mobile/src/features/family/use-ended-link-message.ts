import type { Profile } from '@portal/contract/family';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useProfiles } from '../../session/profile-context';
import { useAppLock } from '../app-lock/app-lock-context';

/** Says why a relative's data has gone, unless the account holder ended the link. */
export function useEndedLinkMessage(): void {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { isLocked } = useAppLock();
  const { profiles, activeProfiles } = useProfiles();
  const previouslyActiveProfiles = useRef(activeProfiles);

  const showEndedLinks = useEffectEvent((relatives: Profile[]) => {
    const messages = relatives.flatMap(({ name, revocationCause: cause }) =>
      cause && cause !== 'accountHolder' ? t(`family.linkEnded.${cause}`, { name }) : [],
    );
    // Android shows one dialog at a time.
    if (messages.length > 0) dialogs.showMessage(messages.join('\n\n'));
  });

  useEffect(() => {
    // A system dialog would show the name above the lock screen.
    if (isLocked) return;

    const previousIds = previouslyActiveProfiles.current.map(({ id }) => id);
    previouslyActiveProfiles.current = activeProfiles;
    showEndedLinks(profiles.filter(({ id }) => previousIds.includes(id)));
  }, [isLocked, profiles, activeProfiles]);
}
