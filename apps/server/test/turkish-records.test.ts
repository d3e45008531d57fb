import { routes } from '@portal/contract/route-table';
import {
  cancelAppointmentAsBackOffice,
  createAppointment,
} from '@portal/test-support/appointments';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  createLabPackage,
  createLabTest,
  getHomeCareRequest,
} from '@portal/test-support/home-care';
import { listInboxItems } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from './support/test-server.ts';

const server = await getTestServer();
const unit = await createUnit(server, { name: 'Dermatology', turkishName: 'Cildiye' });

let user;
beforeEach(async () => {
  user = await createSignedInUser(server, { language: 'tr' });
});

async function searchTimeline(search) {
  const input = { params: { profileId: user.profileId }, query: { search } };
  return (await user.api.callRoute(routes.listTimeline, input)).items;
}

describe("a unit's Turkish name", () => {
  let doctor, appointment;
  beforeEach(async () => {
    doctor = await createDoctor(server, { unitCode: unit.code });
    appointment = await createAppointment(server, user, { doctor });
  });

  test('is in an appointment', () => {
    expect(appointment.unit.name).toBe('Cildiye');
  });

  test('is in a visit', async () => {
    await publishVisit(server, await createLinkedPatient(server, user), {
      doctorCode: doctor.code,
    });

    expect(await listVisits(user)).toMatchObject([{ unit: { name: 'Cildiye' } }]);
  });

  test('is in the agenda', async () => {
    const { items } = await user.api.callRoute(routes.listAgenda, {});

    expect(items).toMatchObject([{ unitName: 'Cildiye' }]);
  });

  test('is in a notification', async () => {
    await cancelAppointmentAsBackOffice(server, appointment, { reason: 'İzin' });

    expect(await listInboxItems(user)).toMatchObject([
      { body: expect.stringContaining('Cildiye') },
    ]);
  });

  test.each(['cildiye', 'dermatology'])('is in the timeline for the search %s', async (search) => {
    expect(await searchTimeline(search)).toMatchObject([{ title: 'Cildiye' }]);
  });
});

describe('a home care request', () => {
  const expectedItems = [
    { name: 'Kansızlık', description: 'Aç karnına.', tests: [{ name: 'Demir' }] },
  ];

  let labPackage, request;
  beforeEach(async () => {
    const labTest = await createLabTest(server, { name: 'Iron', turkishName: 'Demir' });
    labPackage = await createLabPackage(server, {
      name: 'Anaemia',
      turkishName: 'Kansızlık',
      turkishDescription: 'Aç karnına.',
      testCodes: [labTest.code],
    });
    request = await createHomeCareRequest(server, user, {
      type: 'labPackage',
      packageCode: labPackage.code,
    });
  });

  test('has Turkish items', () => {
    expect(request.items).toMatchObject(expectedItems);
  });

  test('has Turkish items in the response to its cancellation', async () => {
    expect((await cancelHomeCareRequest(user, request)).items).toMatchObject(expectedItems);
  });

  test('keeps the ordered name when its code is given to another package', async () => {
    await createLabPackage(server, { ...labPackage, name: 'Thyroid', turkishName: 'Tiroit' });

    expect((await getHomeCareRequest(user, request)).items).toMatchObject([{ name: 'Anaemia' }]);
  });

  test.each(['kansizlik', 'anaemia'])('is in the timeline for the search %s', async (search) => {
    expect(await searchTimeline(search)).toMatchObject([{ details: ['Kansızlık'] }]);
  });
});
