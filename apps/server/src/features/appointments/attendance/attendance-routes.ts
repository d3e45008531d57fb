import { routes } from '@portal/contract/route-table';
import type { Router } from '../../../http/router.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { reportAttendance } from './record-attendance.ts';

export function registerAttendanceRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.reportAttendance, ({ actor, params }) =>
    reportAttendance(dependencies, actor, params.appointmentId, 'reportedByHospital'),
  );

  router.addRoute(routes.reportNoShow, ({ actor, params }) =>
    reportAttendance(dependencies, actor, params.appointmentId, 'noShowReportedByHospital'),
  );
}
