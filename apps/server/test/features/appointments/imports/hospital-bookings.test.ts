import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointment,
  cancelAppointmentAsBackOffice,
  createSlot,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import {
  importAppointments,
  listAppointments,
  publishAppointment,
} from '@portal/test-support/hospital-appointments';
import { listInboxItems } from '@portal/test-support/notifications';
import {
  linkPatient,
  mergePatients,
  publishPatient,
  unlinkPatient,
} from '@portal/test-support/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import { reminderJob } from '../../../../src/features/appointments/reminders/reminder-jobs.ts';
import { listFeedEvents } from '../../../support/feed-events.ts';
import { openLiveEventSocket } from '../../../support/live-event-socket.ts';
import { getTestServer } from '../../../support/test-server.ts';
import {
  buildInstant,
  createLinkedUser,
  createSchedule,
  listInboxTitles,
} from './schedule-fixtures.ts';

const LATER_TIME = { startTime: '11:00', endTime: '11:30' };

const server = await getTestServer();

let user, schedule, row;
beforeEach(async () => {
  user = await createLinkedUser(server);
  schedule = await createSchedule(server, user);
  row = schedule.buildRow();
});

function importRow(changes = {}) {
  return importAppointments(server, [{ ...row, ...changes }]);
}

async function importUpcomingAppointment(changes = {}) {
  await importRow(changes);
  return (await listAppointments(user))[0];
}

describe('a new row', () => {
  test('appears with its instructions, booked by the hospital', async () => {
    expect(await importUpcomingAppointment({ instructions: 'Do not eat.' })).toMatchObject({
      profileId: user.profileId,
      startsAt: buildInstant('10:00'),
      instructions: 'Do not eat.',
      bookedBy: { kind: 'hospital' },
    });
  });

  test('notifies the patient, with its instructions', async () => {
    await importRow({ instructions: 'Do not eat.' });

    expect(await listInboxItems(user)).toMatchObject([
      { title: 'The hospital booked an appointment', body: expect.stringContaining('Do not eat.') },
    ]);
  });

  test('reaches an open app', async () => {
    const { messages } = await openLiveEventSocket(server, user.token);

    await importRow();

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic: 'appointments', profileId: user.profileId });
  });

  test('reminds a patient who is linked later', async () => {
    await unlinkPatient(server, user);
    await importRow();
    await linkPatient(server, user, user.patient);

    await server.clock.setTime(buildInstant('09:00'));
    await server.runJob(reminderJob);

    expect(await listInboxTitles(user)).toEqual(['Your appointment starts soon']);
  });

  test.each([
    ['booked', 'inPerson', { status: 'completed', isAttendanceUnconfirmed: true }],
    ['booked', 'video', { status: 'completed', isAttendanceUnconfirmed: true }],
    ['completed', 'video', { status: 'completed', isAttendanceUnconfirmed: false }],
    ['noShow', 'inPerson', { status: 'noShow' }],
    ['cancelled', 'inPerson', { status: 'cancelled', cancelledBy: 'hospital' }],
  ])(
    'of last year with status=%s and kind=%s is silently stored as %o',
    async (status, kind, expected) => {
      await importRow({ date: '2026-03-02', status, kind });

      expect(await listAppointments(user, 'past')).toMatchObject([expected]);
      expect(await listInboxTitles(user)).toEqual([]);
    },
  );

  test.each([
    [{ status: 'completed' }, 'status'],
    [{ patientNumber: 'unknown' }, 'patientNumber'],
    [{ doctorCode: 'unknown' }, 'doctorCode'],
    [{ endTime: '09:00' }, 'endTime'],
  ])('with %o is refused at %s', async (changes, field) => {
    await expect(importRow(changes)).rejects.toMatchObject({ errors: [{ row: 1, field }] });
  });

  test('does not count towards the limit for one doctor', async () => {
    await importAppointments(
      server,
      ['2027-02-01', '2027-02-02', '2027-02-03'].map((date) => schedule.buildRow({ date })),
    );

    expect(await bookSlot(user, schedule.slots[0])).toMatchObject({ status: 'booked' });
  });
});

describe('the slots that a row overlaps', () => {
  beforeEach(() => {
    row = schedule.buildRow({ startTime: '10:15', endTime: '11:00' });
  });

  test('are not offered, also after they are published again', async () => {
    await importRow();
    await schedule.publishSlots();

    expect(await schedule.listOfferedTimes()).toEqual(['11:00']);
  });

  test('are not offered when they are published later', async () => {
    await importRow({ startTime: '14:00', endTime: '15:00' });

    await expect(
      createSlot(server, user, { doctor: schedule.doctor, startsAt: buildInstant('14:30') }),
    ).rejects.toThrow('is not available');
  });

  test('cannot be booked', async () => {
    await importRow();

    await expect(bookSlot(await createLinkedUser(server), schedule.slots[0])).rejects.toMatchObject(
      { code: 'slot_unavailable' },
    );
  });

  test.each([
    [{ status: 'cancelled' }, ['10:00', '10:30', '11:00']],
    [LATER_TIME, ['10:00', '10:30']],
  ])('are offered again after the change %o', async (changes, expectedTimes) => {
    await importRow();

    await importRow(changes);

    expect(await schedule.listOfferedTimes()).toEqual(expectedTimes);
  });

  test("are offered again after the patient's cancellation", async () => {
    await cancelAppointment(user, await importUpcomingAppointment());

    expect(await schedule.listOfferedTimes()).toEqual(['10:00', '10:30', '11:00']);
  });

  test('are withdrawn by a cancellation with withdrawSlot', async () => {
    await cancelAppointmentAsBackOffice(server, await importUpcomingAppointment(), {
      withdrawSlot: true,
    });

    expect(await schedule.listOfferedTimes()).toEqual(['11:00']);
  });
});

