import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { parsePhoneNumber } from '../../text/phone-numbers.ts';
import { requestAccountDeletion } from '../account-deletion/request-account-deletion.ts';
import { recordConsent } from '../family/record-consent.ts';
import { listAccountProfiles, listPatientProfiles } from './managed-profile-repository.ts';
import {
  getAccountSummary,
  getPatientSummary,
  searchAccounts,
  searchPatients,
} from './person-repository.ts';

export function registerReceptionRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock, configuration } = dependencies;

  router.addRoute(routes.searchPatients, async ({ body, logAccess }) => {
    const page = await searchPatients(database, body);
    await logAccess({ patientId: page.items.map(({ id }) => id) });
    return page;
  });

  // Only the patient is logged. An entry would tell an unlinked profile that its identity is a patient's.
  router.addRoute(routes.getPatientAsBackOffice, async ({ params }) => {
    const patient = await getPatientSummary(database, params.patientId);
    const profiles = await listPatientProfiles(database, patient, clock.now());
    return { ...patient, profiles };
  });

  router.addRoute(routes.searchAccounts, async ({ body, logAccess }) => {
    const phone = parsePhoneNumber(body.search, configuration.PHONE_NUMBER_REGION);
    const page = await searchAccounts(database, body, phone);
    await logAccess({ userId: page.items.map(({ id }) => id) });
    return page;
  });

  router.addRoute(routes.getAccountAsBackOffice, async ({ params }) => {
    const account = await getAccountSummary(database, params.userId);
    return { ...account, profiles: await listAccountProfiles(database, account.id, clock.now()) };
  });

  router.addRoute(routes.deleteAccountAsBackOffice, async ({ actor, params }) => {
    const account = await getAccountSummary(database, params.userId);
    await requestAccountDeletion(dependencies, actor, account.id);
  });

  router.addRoute(routes.recordConsent, async ({ actor, params, body, logAccess }) => {
    const account = await getAccountSummary(database, params.userId);
    const profile = await recordConsent(dependencies, actor, account.id, body);
    await logAccess({ profileId: [profile.id] });
    return profile;
  });
}
