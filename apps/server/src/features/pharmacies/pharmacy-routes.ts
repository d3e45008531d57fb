import { sortPharmacies } from '@portal/contract/pharmacies';
import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { formatFacilityPhoneNumber } from '../../text/phone-numbers.ts';
import { listCurrentDuties, listPharmacyCities } from './pharmacy-repository.ts';

export function registerPharmacyRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.searchPharmacies, async ({ body }) => {
    const duties = await listCurrentDuties(database, clock.now(), body);
    const pharmacies = duties.map((duty) => ({
      ...duty,
      formattedPhone: formatFacilityPhoneNumber(duty.phone),
    }));

    return createSinglePage(sortPharmacies(pharmacies, clock.now()));
  });
  router.addRoute(routes.listPharmacyCities, async () =>
    createSinglePage(await listPharmacyCities(database, clock.now())),
  );
}