describe('a changed row', () => {
  test.each([
    [LATER_TIME, ['The hospital changed your appointment']],
    [{ status: 'cancelled' }, ['The hospital cancelled your appointment']],
    [
      { instructions: 'Do not eat.' },
      ['New instructions for your appointment', 'The hospital booked an appointment'],
    ],
    [{}, ['The hospital booked an appointment']],
  ])('with %o leaves the inbox with %j', async (changes, expectedTitles) => {
    await importRow();

    await importRow(changes);

    expect(await listInboxTitles(user)).toEqual(expectedTitles);
  });

  test('notifies of a second cancellation, once', async () => {
    for (const status of ['booked', 'cancelled', 'booked', 'cancelled']) {
      await server.clock.advanceTime({ minutes: 1 });
      await importRow({ status });
    }

    expect(await listInboxItems(user)).toMatchObject([
      { type: 'appointment-cancelled', createdAt: '2027-01-11T09:04:00+03:00' },
    ]);
  });

  test('gets a call room when it becomes a video call', async () => {
    await importRow();

    expect(await importUpcomingAppointment({ kind: 'video' })).toMatchObject({
      callRoomId: expect.any(String),
    });
  });

  test('with a corrected patientNumber leaves nothing with the first patient', async () => {
    const otherUser = await createLinkedUser(server);
    await importRow();

    await importRow({ patientNumber: otherUser.patient.patientNumber });

    expect([await listAppointments(user), await listInboxTitles(user)]).toEqual([[], []]);
    expect(await listInboxTitles(otherUser)).toEqual(['The hospital booked an appointment']);
  });
});

describe("after the patient's cancellation", () => {
  let appointment;
  beforeEach(async () => {
    appointment = await cancelAppointment(user, await importUpcomingAppointment());
  });

  test("the feed names the hospital's code", async () => {
    expect(await listFeedEvents(server, 'appointmentId', appointment.id)).toMatchObject([
      { type: 'appointmentCancelled', data: { code: row.code, cancelledBy: 'patient' } },
    ]);
  });

  test.each([{}, { instructions: 'Do not eat.' }, { status: 'cancelled' }, { status: 'noShow' }])(
    'a row with the change %o keeps it',
    async (changes) => {
      await server.clock.setTime(buildInstant('10:05'));

      await importRow(changes);

      expect(await listAppointments(user, 'past')).toMatchObject([
        { status: 'cancelled', cancelledBy: 'patient' },
      ]);
    },
  );

  test('a row with a new time books it again', async () => {
    expect(await importUpcomingAppointment(LATER_TIME)).toMatchObject({
      id: appointment.id,
      startsAt: buildInstant('11:00'),
      cancelledBy: null,
    });
  });
});

test.each([
  ['the original time', {}],
  ['an intermediate time', { startTime: '10:30', endTime: '11:00' }],
])('a row with %s does not undo two moves by the patient', async (_name, changes) => {
  const appointment = await importUpcomingAppointment();
  await rescheduleAppointment(user, appointment, schedule.slots[1].id);
  await rescheduleAppointment(user, appointment, schedule.slots[2].id);

  expect(await importUpcomingAppointment(changes)).toMatchObject({
    startsAt: buildInstant('11:00'),
  });
  expect(await schedule.listOfferedTimes()).toEqual(['10:00', '10:30']);
});

test('a row under a merged number follows the surviving patient, and counts as unchanged', async () => {
  const duplicate = await publishPatient(server);
  row.patientNumber = duplicate.patientNumber;
  await importRow();

  await mergePatients(server, user.patient, duplicate);
  await importRow();

  expect(await listAppointments(user)).toMatchObject([{ code: row.code }]);
  expect(await listInboxTitles(user)).toEqual([]);
});

describe('retracting a patient', () => {
  function retractPatient({ patientNumber }) {
    return server.backOffice.callRoute(routes.retractPatients, {
      body: { items: [{ patientNumber }] },
    });
  }

  test("is refused while the hospital's appointment stands", async () => {
    await importRow();

    await expect(retractPatient(user.patient)).rejects.toThrow('has records in appointments');
  });

  test("keeps the app's booking and removes a cancelled row", async () => {
    const { id } = await bookSlot(user, schedule.slots[0]);
    await publishAppointment(server, user.patient, { status: 'cancelled' });

    await retractPatient(user.patient);

    expect(await listAppointments(user)).toMatchObject([{ id }]);
  });
});
