import { DOSE_HISTORY_DAY_COUNT } from '@portal/contract/medication-reminders';
import { routes } from '@portal/contract/route-table';
import type { Router } from '../../../http/router.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import {
  deleteReminder,
  getMedicationSchedule,
  saveDose,
  saveReminder,
} from './medication-schedule.ts';

export function registerMedicationReminderRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  router.addRoute(routes.getMedicationSchedule, ({ profile }) =>
    getMedicationSchedule(dependencies, profile),
  );
  router.addRoute(routes.getDoseHistory, ({ profile }) =>
    getMedicationSchedule(dependencies, profile, DOSE_HISTORY_DAY_COUNT),
  );

  router.addRoute(routes.saveMedicationReminder, ({ profile, params, body }) =>
    saveReminder(dependencies, profile, params.clinicalItemId, body),
  );
  router.addRoute(routes.deleteMedicationReminder, ({ profile, params }) =>
    deleteReminder(dependencies, profile, params.clinicalItemId),
  );
  router.addRoute(routes.saveDose, ({ profile, params, body }) =>
    saveDose(dependencies, profile, params.clinicalItemId, body),
  );
}
