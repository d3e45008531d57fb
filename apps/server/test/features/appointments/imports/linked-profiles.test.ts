import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointment,
  cancelAppointmentAsBackOffice,
  getAppointment,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createUnit } from '@portal/test-support/directory';
import { revokeRelative } from '@portal/test-support/family';
import { importAppointments, listAppointments } from '@portal/test-support/hospital-appointments';
import { linkPatient, publishPatient, unlinkPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { reminderJob } from '../../../../src/features/appointments/reminders/reminder-jobs.ts';
import { openLiveEventSocket } from '../../../support/live-event-socket.ts';
import { exportRecordArchive } from '../../../support/record-export.ts';
import { countOutcomes } from '../../../support/request-outcomes.ts';
import { listTablesContaining } from '../../../support/table-inspection.ts';
import { getTestServer } from '../../../support/test-server.ts';
import {
  buildInstant,
  createCaregiver,
  createLinkedUser,
  createSchedule,
  listInboxTitles,
} from './schedule-fixtures.ts';

const server = await getTestServer();

let user, caregiver, schedule;
beforeEach(async () => {
  user = await createLinkedUser(server);
  caregiver = await createCaregiver(server, user.patient, 'Deniz Kaya');
  schedule = await createSchedule(server, user);
});

function bookWithReason({ api, profileId }, reason: string) {
  return api.callRoute(routes.bookSlot, {
    params: { profileId },
    body: { id: randomUUID(), slotId: schedule.slots[0].id, reason },
  });
}

async function sendReminders() {
  await server.clock.setTime(buildInstant('09:00'));
  await server.runJob(reminderJob);
}

describe("a caregiver's booking", () => {
  test('is listed for the patient and both caregivers, with who booked', async () => {
    const otherCaregiver = await createCaregiver(server, user.patient);
    const { id } = await bookSlot(caregiver, schedule.slots[0]);

    for (const profile of [user, caregiver, otherCaregiver]) {
      expect(await listAppointments(profile)).toMatchObject([
        {
          id,
          profileId: profile.profileId,
          bookedBy: { kind: 'account', name: 'Deniz Kaya', isOwnAccount: profile === caregiver },
        },
      ]);
    }
  });

  test('shows its reason only to the caregiver', async () => {
    const booking = await bookWithReason(caregiver, 'Forgets names');

    expect(booking.reason).toBe('Forgets names');
    expect(await getAppointment(user, booking)).toMatchObject({ reason: '' });
    expect(String((await exportRecordArchive(server, user))['appointments.json'])).not.toContain(
      'Forgets',
    );
  });

  test("reaches the patient's open app", async () => {
    const { messages } = await openLiveEventSocket(server, user.token);

    const { id } = await bookSlot(caregiver, schedule.slots[0]);

    await expect
      .poll(() => messages.at(-1))
      .toMatchObject({ profileId: user.profileId, recordId: id });
  });

  test.each([
    ['Your appointment starts soon', sendReminders],
    [
      'The hospital cancelled your appointment',
      (booking) => cancelAppointmentAsBackOffice(server, booking),
    ],
  ])('sends "%s" to both accounts', async (title, causeNotification) => {
    await causeNotification(await bookSlot(caregiver, schedule.slots[0]));

    expect([await listInboxTitles(user), await listInboxTitles(caregiver)]).toEqual([
      [title],
      [title],
    ]);
  });

  test.each([
    ['A family member cancelled the appointment', (booking) => cancelAppointment(user, booking)],
    [
      'A family member moved the appointment',
      (booking) => rescheduleAppointment(user, booking, schedule.slots[1].id),
    ],
  ])('sends "%s" once, and only to the other account', async (title, changeAsPatient) => {
    const booking = await bookSlot(caregiver, schedule.slots[0]);

    await changeAsPatient(booking);
    await changeAsPatient(booking);

    expect([await listInboxTitles(user), await listInboxTitles(caregiver)]).toEqual([[], [title]]);
  });

  test('can be cancelled by the patient', async () => {
    await cancelAppointment(user, await bookSlot(caregiver, schedule.slots[0]));

    expect(await listAppointments(caregiver)).toEqual([]);
  });

  test('stays with the patient after a revocation', async () => {
    const { id } = await bookSlot(caregiver, schedule.slots[0]);

    await revokeRelative(caregiver);

    expect(await listAppointments(user)).toMatchObject([{ id }]);
  });

  test('reaches the patient only once the profile is linked', async () => {
    await unlinkPatient(server, caregiver);
    const { id } = await bookSlot(caregiver, schedule.slots[0]);
    expect(await listAppointments(user)).toEqual([]);

    await linkPatient(server, caregiver, user.patient);

    expect(await listAppointments(user)).toMatchObject([{ id }]);
  });
});

test('an unlinked profile keeps only its own bookings', async () => {
  const { id } = await bookSlot(caregiver, schedule.slots[1]);
  await bookSlot(user, schedule.slots[2]);
  await importAppointments(server, [schedule.buildRow()]);

  await unlinkPatient(server, caregiver);

  expect(await listAppointments(caregiver)).toMatchObject([{ id }]);
});

test("a patient record that is corrected to another person does not take the app's bookings along", async () => {
  await bookSlot(user, schedule.slots[0]);
  const otherUser = await createSignedInUser(server);

  await linkPatient(
    server,
    otherUser,
    await publishPatient(server, { ...otherUser, patientNumber: user.patient.patientNumber }),
  );

  expect(await listAppointments(otherUser)).toEqual([]);
});

describe('overlapping times of one patient', () => {
  let otherSchedule;
  beforeEach(async () => {
    otherSchedule = await createSchedule(server, user);
  });

  test('are booked once when two accounts try concurrently', async () => {
    const bookings = schedule.slots.flatMap((slot, index) => [
      bookSlot(user, slot),
      bookSlot(caregiver, otherSchedule.slots[index]),
    ]);

    expect(await countOutcomes(bookings)).toEqual({ success: 3, appointment_overlap: 3 });
  });

  test("are refused next to the hospital's booking", async () => {
    await importAppointments(server, [schedule.buildRow()]);

    await expect(bookSlot(caregiver, otherSchedule.slots[0])).rejects.toMatchObject({
      code: 'appointment_overlap',
    });
  });

  test('are refused when rescheduling', async () => {
    await bookSlot(user, schedule.slots[0]);
    const booking = await bookSlot(caregiver, otherSchedule.slots[1]);

    await expect(
      rescheduleAppointment(caregiver, booking, otherSchedule.slots[0].id),
    ).rejects.toMatchObject({ code: 'appointment_overlap' });
  });
});

describe('an appointment of a confidential unit', () => {
  let confidentialSchedule;
  beforeEach(async () => {
    const unit = await createUnit(server, { confidential: true });
    confidentialSchedule = await createSchedule(server, user, { unitCode: unit.code });
  });

  test('reaches the patient and the account that booked it, but no other caregiver', async () => {
    const otherCaregiver = await createCaregiver(server, user.patient);
    await bookSlot(caregiver, confidentialSchedule.slots[0]);

    const lists = await Promise.all(
      [user, caregiver, otherCaregiver].map((profile) => listAppointments(profile)),
    );

    expect(lists.map((list) => list.length)).toEqual([1, 1, 0]);
  });

  test('notifies and reminds only the patient', async () => {
    await importAppointments(server, [confidentialSchedule.buildRow()]);
    await sendReminders();

    expect(await listInboxTitles(user)).toHaveLength(2);
    expect(await listInboxTitles(caregiver)).toEqual([]);
  });

  test("is not revealed by the patient's cancellation", async () => {
    await cancelAppointment(user, await bookSlot(user, confidentialSchedule.slots[0]));

    expect(await listInboxTitles(caregiver)).toEqual([]);
  });

  test('is not revealed by an overlap error', async () => {
    await bookSlot(user, confidentialSchedule.slots[0]);

    expect(await bookSlot(caregiver, schedule.slots[0])).toMatchObject({ status: 'booked' });
  });
});

test.each([
  ['selfOnly', [1, 0]],
  ['withheld', [0, 0]],
])(
  'a row that gains %s leaves the patient and the caregiver with %j appointments',
  async (field, expectedCounts) => {
    const row = schedule.buildRow();
    await importAppointments(server, [row]);

    await importAppointments(server, [{ code: row.code, [field]: true }]);

    const lists = [await listAppointments(user), await listAppointments(caregiver)];
    expect(lists.map((list) => list.length)).toEqual(expectedCounts);
  },
);

describe('account deletion', () => {
  async function eraseAccount({ api }) {
    await api.callRoute(routes.deleteAccount, {});
    await server.runDueJobs();
  }

  test('cancels only what that account booked', async () => {
    await importAppointments(server, [schedule.buildRow()]);
    await bookSlot(user, schedule.slots[1]);
    const { id } = await bookSlot(caregiver, schedule.slots[2]);

    await eraseAccount(caregiver);

    expect(await listAppointments(user)).toHaveLength(2);
    expect(await listAppointments(user, 'past')).toMatchObject([
      { id, status: 'cancelled', bookedBy: { kind: 'account', name: null } },
    ]);
  });

  test.each([
    ['caregiver', () => [caregiver, user]],
    ['patient', () => [user, caregiver]],
  ])('of the %s tells the other account of the cancellation', async (_label, getProfiles) => {
    const [deletedProfile, otherProfile] = getProfiles();
    await bookSlot(deletedProfile, schedule.slots[0]);

    await eraseAccount(deletedProfile);

    expect(await listInboxTitles(otherProfile)).toEqual([
      'A family member cancelled the appointment',
    ]);
  });

  test('erases the reason of an appointment that stays with the patient', async () => {
    await bookWithReason(caregiver, 'Wanders at night');

    await eraseAccount(caregiver);

    expect(await listTablesContaining(server, ['Wanders at night'])).toEqual([]);
  });

  test('is not undone by an unchanged row', async () => {
    const row = schedule.buildRow();
    await bookSlot(user, schedule.slots[0]);
    await importAppointments(server, [row]);

    await eraseAccount(user);
    await importAppointments(server, [row]);

    expect(await listAppointments(caregiver)).toEqual([]);
  });
});
