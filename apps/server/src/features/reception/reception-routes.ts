import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { parsePhoneNumber } from '../../text/phone-numbers.ts';
import { requestAccountDeletion } from '../account-deletion/request-account-deletion.ts';
import { recordConsent } from '../family/record-consent.ts';
import { listAccountProfiles, listProfilesByIdentity } from './managed-profile-repository.ts';
import {
  getAccountSummary,
  getPatientSummary,
  searchAccounts,
  searchPatients,
} from './person-repository.ts';

export function registerReceptionRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock, configuration } = dependencies;

  router.addRoute(routes.searchPatients, ({ body }) => searchPatients(database, body));

  router.addRoute(routes.getPatientAsBackOffice, async ({ params }) => {
    const patient = await getPatientSummary(database, params.patientId);
    const profiles = await listProfilesByIdentity(database, patient.identityNumber, clock.now());
    return { ...patient, profiles };
  });

  router.addRoute(routes.searchAccounts, ({ body }) =>
    searchAccounts(
      database,
      body,
      parsePhoneNumber(body.search, configuration.PHONE_NUMBER_REGION),
    ),
  );

  router.addRoute(routes.getAccountAsBackOffice, async ({ params }) => {
    const account = await getAccountSummary(database, params.userId);
    return { ...account, profiles: await listAccountProfiles(database, account.id, clock.now()) };
  });

  router.addRoute(routes.deleteAccountAsBackOffice, async ({ actor, params }) => {
    const account = await getAccountSummary(database, params.userId);
    await requestAccountDeletion(dependencies, actor, account.id);
  });

  router.addRoute(routes.recordConsent, async ({ actor, params, body }) => {
    const account = await getAccountSummary(database, params.userId);
    return recordConsent(dependencies, actor, account.id, body);
  });
}
