import type { Appointment, AppointmentQuery } from '@portal/contract/appointments';
import { routes } from '@portal/contract/route-table';
import { useAccountCache } from '../../api/account-cache-provider';
import { replaceResponse, type CacheUpdate } from '../../api/cache-updates';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';
import type { LastVisit } from '@portal/contract/slots';

export function useAppointments(period: AppointmentQuery['period']): PagedQuery<Appointment> {
  const { id: profileId } = useSelectedProfile();
  return usePagedRouteQuery(
    routes.listAppointments,
    { params: { profileId }, query: { period } },
    { isPersisted: true },
  );
}

export function useAppointment(appointmentId: string): ViewableQuery<Appointment> {
  const { id: profileId } = useSelectedProfile();
  const cache = useAccountCache();
  const { data, error, refetch } = useRouteQuery(
    routes.getAppointment,
    { params: { profileId, appointmentId } },
    { isPersisted: true },
  );

  function findListedAppointment(): Appointment | undefined {
    const summary = cache.findResponse(routes.getHomeSummary, { params: { profileId } });
    if (summary?.nextAppointment?.id === appointmentId) return summary.nextAppointment;

    return cache.findListItem(routes.listAppointments, profileId, appointmentId);
  }

  return { data: data ?? findListedAppointment(), error, refetch };
}

/** Lets `useAppointment` show the response to a change even when the refetch fails. */
export function replaceAppointment(appointment: Appointment): CacheUpdate {
  const params = { profileId: appointment.profileId, appointmentId: appointment.id };
  return replaceResponse(routes.getAppointment, { params }, appointment);
}

export function useCancelAppointment({
  id: appointmentId,
  profileId,
}: Appointment): CheckedAction<void> {
  const params = { profileId, appointmentId };

  return useCheckedAction({
    change: { topic: 'appointments', profileId, recordId: appointmentId },
    sendRequest: (api) => api.callRoute(routes.cancelAppointment, { params }),
    readRecord: (api) => api.callRoute(routes.getAppointment, { params }),
    hasChange: ({ status }) => status === 'cancelled',
    buildCacheUpdates: (appointment) => [replaceAppointment(appointment)],
  });
}

export function useLastVisit(): LastVisit | null {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(routes.findLastVisit, { params: { profileId } }).data?.lastVisit ?? null;
}
