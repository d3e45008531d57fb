import { createAppointment } from '@portal/test-support/appointments';
import { listInboxItems } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import pg from 'pg';
import { PgBoss } from 'pg-boss';
import { afterAll, expect, test } from 'vitest';
import { reminderJob } from '../../src/features/appointments/reminders/reminder-jobs.ts';
import { startCluster } from './cluster.ts';

const cluster = await startCluster();
const connectionString = cluster.environment.DATABASE_URL;
const databaseClient = new pg.Client({ connectionString });
const lockClient = new pg.Client({ connectionString });
const jobClient = new PgBoss({ connectionString, schedule: false, supervise: false });
await Promise.all([databaseClient.connect(), lockClient.connect(), jobClient.start()]);

afterAll(async () => {
  await Promise.all([databaseClient.end(), lockClient.end(), jobClient.stop()]);
  await cluster.stop();
});

async function countBlockedConnections() {
  const { rowCount } = await databaseClient.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

async function listReminderJobStates() {
  const jobs = await jobClient.findJobs(reminderJob.name);
  return [...new Set(jobs.map((job) => job.state))];
}

/** The processes use the system clock, so an earlier `booked_at` is what makes a reminder due. */
async function backdateBookings() {
  await databaseClient.query("update appointments set booked_at = booked_at - interval '2 days'");
}

/** Blocks inserts until both processes have listed the due reminders, then lets both jobs finish. */
async function runReminderJobOnBothProcesses() {
  await lockClient.query('begin; lock table notifications in share mode');
  await backdateBookings();

  // A process runs one reminder job at a time, so two blocked connections are two processes.
  await Promise.all([jobClient.send(reminderJob.name), jobClient.send(reminderJob.name)]);
  await expect.poll(countBlockedConnections).toBe(2);

  await lockClient.query('commit');
  await expect.poll(listReminderJobStates).toEqual(['completed']);
}

test('two processes that find the same due reminder create it once', async () => {
  const [server] = cluster.servers;
  const user = await createSignedInUser(server);
  await createAppointment(server, user, { startsInMinutes: 30 });

  await runReminderJobOnBothProcesses();

  expect(await listInboxItems(user)).toMatchObject([{ type: 'appointment-reminder' }]);
});
