import { addDays } from '@portal/contract/calendar-dates';
import type { ClinicalItem } from '@portal/contract/clinical-lists';
import {
  DOSE_HISTORY_DAY_COUNT,
  SCHEDULE_DAY_COUNT,
  type MedicationReminder,
  type ReminderSettings,
} from '@portal/contract/medication-reminders';
import { routes } from '@portal/contract/route-table';
import { replaceResponse, updateResponse, type CacheUpdate } from '../../api/cache-updates';
import { hasSameElements } from '../../api/changed-fields';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { useRouteQuery } from '../../api/use-route-query';
import { useQueueItems } from '../../offline/write-queue-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { usePhoneDate } from '../../time/use-phone-date';
import type { ViewableQuery } from '../../ui/query-view';
import { listDayDoses, type DayDose, type ProfileSchedule } from './day-doses';
import { applyQueuedDoses, doseQueueHandler } from './dose-queue-handler';

function useScheduleQuery(
  route: typeof routes.getMedicationSchedule | typeof routes.getDoseHistory,
): ViewableQuery<ProfileSchedule> {
  const { id: profileId } = useSelectedProfile();
  const queueItems = useQueueItems(doseQueueHandler);
  const { data, error, refetch } = useRouteQuery(
    route,
    { params: { profileId } },
    { isPersisted: true },
  );

  return { data: data && applyQueuedDoses(profileId, data, queueItems), error, refetch };
}

export function useTodayDoses(): ViewableQuery<DayDose[]> {
  const { clock } = useDependencies();
  const today = usePhoneDate();
  const query = useScheduleQuery(routes.getMedicationSchedule);

  return { ...query, data: query.data && listDayDoses(query.data, today, clock) };
}

/** The latest day comes first. The last days are from the schedule, which is available offline. */
export function useDoseHistory(): ViewableQuery<DayDose[]> & { lacksEarlierDays: boolean } {
  const { clock } = useDependencies();
  const today = usePhoneDate();
  const scheduleQuery = useScheduleQuery(routes.getMedicationSchedule);
  const historyQuery = useScheduleQuery(routes.getDoseHistory);

  const days = Array.from({ length: DOSE_HISTORY_DAY_COUNT }, (_day, dayIndex) => {
    const { data } = dayIndex < SCHEDULE_DAY_COUNT ? scheduleQuery : historyQuery;
    return data ? listDayDoses(data, addDays(today, -dayIndex), clock) : [];
  });

  return {
    data: scheduleQuery.data && days.flat(),
    error: scheduleQuery.error,
    refetch: () => Promise.all([scheduleQuery.refetch(), historyQuery.refetch()]),
    lacksEarlierDays: Boolean(scheduleQuery.data && !historyQuery.data && historyQuery.error),
  };
}

/** `data` is null for a medicine without a reminder, and for a reminder whose last day has passed. */
export function useReminder(medicationId: string): ViewableQuery<MedicationReminder | null> {
  const today = usePhoneDate();
  const query = useScheduleQuery(routes.getMedicationSchedule);
  const reminder = query.data?.reminders.find(
    ({ medication, endDate }) => medication.id === medicationId && (endDate ?? today) >= today,
  );

  return { ...query, data: query.data && (reminder ?? null) };
}

export function useMedication(clinicalItemId: string): ViewableQuery<ClinicalItem> {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(
    routes.getClinicalItem,
    { params: { profileId, clinicalItemId } },
    { isPersisted: true },
  );
}

function hasSameSettings(first: ReminderSettings, second: ReminderSettings): boolean {
  return (
    hasSameElements(first.times, second.times) &&
    hasSameElements(first.weekdays, second.weekdays) &&
    first.endDate === second.endDate
  );
}

/** Null turns the reminder off. */
export function useSaveReminder(
  clinicalItemId: string,
  onSaved: () => void,
): CheckedAction<ReminderSettings | null> {
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, clinicalItemId };

  return useCheckedAction({
    change: { topic: 'doses', profileId },
    sendRequest: (api, body: ReminderSettings | null) =>
      body
        ? api.callRoute(routes.saveMedicationReminder, { params, body })
        : api.callRoute(routes.deleteMedicationReminder, { params }),
    readRecord: (api) => api.callRoute(routes.getMedicationSchedule, { params: { profileId } }),
    hasChange: ({ reminders }, settings) => {
      const reminder = reminders.find(({ medication }) => medication.id === clinicalItemId);
      if (!settings) return reminder === undefined;

      return reminder !== undefined && hasSameSettings(reminder, settings);
    },
    buildCacheUpdates: (schedule) => [
      replaceResponse(routes.getMedicationSchedule, { params: { profileId } }, schedule),
    ],
    onSuccess: onSaved,
  });
}

/** Ends the notifications of a stopped or deleted medicine, also when the next request fails. */
export function removeCachedReminder(profileId: string, medicationId: string): CacheUpdate {
  return updateResponse(routes.getMedicationSchedule, { params: { profileId } }, (schedule) => ({
    ...schedule,
    reminders: schedule.reminders.filter(({ medication }) => medication.id !== medicationId),
  }));
}

export function useUnsentDoseCount(): number {
  return useQueueItems(doseQueueHandler).length;
}
