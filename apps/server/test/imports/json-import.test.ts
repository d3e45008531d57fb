import { routes } from '@portal/contract/route-table';
import { createDoctor, createHospital, getDirectoryEntry } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { importJson, postImport } from '../support/import-requests.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

const SLOT = {
  doctorCode: 'D1',
  date: '2027-01-15',
  startTime: '09:00',
  endTime: '09:30',
  kind: 'inPerson',
};

function importSlot(overrides) {
  const body = JSON.stringify({ items: [{ ...SLOT, ...overrides }] });
  return postImport(server, 'slots', 'application/json', body);
}

test.each([null, '', ' '])('reads %o as an empty optional field', async (photoUrl) => {
  const doctor = await createDoctor(server, { photoUrl });

  expect(await getDirectoryEntry(user, doctor)).toMatchObject({ photoUrl: null });
});

test.each([{ date: '15.01.2027' }, { startTime: '9:00:00' }, { kind: 'IN_PERSON' }])(
  'reads a slot with %o',
  async (overrides) => {
    const doctor = await createDoctor(server);
    const { id: doctorId } = await getDirectoryEntry(user, doctor);

    await importSlot({ doctorCode: doctor.code, ...overrides });

    expect(
      await user.api.callRoute(routes.findEarliestSlot, { query: { doctorId, kind: 'inPerson' } }),
    ).toMatchObject({ slot: { startsAt: '2027-01-15T09:00:00+03:00' } });
  },
);

test('reads a number that is sent as a string', async () => {
  await createHospital(server, { name: 'Quoted', latitude: '38,436' });

  expect(
    await user.api.callRoute(routes.listHospitals, { query: { search: 'Quoted' } }),
  ).toMatchObject({ items: [{ latitude: 38.436 }] });
});

test.each([
  ['03/04/2027', 'Row 1, date: "03/04/2027" is ambiguous'],
  [null, 'Row 1, date: The value is missing'],
])('names the cause for date=%s', async (date, expectedMessage) => {
  const { body } = await importSlot({ date });

  expect(body.message).toContain(expectedMessage);
});

test('rejects text that is not UTF-8', async () => {
  const unit = { code: 'U1', hospitalCode: 'H1', name: 'Nöroloji', description: '' };
  const bytes = Buffer.from(JSON.stringify({ items: [unit] }), 'latin1');

  const { body } = await postImport(server, 'units', 'application/json', bytes);

  expect(body.message).toContain('not UTF-8');
});

test('keeps the codes "250" and "250.0" apart', async () => {
  await createHospital(server, { code: '250', name: 'Numbered' });
  await createHospital(server, { code: '250.0', name: 'Numbered' });

  const { items } = await user.api.callRoute(routes.listHospitals, {
    query: { search: 'Numbered' },
  });

  expect(items).toHaveLength(2);
});

test('reads an identity number without its zero fraction', async () => {
  await importJson(server, 'patients', [
    {
      patientNumber: 'P1',
      name: 'Leyla',
      birthDate: '1961-08-24',
      identityNumber: '20000000001.0',
    },
  ]);

  expect(await server.database.selectFrom('patients').select('identityNumber').execute()).toEqual([
    { identityNumber: '20000000001' },
  ]);
});
