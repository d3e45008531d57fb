import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import { findPatientIdsByNumber } from '../../imports/patient-number-repository.ts';
import { searchProfiles } from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { confirmRecordsCode } from './records-codes.ts';
import { requestRecordsCode } from './request-records-code.ts';
import { linkPatientAsStaff, unlinkPatientAsStaff } from './staff-links.ts';

export function registerPatientRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.requestRecordsCode, ({ profile }) =>
    requestRecordsCode(dependencies, profile),
  );

  router.addRoute(routes.confirmRecordsCode, ({ profile, body }) =>
    confirmRecordsCode(dependencies, profile, body.verificationCode),
  );

  router.addRoute(routes.searchProfiles, async ({ body, logAccess }) => {
    const profiles = await searchProfiles(database, body.identityNumber, clock.now());
    await logAccess({ profileId: profiles.map(({ id }) => id) });
    return createSinglePage(profiles);
  });

  router.addRoute(routes.linkPatient, async ({ params, body, logAccess }) => {
    // The entry belongs to the patient that the profile will have.
    const patientIdByNumber = await findPatientIdsByNumber(database, [body.patientNumber]);
    await logAccess({ subjectIds: [...patientIdByNumber.values()] });

    await linkPatientAsStaff(dependencies, params.profileId, body.patientNumber);
  });

  router.addRoute(routes.unlinkPatient, ({ params }) =>
    unlinkPatientAsStaff(dependencies, params.profileId),
  );
}
