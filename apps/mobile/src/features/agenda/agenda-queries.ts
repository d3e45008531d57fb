import type { AgendaItem } from '@portal/contract/agenda';
import { routes } from '@portal/contract/route-table';
import { useRouteQuery } from '../../api/use-route-query';
import { useProfiles } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';

/** The items of every active profile, or only those of the selected relative. */
export function useAgenda(): ViewableQuery<AgendaItem[]> {
  const { activeProfiles, selectedProfile } = useProfiles();
  const { data, error, refetch } = useRouteQuery(
    routes.listAgenda,
    {},
    { isPersisted: true, coversAllProfiles: true },
  );
  const profiles = selectedProfile.relation === 'self' ? activeProfiles : [selectedProfile];
  const items = data?.items.filter((item) => profiles.some(({ id }) => id === item.profileId));

  return { data: items, error, refetch };
}
