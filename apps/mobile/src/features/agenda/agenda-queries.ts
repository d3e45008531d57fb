import type { AgendaItem } from '@portal/contract/agenda';
import { MINUTE_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { useRouteQuery } from '../../api/use-route-query';
import { useDependencies } from '../../ports/portal-dependencies';
import { useProfiles } from '../../session/profile-context';
import { useNow } from '../../time/use-now';
import type { ViewableQuery } from '../../ui/query-view';
import { useSchedules } from '../medication-reminders/schedule-provider';
import { listDoseItems, type DoseItem } from './dose-items';

/** The agenda covers every active profile, or only the selected relative. */
function useProfileFilter(): (item: { profileId: string }) => boolean {
  const { activeProfiles, selectedProfile } = useProfiles();
  const profiles = selectedProfile.relation === 'self' ? activeProfiles : [selectedProfile];

  return ({ profileId }) => profiles.some(({ id }) => id === profileId);
}

export function useDoseItems(): DoseItem[] {
  const { clock } = useDependencies();
  const now = useNow(MINUTE_MS);
  const isCovered = useProfileFilter();

  return listDoseItems(useSchedules().filter(isCovered), now, clock);
}

export function useAgenda(): ViewableQuery<AgendaItem[]> {
  const isCovered = useProfileFilter();
  const { data, error, refetch } = useRouteQuery(
    routes.listAgenda,
    {},
    { isPersisted: true, coversAllProfiles: true },
  );

  return { data: data?.items.filter(isCovered), error, refetch };
}
