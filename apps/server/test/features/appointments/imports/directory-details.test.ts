import { routes } from '@portal/contract/route-table';
import { bookSlot, getAppointment } from '@portal/test-support/appointments';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeAll, describe, expect, test } from 'vitest';
import { importJson } from '../../../support/import-requests.ts';
import { getTestServer } from '../../../support/test-server.ts';
import { createSchedule } from './schedule-fixtures.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

describe.each([
  ['doctors', { doctors: 0, units: 1, hospitals: 1 }],
  ['units', { doctors: 0, units: 0, hospitals: 1 }],
  ['hospitals', { doctors: 0, units: 0, hospitals: 0 }],
])('active: false in %s', (collection, expectedCounts) => {
  let unit, schedule, booking, codes;

  beforeAll(async () => {
    unit = await createUnit(server);
    schedule = await createSchedule(server, user, { unitCode: unit.code });
    codes = { doctors: schedule.doctor.code, units: unit.code, hospitals: unit.hospitalCode };

    const patient = await createSignedInUser(server);
    booking = { patient, ...(await bookSlot(patient, schedule.slots[0])) };
    await importJson(server, collection, [{ code: codes[collection], active: false }]);
  });

  async function countMatches(route, search: string) {
    return (await user.api.callRoute(route, { query: { search } })).items.length;
  }

  test('hides the record and those below it', async () => {
    expect({
      doctors: await countMatches(routes.listDoctors, codes.doctors),
      units: await countMatches(routes.listUnits, codes.units),
      hospitals: await countMatches(routes.listHospitals, codes.hospitals),
    }).toEqual(expectedCounts);
  });

  test('removes the choice for video', async () => {
    const { items } = await user.api.callRoute(routes.listVideoUnits, {});

    expect(items).not.toContainEqual({ name: unit.name });
  });

  test('ends booking', async () => {
    expect(await schedule.listOfferedTimes()).toEqual([]);
    await expect(bookSlot(user, schedule.slots[1])).rejects.toMatchObject({
      code: 'slot_unavailable',
    });
  });

  test('keeps a booked appointment', async () => {
    expect(await getAppointment(booking.patient, booking)).toMatchObject({
      status: 'booked',
      doctor: { isActive: false },
    });
  });
});

test.each([
  ['en', { preparation: 'Do not eat.', location: 'Floor 2' }],
  ['tr', { preparation: 'Aç gelin.', location: 'Floor 2' }],
])(
  'the slot and the appointment have the fee, preparation and location in %s',
  async (language, expectedUnit) => {
    const reader = await createSignedInUser(server, { language });
    const unit = await createUnit(server, {
      preparation: 'Do not eat.',
      turkishPreparation: 'Aç gelin.',
      location: 'Floor 2',
    });
    const { slots } = await createSchedule(server, reader, {
      unitCode: unit.code,
      fee: '1250.50',
      currency: 'TRY',
    });

    const expected = { doctor: { fee: 125_050, currency: 'TRY' }, unit: expectedUnit };
    expect(
      await reader.api.callRoute(routes.getSlot, { params: { slotId: slots[0].id } }),
    ).toMatchObject(expected);
    expect(await bookSlot(reader, slots[0])).toMatchObject(expected);
  },
);

test('refuses a fee without a currency', async () => {
  await expect(createDoctor(server, { fee: '900' })).rejects.toMatchObject({
    errors: [{ field: 'currency' }],
  });
});
