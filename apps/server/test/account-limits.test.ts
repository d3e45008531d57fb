import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointment,
  createSlots,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { uploadDocument } from '@portal/test-support/documents';
import { createChild } from '@portal/test-support/family';
import { createHomeCareRequest, payHomeCareRequest } from '@portal/test-support/home-care';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from './support/request-outcomes.ts';
import { callDocumentRoute, listStoredFiles } from './support/stored-documents.ts';
import { getTestServer } from './support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function startRequests(requestCount: number, sendRequest) {
  return Array.from({ length: requestCount }, () => sendRequest());
}

function createChildren(childCount: number) {
  return Promise.all(startRequests(childCount, () => createChild(server, user)));
}

function removeRelative({ api, profileId }) {
  return api.callRoute(routes.removeRelative, { params: { profileId } });
}

describe('upcoming appointments', () => {
  async function createDoctorSlots(slotCount: number) {
    return createSlots(server, user, { slotCount, doctor: await createDoctor(server) });
  }

  function startBookings(profiles, slots) {
    return slots.map((slot, index) => bookSlot(profiles[index % profiles.length], slot));
  }

  test('a profile gets 3 of 5 concurrent bookings with one doctor', async () => {
    const outcomes = await countOutcomes(startBookings([user], await createDoctorSlots(5)));

    expect(outcomes).toEqual({ success: 3, doctor_appointment_limit: 2 });
  });

  test('an account gets 6 of 9 concurrent bookings with one doctor', async () => {
    const bookings = startBookings(await createChildren(9), await createDoctorSlots(9));

    expect(await countOutcomes(bookings)).toEqual({ success: 6, doctor_appointment_limit: 3 });
  });

  test('an account gets 30 of 32 concurrent bookings with different doctors', async () => {
    const slots = await createSlots(server, user, { slotCount: 32 });

    const outcomes = await countOutcomes(startBookings(await createChildren(8), slots));

    expect(outcomes).toEqual({ success: 30, appointment_limit: 2 });
  });

  test('those of removed relatives count', async () => {
    const [extraSlot, ...slots] = await createDoctorSlots(7);
    const children = await createChildren(2);
    await Promise.all(startBookings(children, slots));

    await Promise.all(children.map(removeRelative));

    await expect(bookSlot(user, extraSlot)).rejects.toMatchObject({
      code: 'doctor_appointment_limit',
    });
  });

  describe('at the limit', () => {
    let appointment, extraSlot;
    beforeEach(async () => {
      const slots = await createDoctorSlots(4);
      extraSlot = slots.pop();
      [appointment] = await Promise.all(startBookings([user], slots));
    });

    test('a cancellation allows another booking', async () => {
      await cancelAppointment(user, appointment);

      expect(await bookSlot(user, extraSlot)).toMatchObject({ status: 'booked' });
    });

    test('an ended appointment allows another booking', async () => {
      await server.clock.setTime(appointment.endsAt);

      expect(await bookSlot(user, extraSlot)).toMatchObject({ status: 'booked' });
    });

    test('a repeated request returns its appointment', async () => {
      expect(await bookSlot(user, { id: appointment.slotId }, appointment.id)).toEqual(appointment);
    });

    test('rescheduling succeeds', async () => {
      expect(await rescheduleAppointment(user, appointment, extraSlot.id)).toMatchObject({
        slotId: extraSlot.id,
      });
    });
  });
});

describe('unpaid home care requests', () => {
  test('an account gets 10 of 12 concurrent requests', async () => {
    const children = await createChildren(12);

    const outcomes = await countOutcomes(
      children.map((child) => createHomeCareRequest(server, child)),
    );

    expect(outcomes).toEqual({ success: 10, unpaid_request_limit: 2 });
  });

  test('a payment allows another request', async () => {
    const [request] = await Promise.all(
      startRequests(10, () => createHomeCareRequest(server, user)),
    );

    await payHomeCareRequest(user, request);

    expect(await createHomeCareRequest(server, user)).toMatchObject({ status: 'awaitingPayment' });
  });
});

describe('relatives', () => {
  async function addAndRemoveChildren(childCount: number) {
    for (let index = 0; index < childCount; index++)
      await removeRelative(await createChild(server, user));
  }

  test('after 29 removed ones, one of 3 concurrent additions succeeds', async () => {
    await addAndRemoveChildren(29);

    const outcomes = await countOutcomes(startRequests(3, () => createChild(server, user)));

    expect(outcomes).toEqual({ success: 1, added_relative_limit: 2 });
  });

  test('an addition stops counting after 30 days', async () => {
    await addAndRemoveChildren(1);
    await server.clock.advanceTime({ days: 15 });
    await addAndRemoveChildren(29);

    await server.clock.advanceTime({ days: 15 });

    await expect(createChild(server, user)).resolves.toHaveProperty('profileId');
  });

  test('an account lists 20', async () => {
    const outcomes = await countOutcomes(startRequests(21, () => createChild(server, user)));

    expect(outcomes).toEqual({ success: 20, listed_relative_limit: 1 });
  });
});

describe('uploads, when a removed relative has 5 GB less the size of one file', () => {
  const GIGABYTE = 1024 ** 3;

  beforeEach(async () => {
    const child = await createChild(server, user);
    for (const sizeBytes of [...Array(4).fill(GIGABYTE), GIGABYTE - createPdf().length]) {
      const { id } = await uploadDocument(server, child);
      await server.database
        .updateTable('documents')
        .set({ sizeBytes })
        .where('id', '=', id)
        .execute();
    }
    await removeRelative(child);
  });

  test('one of 4 concurrent uploads succeeds', async () => {
    const outcomes = await countOutcomes(startRequests(4, () => uploadDocument(server, user)));

    expect(outcomes).toEqual({ success: 1, storage_limit: 3 });
  });

  test('a refused upload leaves no file', async () => {
    await uploadDocument(server, user);
    const expectedFiles = await listStoredFiles(server);

    await countOutcomes([uploadDocument(server, user)]);

    expect(await listStoredFiles(server)).toEqual(expectedFiles);
  });

  test('a deletion allows another upload', async () => {
    await callDocumentRoute(routes.deleteDocument, user, await uploadDocument(server, user));

    expect(await uploadDocument(server, user)).toMatchObject({ source: 'user' });
  });
});
