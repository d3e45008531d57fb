import { routes } from '@portal/contract/route-table';
import { createPharmacy } from '@portal/test-support/pharmacies';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { dutyCleanupJob } from '../../../src/features/pharmacies/pharmacy-jobs.ts';
import { importCsv, importExampleCsv } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';

const DEFAULT_HOURS = { startTime: undefined, endTime: undefined };

const server = await getTestServer();
const user = await createSignedInUser(server);

beforeEach(async () => {
  await server.database.deleteFrom('pharmacyDuties').execute();
});

async function searchPharmacies(body = { latitude: 40, longitude: 30 }) {
  return (await user.api.callRoute(routes.searchPharmacies, { body })).items;
}

test('lists the nearest pharmacy first, with great-circle distances', async () => {
  await createPharmacy(server, { name: 'North', latitude: 40.01, longitude: 30 });
  await createPharmacy(server, { name: 'East', latitude: 40, longitude: 30.012 });

  expect(await searchPharmacies({ latitude: 40, longitude: 30 })).toMatchObject([
    { name: 'East', distanceMeters: 1022 },
    { name: 'North', distanceMeters: 1112 },
  ]);
});

test.each([
  { latitude: 0, longitude: 180, expectedMeters: 20_015_087 },
  { latitude: 90, longitude: 0, expectedMeters: 10_007_543 },
  { latitude: 1e-300, longitude: 5e-324, expectedMeters: 0 },
])('computes the distance from $latitude, $longitude', async ({ expectedMeters, ...position }) => {
  await createPharmacy(server, { latitude: 0, longitude: 0 });

  expect(await searchPharmacies(position)).toMatchObject([{ distanceMeters: expectedMeters }]);
});

test.each([
  ['02:00', 'Monday'],
  ['07:59', 'Monday'],
  ['08:00', 'Tuesday'],
  ['23:59', 'Tuesday'],
])('at %s on Tuesday lists the duty that began on %s morning', async (time, expectedName) => {
  await createPharmacy(server, { ...DEFAULT_HOURS, name: 'Monday', dutyDate: '2027-01-11' });
  await createPharmacy(server, { ...DEFAULT_HOURS, name: 'Tuesday', dutyDate: '2027-01-12' });
  await createPharmacy(server, { ...DEFAULT_HOURS, name: 'Wednesday', dutyDate: '2027-01-13' });

  await server.clock.setTime(`2027-01-12T${time}:00+03:00`);

  expect(await searchPharmacies()).toMatchObject([{ name: expectedName }]);
});

test.each([{ latitude: 40, longitude: 30 }, { city: 'Ankara' }])(
  'the search %j lists an open pharmacy before a nearer one that opens later',
  async (search) => {
    await createPharmacy(server, {
      name: 'Later',
      latitude: 40,
      longitude: 30,
      startTime: '19:00',
    });
    await createPharmacy(server, { name: 'Open', latitude: 40.05, longitude: 30 });

    expect(await searchPharmacies(search)).toMatchObject([{ name: 'Open' }, { name: 'Later' }]);
  },
);

test('lists an open pharmacy in a distant city after a near one that opens later', async () => {
  await createPharmacy(server, { name: 'Later', latitude: 40, longitude: 30, startTime: '19:00' });
  await createPharmacy(server, { name: 'Distant', latitude: 42, longitude: 30 });

  expect(await searchPharmacies()).toMatchObject([{ name: 'Later' }, { name: 'Distant' }]);
});

test.each([
  ['03120000010', '+90 312 000 00 10'],
  ['000 10', '000 10'],
])('the number %s is shown as %s', async (phone, formattedPhone) => {
  await createPharmacy(server, { phone });

  expect(await searchPharmacies()).toMatchObject([{ formattedPhone }]);
});

test("lists tonight's duty before it starts", async () => {
  await createPharmacy(server, { dutyDate: '2027-01-11', startTime: '19:00', endTime: '09:00' });

  expect(await searchPharmacies()).toMatchObject([
    { startsAt: '2027-01-11T19:00:00+03:00', endsAt: '2027-01-12T09:00:00+03:00' },
  ]);
});

test('omits a duty that ended earlier on the same day', async () => {
  await createPharmacy(server, { dutyDate: '2027-01-11', startTime: '08:00', endTime: '09:00' });

  expect(await searchPharmacies()).toEqual([]);
});

