import type { MedicationSchedule } from '@portal/contract/medication-reminders';
import { routes } from '@portal/contract/route-table';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useMemo, type ReactNode } from 'react';
import { buildPrefetchedQuery } from '../../api/prefetched-queries';
import { useQueueItems } from '../../offline/write-queue-provider';
import { useRequiredContext } from '../../react/use-required-context';
import { useProfiles } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import type { ProfileSchedule } from './day-doses';
import { applyQueuedDoses, doseQueueHandler } from './dose-queue-handler';
import { useNotificationSync } from './use-notification-sync';
import { useReminderResponses } from './use-reminder-responses';

const SchedulesContext = createContext<ProfileSchedule[] | null>(null);

function listResponses(
  results: UseQueryResult<MedicationSchedule>[],
): (MedicationSchedule | undefined)[] {
  return results.map(({ data }) => data);
}

/** Keeps the reminders of every active profile scheduled, whichever profile is selected. */
export function ScheduleProvider({ children }: { children: ReactNode }): ReactNode {
  const { api } = useSession();
  const { activeProfiles } = useProfiles();
  const queueItems = useQueueItems(doseQueueHandler);

  // AccountCache fetches these in turn. Enabled, they would run in parallel with Home's requests.
  const responses = useQueries({
    queries: activeProfiles.map((profile) => ({
      ...buildPrefetchedQuery(api, routes.getMedicationSchedule, profile),
      enabled: false,
    })),
    combine: listResponses,
  });
  const schedules = useMemo(
    () =>
      activeProfiles.flatMap(({ id }, index) => {
        const response = responses[index];
        return response ? applyQueuedDoses(id, response, queueItems) : [];
      }),
    [activeProfiles, responses, queueItems],
  );

  useNotificationSync(schedules);
  useReminderResponses(schedules);

  return <SchedulesContext value={schedules}>{children}</SchedulesContext>;
}

/** The loaded schedules of the active profiles, with their unsent doses. */
export function useSchedules(): ProfileSchedule[] {
  return useRequiredContext(SchedulesContext, 'ScheduleProvider');
}
