import type { Appointment, AppointmentQuery } from '@portal/contract/appointments';
import { routes } from '@portal/contract/route-table';
import { useQueryClient } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';
import { useApiAction } from '../../api/use-api-action';
import { useCachedListItem } from '../../api/use-cached-list-item';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';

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
  const listItem = useCachedListItem<Appointment>(
    routes.listAppointments,
    profileId,
    appointmentId,
  );
  const { data, error, refetch } = useRouteQuery(
    routes.getAppointment,
    { params: { profileId, appointmentId } },
    { isPersisted: true },
  );

  return { data: data ?? listItem, error, refetch };
}

/** Caches the response to a change, so that `useAppointment` shows it even when the refetch fails. */
export function useCacheAppointment(): (appointment: Appointment) => void {
  const queryClient = useQueryClient();

  return (appointment) => {
    const params = { profileId: appointment.profileId, appointmentId: appointment.id };
    queryClient.setQueryData(buildQueryKey(routes.getAppointment, { params }), appointment);
  };
}

export function useCancelAppointment({
  id: appointmentId,
  profileId,
}: Appointment): AsyncAction<void> {
  const cacheAppointment = useCacheAppointment();

  return useApiAction(async (api) => {
    cacheAppointment(
      await api.callRoute(routes.cancelAppointment, { params: { profileId, appointmentId } }),
    );
  });
}
