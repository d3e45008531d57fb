import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import { findPatientIdsByNumber } from '../../imports/patient-number-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listAuditEntries } from './access-log-repository.ts';
import { listAccessLog } from './list-access-log.ts';

export function registerAccessLogRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.listAccessLog, ({ profile, query }) =>
    listAccessLog(database, profile, query),
  );

  router.addRoute(routes.listAuditEntries, async ({ query, logAccess }) => {
    const patientNumbers = query.patientNumber ? [query.patientNumber] : [];
    const patientIds = [...(await findPatientIdsByNumber(database, patientNumbers)).values()];
    const [patientId] = patientIds;

    const isUnknownPatient = query.patientNumber && !patientId;
    const page = isUnknownPatient
      ? createSinglePage([])
      : await listAuditEntries(database, { ...query, patientId });

    // Only the search for one patient is logged, or else each page would add a page of entries.
    await logAccess({ subjectIds: patientIds });
    return page;
  });
}
