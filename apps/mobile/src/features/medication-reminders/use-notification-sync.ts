import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useIsInForeground } from '../../react/use-is-in-foreground';
import { useProfiles } from '../../session/profile-context';
import { useShortName } from '../../session/use-short-name';
import { usePhoneDate } from '../../time/use-phone-date';
import { usePushPermission } from '../notifications/use-push-permission';
import type { ProfileSchedule } from './day-doses';
import type { PlannedNotification } from './plan-notifications';
import { removeAllNotifications, syncNotifications } from './sync-notifications';

/** Each operation runs again after the next return to the foreground or launch. */
function ignoreFailure(): void {}

export function useNotificationSync(schedules: ProfileSchedule[]): void {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { activeProfiles, selfProfile } = useProfiles();
  const getShortName = useShortName();
  const isInForeground = useIsInForeground();
  const permission = usePushPermission();
  const today = usePhoneDate();

  // Two people can have a dose at the same time, so a relative's notification always has the name.
  function composeText({ profileId, time, medications, needsRenewal }: PlannedNotification): {
    title: string;
    body: string;
  } {
    const showsDetails = schedules.some(
      (schedule) => schedule.profileId === profileId && schedule.showsDetails,
    );
    const lines = [
      t('reminders.notification.body', { time }),
      showsDetails && medications.map(({ name }) => name).join(', '),
      needsRenewal && t('reminders.notification.renewal'),
    ];

    return {
      title:
        profileId === selfProfile.id
          ? t('reminders.notification.title')
          : t('reminders.notification.relativeTitle', { name: getShortName(profileId) }),
      body: lines.filter(Boolean).join('\n'),
    };
  }

  const runSync = useEffectEvent(() =>
    syncNotifications(dependencies, {
      schedules,
      activeProfileIds: activeProfiles.map(({ id }) => id),
      labels: {
        channelName: t('reminders.notification.channelName'),
        taken: t('reminders.statuses.taken'),
        skipped: t('reminders.skip'),
      },
      composeText,
    }),
  );

  useEffect(() => {
    runSync().catch(ignoreFailure);
  }, [schedules, activeProfiles, isInForeground, permission, today, t]);
}

export function useReminderRemoval(isSignedOut: boolean): void {
  const { reminderNotifications } = useDependencies();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isSignedOut) removeAllNotifications(reminderNotifications).catch(ignoreFailure);
  }, [isSignedOut, isInForeground, reminderNotifications]);
}
