import {
  cancelAppointment,
  cancelAppointmentAsBackOffice,
  createAppointment,
  createSlot,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { reminderJob } from '../../../src/features/appointments/reminders/reminder-jobs.ts';
import { getTestServer } from '../../support/test-server.ts';

const STARTS_AT = '2027-01-13T15:00:00+03:00';
const ONE_DAY_BEFORE = '2027-01-12T15:00:00+03:00';
const ONE_HOUR_BEFORE = '2027-01-13T14:00:00+03:00';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function runReminderJobAt(time: string) {
  await server.clock.setTime(time);
  await server.runJob(reminderJob);
}

async function listReminderTitles() {
  const items = await listInboxItems(user);
  return items.filter((item) => item.type === 'appointment-reminder').map((item) => item.title);
}

async function createRescheduledAppointment(newStartsAt: string, rescheduledAt: string) {
  const doctor = await createDoctor(server);
  const appointment = await createAppointment(server, user, { doctor, startsAt: STARTS_AT });
  const slot = await createSlot(server, user, { doctor, startsAt: newStartsAt });

  await runReminderJobAt(rescheduledAt);
  await rescheduleAppointment(user, appointment, slot.id);
}

test.each([
  ['2027-01-12T14:59:00+03:00', []],
  [ONE_DAY_BEFORE, ['Appointment reminder']],
  ['2027-01-13T13:59:00+03:00', ['Appointment reminder']],
  [ONE_HOUR_BEFORE, ['Your appointment starts soon']],
  [STARTS_AT, []],
])('a first run at %s creates %j for 15:00 on 13 January', async (time, expectedTitles) => {
  await createAppointment(server, user, { startsAt: STARTS_AT });

  await runReminderJobAt(time);

  expect(await listReminderTitles()).toEqual(expectedTitles);
});

test('repeated runs create each of the two reminders once', async () => {
  await createAppointment(server, user, { startsAt: STARTS_AT });

  for (const time of [ONE_DAY_BEFORE, ONE_DAY_BEFORE, ONE_HOUR_BEFORE, ONE_HOUR_BEFORE])
    await runReminderJobAt(time);

  expect(await listReminderTitles()).toEqual([
    'Your appointment starts soon',
    'Appointment reminder',
  ]);
});

test('the inbox item names the patient, doctor, unit, location and time', async () => {
  const { doctor, unit, hospital } = await createAppointment(server, user, { startsAt: STARTS_AT });

  await runReminderJobAt(ONE_DAY_BEFORE);

  const [reminder] = await listInboxItems(user);
  expect(reminder.body.split(/\n| · /)).toEqual([
    user.name,
    expect.stringMatching(/^Wednesday,? 13 January 2027, 15:00/),
    `Dr. ${doctor.name}, ${unit.name}`,
    hospital.name,
  ]);
});

test('a Turkish account gets a Turkish reminder', async () => {
  user = await createSignedInUser(server, { language: 'tr' });
  await createAppointment(server, user, { startsAt: STARTS_AT });

  await runReminderJobAt(ONE_DAY_BEFORE);

  expect(await listReminderTitles()).toEqual(['Randevu hatırlatması']);
});

test.each([23 * 60, 59])(
  'skips the reminder that was overdue for a booking made %i minutes ahead',
  async (startsInMinutes) => {
    await createAppointment(server, user, { startsInMinutes });

    await server.runJob(reminderJob);

    expect(await listReminderTitles()).toEqual([]);
  },
);

test('creates no reminder at 14:00 for 15:00 after the back office cancels at 11:00', async () => {
  const appointment = await createAppointment(server, user, {
    startsAt: '2027-01-11T15:00:00+03:00',
  });
  await server.clock.setTime('2027-01-11T11:00:00+03:00');
  await cancelAppointmentAsBackOffice(server, appointment);

  await runReminderJobAt('2027-01-11T14:00:00+03:00');

  expect(await listReminderTitles()).toEqual([]);
});

test('creates no reminder for the previous time of a rescheduled appointment', async () => {
  await createRescheduledAppointment('2027-01-20T10:00:00+03:00', '2027-01-11T10:00:00+03:00');

  await runReminderJobAt(ONE_DAY_BEFORE);

  expect(await listReminderTitles()).toEqual([]);
});

test('reminds again for the new time of a rescheduled appointment', async () => {
  await createRescheduledAppointment('2027-01-20T10:00:00+03:00', ONE_DAY_BEFORE);

  await runReminderJobAt('2027-01-19T10:00:00+03:00');

  expect(await listInboxItems(user)).toMatchObject([
    { body: expect.stringContaining('20 January 2027, 10:00') },
  ]);
});

test('pushes no reminder for a revoked relative', async () => {
  const device = await registerDevice(user);
  const relative = await createRelative(server, user);
  await createAppointment(server, relative, { startsAt: STARTS_AT });
  await revokeRelative(relative);

  await runReminderJobAt(ONE_DAY_BEFORE);

  expect(server.pushSender.listMessages(device)).toEqual([]);
});

test('the push of a reminder expires when the appointment starts', async () => {
  const device = await registerDevice(user);
  await createAppointment(server, user, { startsAt: STARTS_AT });

  await runReminderJobAt(ONE_HOUR_BEFORE);

  expect(server.pushSender.listMessages(device)).toMatchObject([
    { expiresAt: new Date(STARTS_AT) },
  ]);
});

test('does not retry the push of a reminder after the appointment is cancelled', async () => {
  const device = await registerDevice(user);
  const appointment = await createAppointment(server, user, { startsAt: STARTS_AT });
  server.pushSender.failingTokens.add(device.token);
  await runReminderJobAt(ONE_DAY_BEFORE);

  await cancelAppointment(user, appointment);
  server.pushSender.failingTokens.clear();
  await runReminderJobAt('2027-01-12T15:05:00+03:00');

  expect(server.pushSender.listMessages(device)).toEqual([]);
});

test('rescheduling removes the reminder of the old time', async () => {
  await createRescheduledAppointment('2027-01-20T15:00:00+03:00', ONE_DAY_BEFORE);

  expect(await listReminderTitles()).toEqual([]);
});

test('cancelling removes the reminder', async () => {
  const appointment = await createAppointment(server, user, { startsAt: STARTS_AT });
  await runReminderJobAt(ONE_DAY_BEFORE);

  await cancelAppointment(user, appointment);

  expect(await listReminderTitles()).toEqual([]);
});

test('a locked appointment does not delay the reminder of a later one', async () => {
  const { id } = await createAppointment(server, await createSignedInUser(server), {
    startsAt: '2027-01-13T14:30:00+03:00',
  });
  await createAppointment(server, user, { startsAt: STARTS_AT });

  await server.database.transaction().execute(async (transaction) => {
    await sql`select from appointments where id = ${id} for update`.execute(transaction);
    await runReminderJobAt(ONE_HOUR_BEFORE);
  });

  expect(await listReminderTitles()).toEqual(['Your appointment starts soon']);
});

test('one run reminds of more appointments than a job takes, earliest first', async () => {
  const { id } = await createAppointment(server, user, { startsAt: '2027-02-02T12:00:00+03:00' });
  await sql`
    insert into appointments (id, profile_id, doctor_id, unit_id, kind, starts_at, ends_at, booked_at)
    select gen_random_uuid(), profile_id, doctor_id, unit_id, kind, starts_at - make_interval(secs => number), ends_at, booked_at
    from appointments, generate_series(1, 5000) as number where id = ${id}
  `.execute(server.database);

  await runReminderJobAt('2027-02-01T12:00:00+03:00');

  const { rows } = await sql`
    select parameters ->> 'startsAt' as starts_at from notifications
    where profile_id = ${user.profileId} order by sequence_number
  `.execute(server.database);
  const startTimes = rows.map(({ startsAt }) => startsAt);
  expect(startTimes).toHaveLength(5001);
  expect(startTimes).toEqual(startTimes.toSorted());
});
