import { randomUUID } from 'node:crypto';
import {
  bookSlot,
  cancelAppointment,
  getAppointment,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { importAppointments, listAppointments } from '@portal/test-support/hospital-appointments';
import { publishPatient, unlinkPatient } from '@portal/test-support/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import { listFeedEvents } from '../../../support/feed-events.ts';
import { getTestServer } from '../../../support/test-server.ts';
import {
  buildInstant,
  createLinkedUser,
  createSchedule,
  listInboxTitles,
} from './schedule-fixtures.ts';

const SECOND_SLOT_TIME = { startTime: '10:30', endTime: '11:00' };

const server = await getTestServer();

let user, schedule;
beforeEach(async () => {
  user = await createLinkedUser(server);
  schedule = await createSchedule(server, user);
});

function importRow(overrides = {}) {
  return importAppointments(server, [schedule.buildRow(overrides)]);
}

describe('an app booking', () => {
  let booking;
  beforeEach(async () => {
    booking = await bookSlot(user, schedule.slots[0]);
  });

  describe.each([
    ['its appointmentId', () => ({ appointmentId: booking.id })],
    ['the same patient, doctor and start', () => ({})],
  ])('that comes back with %s', (_name, buildFields) => {
    test('is one appointment, without a clash or a notification', async () => {
      const result = await importRow(buildFields());

      expect(result.clashes).toBeUndefined();
      expect(await listAppointments(user)).toEqual([{ ...booking, code: expect.any(String) }]);
      expect(await listInboxTitles(user)).toEqual([]);
    });

    test('stays cancelled, which the response reports', async () => {
      await cancelAppointment(user, booking);

      const { clashes } = await importRow(buildFields());

      expect(await listAppointments(user)).toEqual([]);
      expect(clashes).toMatchObject([{ appointmentId: booking.id, cause: 'alreadyCancelled' }]);
    });
  });

  test('that comes back with a time that the patient has left keeps its new time', async () => {
    await rescheduleAppointment(user, booking, schedule.slots[2].id);

    await importRow({ appointmentId: booking.id });

    expect(await listAppointments(user)).toMatchObject([{ startsAt: buildInstant('11:00') }]);
  });

  test('that was cancelled and booked again is matched to the row with its status', async () => {
    await cancelAppointment(user, booking);
    const { id } = await bookSlot(user, schedule.slots[0]);
    const rows = [schedule.buildRow({ status: 'cancelled' }), schedule.buildRow()];

    await importAppointments(server, rows);

    expect(await listAppointments(user)).toMatchObject([{ id, code: rows[1].code }]);
  });

  test('that the hospital moves releases its slot', async () => {
    await importRow({ appointmentId: booking.id, ...SECOND_SLOT_TIME });

    expect(await schedule.listOfferedTimes()).toEqual(['10:00', '11:00']);
  });

  test("can be moved by the hospital onto the patient's other booking", async () => {
    await bookSlot(user, schedule.slots[1]);

    await importRow({ appointmentId: booking.id, ...SECOND_SLOT_TIME });

    const startsAt = buildInstant('10:30');
    expect(await listAppointments(user)).toMatchObject([{ startsAt }, { startsAt }]);
  });

  test('that is reinstated and cancelled again does not release the slot of another patient', async () => {
    const row = schedule.buildRow({ status: 'cancelled' });
    await importRow(row);
    await bookSlot(await createLinkedUser(server), schedule.slots[0]);

    await importRow({ ...row, status: 'booked' });
    await cancelAppointment(user, booking);

    expect(await schedule.listOfferedTimes()).toEqual(['10:30', '11:00']);
  });

  test('stands when the hospital overbooks it, and the response and the feed report the clash', async () => {
    const otherUser = await createLinkedUser(server);
    const row = schedule.buildRow({ patientNumber: otherUser.patient.patientNumber });

    const { clashes } = await importRow(row);

    const [{ id }] = await listAppointments(otherUser);
    const clash = {
      code: row.code,
      appointmentId: id,
      cause: 'doctorOverlap',
      otherAppointmentId: booking.id,
    };
    expect(await getAppointment(user, booking)).toEqual(booking);
    expect(clashes).toEqual([{ row: 1, ...clash }]);
    expect(await listFeedEvents(server, 'code', row.code)).toMatchObject([
      { type: 'appointmentClash', data: clash },
    ]);
  });

  test("clashes with the patient's row for another doctor", async () => {
    const { clashes } = await importRow({ doctorCode: (await createDoctor(server)).code });

    expect(clashes).toMatchObject([{ cause: 'patientOverlap', otherAppointmentId: booking.id }]);
  });

  test('cannot be given to another patient', async () => {
    const { patientNumber } = await publishPatient(server);

    await expect(importRow({ appointmentId: booking.id, patientNumber })).rejects.toThrow(
      'booked in the app for another patient',
    );
  });

  test('cannot have two codes', async () => {
    await importRow({ appointmentId: booking.id });

    await expect(importRow({ appointmentId: booking.id })).rejects.toThrow(
      'belongs to another code',
    );
  });
});

test("the booking of an unlinked profile is matched by the patient's identity", async () => {
  await unlinkPatient(server, user);
  const { id } = await bookSlot(user, schedule.slots[0]);

  await importRow({ code: id });

  expect(await listAppointments(user)).toMatchObject([{ id, code: id }]);
});

test("a cancelled booking under a typed identity does not capture that patient's row", async () => {
  await unlinkPatient(server, user);
  const booking = await cancelAppointment(user, await bookSlot(user, schedule.slots[0]));

  await importRow({ instructions: 'Bring your biopsy result.' });

  expect(await getAppointment(user, booking)).toEqual(booking);
});

test('a row with an unknown appointmentId is a new appointment', async () => {
  await importRow({ appointmentId: randomUUID() });

  expect(await listAppointments(user)).toMatchObject([{ bookedBy: { kind: 'hospital' } }]);
});
