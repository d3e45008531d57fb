import { expect, test } from 'vitest';
import { importJson } from '../support/import-requests.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

const FACILITY = {
  code: 'A',
  name: 'Moda',
  city: 'İstanbul',
  district: 'Kadıköy',
  address: 'Sokak 3',
  latitude: 40.98,
  longitude: 29.02,
};

test.each([
  ['+90 216 000 00 09', '+902160000009'],
  ['0 (216) 000 00 08', '+902160000008'],
  ['2160000007', '+902160000007'],
  ['902160000006.0', '+902160000006'],
  ['444 0 000', '+904440000'],
  ['182', '182'],
])('stores the hospital phone number %s as %s', async (phone, expected) => {
  await importJson(server, 'hospitals', [{ ...FACILITY, phone }]);

  expect(await server.database.selectFrom('hospitals').select('phone').execute()).toEqual([
    { phone: expected },
  ]);
});

test.each(['ask at the desk', '0216 000 00', '0216 000 00 09 ext. 12'])(
  'refuses the hospital phone number "%s"',
  async (phone) => {
    const { body } = await importJson(server, 'hospitals', [{ ...FACILITY, phone }]);

    expect(body.errors).toMatchObject([{ row: 1, field: 'phone' }]);
  },
);

test.each([
  ['902160000021', '+902160000021'],
  ['0216 000 00 21 ext. 2', '0216 000 00 21 ext. 2'],
])('stores the pharmacy phone number %s as %s', async (phone, expected) => {
  await importJson(server, 'pharmacies', [{ ...FACILITY, dutyDate: '2027-03-01', phone }]);

  expect(await server.database.selectFrom('pharmacyDuties').select('phone').execute()).toEqual([
    { phone: expected },
  ]);
});
