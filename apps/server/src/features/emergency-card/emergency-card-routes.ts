import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getEmergencyCard, updateEmergencyDetails } from './emergency-card.ts';

export function registerEmergencyCardRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  router.addRoute(routes.getEmergencyCard, ({ profile }) =>
    getEmergencyCard(dependencies, profile),
  );

  router.addRoute(routes.updateEmergencyDetails, async ({ profile, body }) => {
    await updateEmergencyDetails(dependencies, profile, body);
    return getEmergencyCard(dependencies, profile);
  });
}
