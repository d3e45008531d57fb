import { ApiError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { Router } from '../../../http/router.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { recordAttendance } from './record-attendance.ts';

export function registerAttendanceRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.reportAttendance, ({ actor, params: { appointmentId } }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      const status = await recordAttendance(dependencies, transaction, appointmentId, actor);
      if (status === 'cancelled') {
        throw new ApiError(
          'invalid_status_transition',
          `appointmentId=${appointmentId} has status=cancelled`,
        );
      }
      return { status };
    }),
  );
}