test('finds a district without Turkish letters or letter case', async () => {
  await createPharmacy(server, { city: 'İstanbul', district: 'Kadıköy' });
  await createPharmacy(server, { city: 'İstanbul', district: 'Şişli' });

  expect(await searchPharmacies({ city: 'ISTANBUL', district: 'kadikoy' })).toMatchObject([
    { district: 'Kadıköy', distanceMeters: null },
  ]);
});

test('omits a district of the same name in another city', async () => {
  await createPharmacy(server, { city: 'Bolu', district: 'Merkez' });

  expect(await searchPharmacies({ city: 'Sivas', district: 'Merkez' })).toEqual([]);
});

test('lists each city and district that has a current duty once', async () => {
  await createPharmacy(server, { city: 'Ankara', district: 'Mamak' });
  await createPharmacy(server, { city: 'Ankara', district: 'Çankaya' });
  await createPharmacy(server, { city: 'Ankara', district: 'Çankaya' });
  await createPharmacy(server, { city: 'Bursa', dutyDate: '2027-02-01' });

  const { items } = await user.api.callRoute(routes.listPharmacyCities, {});

  expect(items).toEqual([{ city: 'Ankara', districts: ['Çankaya', 'Mamak'] }]);
});

test.each([{}, { latitude: 40 }, { latitude: 91, longitude: 30 }, { district: 'Konak' }])(
  'refuses the search %j',
  async (body) => {
    await expect(searchPharmacies(body)).rejects.toMatchObject({ code: 'invalid_request' });
  },
);

test("does not log the user's position", async () => {
  await searchPharmacies({ latitude: 40.123456, longitude: 30.654321 });

  await expect.poll(() => server.logLines.join('')).toContain(routes.searchPharmacies.path);
  expect(server.logLines.join('')).not.toMatch(/40\.123456|30\.654321/);
});

test('an import replaces the duty with the same code and dutyDate', async () => {
  const pharmacy = await createPharmacy(server, { note: 'Until midnight' });

  await createPharmacy(server, { ...pharmacy, name: 'Renamed', note: null });

  expect(await searchPharmacies()).toMatchObject([{ name: 'Renamed', note: null }]);
});

test("publishing another date keeps the same pharmacy's current duty", async () => {
  const pharmacy = await createPharmacy(server);

  await createPharmacy(server, { ...pharmacy, dutyDate: '2027-01-20' });

  expect(await searchPharmacies()).toMatchObject([{ name: pharmacy.name }]);
});

test('omits a withdrawn duty', async () => {
  const pharmacy = await createPharmacy(server);

  await createPharmacy(server, { ...pharmacy, withdrawn: true });

  expect(await searchPharmacies()).toEqual([]);
});

test('the cleanup job deletes only the duties that have ended', async () => {
  await createPharmacy(server, { name: 'Ended', dutyDate: '2027-01-09' });
  await createPharmacy(server, { name: 'Current' });

  await server.runJob(dutyCleanupJob);

  const duties = await server.database.selectFrom('pharmacyDuties').select('name').execute();
  expect(duties).toEqual([{ name: 'Current' }]);
});

test('imports the example CSV file', async () => {
  await importExampleCsv(server, 'pharmacies');
  await server.clock.setTime('2027-03-01T20:00:00+03:00');
  const { api } = await createSignedInUser(server);

  const { items } = await api.callRoute(routes.searchPharmacies, { body: { city: 'İstanbul' } });

  expect(items).toMatchObject([
    { name: 'Fener Sample Pharmacy', endsAt: '2027-03-02T00:00:00+03:00' },
    { name: 'Moda Sample Pharmacy', endsAt: '2027-03-02T08:00:00+03:00' },
  ]);
});

test('imports a CSV file with Turkish dates, times and decimal commas', async () => {
  const csv = [
    'Code;Duty date;Name;City;District;Address;Phone;Latitude;Longitude;Start time;End time',
    'A;11.01.2027;Örnek;Bolu;Merkez;Sokak 1;0374 000 00 00;40,73;31,6;8.30;9:30',
  ].join('\r\n');

  await importCsv(server, 'pharmacies', csv);

  expect(await searchPharmacies()).toMatchObject([
    { latitude: 40.73, startsAt: '2027-01-11T08:30:00+03:00', endsAt: '2027-01-11T09:30:00+03:00' },
  ]);
});
