import { SYSTEM_ACTOR } from '@portal/contract/actor';
import type { JobDefinition } from '../../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { lockAnyAppointment } from '../appointment-repository.ts';
import { applyAppointmentOutcome } from './apply-outcome.ts';
import { listAppointmentIdsAwaitingOutcome } from './attendance-repository.ts';

const BATCH_SIZE = 500;

export const appointmentOutcomeJob: JobDefinition = {
  name: 'settle-appointments',
  cron: '* * * * *',
};

export function registerAttendanceJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database, clock } = dependencies;

  jobQueue.registerJob(appointmentOutcomeJob, async () => {
    const appointmentIds = await listAppointmentIdsAwaitingOutcome(
      database,
      clock.now(),
      BATCH_SIZE,
    );

    for (const appointmentId of appointmentIds) {
      await database.transaction().execute(async (transaction) => {
        const appointment = await lockAnyAppointment(transaction, appointmentId);
        await applyAppointmentOutcome(dependencies, transaction, appointment, SYSTEM_ACTOR);
      });
    }
  });
}
