import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointment,
  createAppointment,
  createSlot,
  createSlots,
  reportAttendance,
} from '@portal/test-support/appointments';
import { createDoctor, getDirectoryEntry } from '@portal/test-support/directory';
import { createChild } from '@portal/test-support/family';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, doctor, doctorEntry;
beforeEach(async () => {
  user = await createSignedInUser(server);
  doctor = await createDoctor(server);
  doctorEntry = await getDirectoryEntry(user, doctor);
});

async function listUnitAvailability({ api, profileId }) {
  const { items } = await api.callRoute(routes.listDoctorAvailability, {
    params: { profileId },
    query: { unitId: doctorEntry.unit.id, kind: 'inPerson' },
  });
  return items;
}

async function findLastVisit({ api, profileId }) {
  return (await api.callRoute(routes.findLastVisit, { params: { profileId } })).lastVisit;
}

test("lists a doctor's first two free slots", async () => {
  const [bookedSlot, ...freeSlots] = await createSlots(server, user, { doctor, slotCount: 4 });
  await bookSlot(user, bookedSlot);

  expect(await listUnitAvailability(user)).toEqual([
    { doctorId: doctorEntry.id, nextSlots: freeSlots.slice(0, 2), lastVisitAt: null },
  ]);
});

test('lists no slot of another kind', async () => {
  await createSlot(server, user, { doctor, kind: 'video' });

  expect(await listUnitAvailability(user)).toMatchObject([{ nextSlots: [] }]);
});

test('a cancelled appointment is no visit', async () => {
  await cancelAppointment(user, await createAppointment(server, user, { doctor }));

  expect(await findLastVisit(user)).toBeNull();
});

describe('after two published visits to a doctor', () => {
  beforeEach(async () => {
    const patient = await createLinkedPatient(server, user);
    for (const date of ['2026-12-17', '2026-06-01'])
      await publishVisit(server, patient, { doctorCode: doctor.code, date });
  });

  test('lastVisitAt is the later one', async () => {
    expect(await listUnitAvailability(user)).toMatchObject([
      { lastVisitAt: '2026-12-17T10:00:00+03:00' },
    ]);
  });

  test('a relative has no lastVisitAt', async () => {
    expect(await listUnitAvailability(await createChild(server, user))).toMatchObject([
      { lastVisitAt: null },
    ]);
  });

  test('a later completed video call is the last visit', async () => {
    const appointment = await createAppointment(server, user, { kind: 'video' });
    await server.clock.advanceTime({ days: 4 });
    await reportAttendance(server, appointment);

    expect(await findLastVisit(user)).toMatchObject({
      doctor: { id: appointment.doctor.id },
      kind: 'video',
    });
  });
});
