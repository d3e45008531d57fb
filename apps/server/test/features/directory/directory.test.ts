import { routes } from '@portal/contract/route-table';
import {
  createDoctor,
  createHospital,
  createUnit,
  getDirectoryEntry,
} from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

async function listNames(route, query) {
  const { items } = await user.api.callRoute(route, { query });
  return items.map((item) => item.name);
}

function importDoctors(items) {
  return server.backOffice.callRoute(routes.importDoctors, { body: { items } });
}

test.each(['istanbul', 'İSTANBUL', 'Istanbul', 'ıstanbul'])(
  'search %s finds İstanbul',
  async (search) => {
    await createHospital(server, { code: 'IST', name: 'İstanbul Hospital' });

    expect(await listNames(routes.listHospitals, { search })).toEqual(['İstanbul Hospital']);
  },
);

test.each([
  ['0216 000 00 01', '+90 216 000 00 01'],
  ['182', '182'],
])('the hospital number %s is shown as %s', async (phone, formattedPhone) => {
  const { name } = await createHospital(server, { phone });

  const { items } = await user.api.callRoute(routes.listHospitals, { query: { search: name } });

  expect(items).toMatchObject([{ formattedPhone }]);
});

test('search matches words in any order and without diacritics', async () => {
  await createDoctor(server, { name: 'Çağrı Şahin' });

  expect(await listNames(routes.listDoctors, { search: ' sahin  cagri' })).toEqual(['Çağrı Şahin']);
});

test.each(['%', '_', '\\'])('search treats %s as text', async (search) => {
  await createDoctor(server);

  expect(await listNames(routes.listDoctors, { search })).toEqual([]);
});

test('nextCursor continues the list in name order', async () => {
  for (const name of ['Paged C', 'Paged A', 'Paged B']) await createDoctor(server, { name });

  const { nextCursor } = await user.api.callRoute(routes.listDoctors, {
    query: { search: 'paged', limit: 2 },
  });

  expect(await listNames(routes.listDoctors, { search: 'paged', cursor: nextCursor })).toEqual([
    'Paged C',
  ]);
});

test('rejects a cursor that the server did not issue', async () => {
  await expect(listNames(routes.listDoctors, { cursor: 'abc' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('lists video units with the same name once', async () => {
  await createDoctor(server, { unitCode: (await createUnit(server, { name: 'Neurology' })).code });
  await createDoctor(server, { unitCode: (await createUnit(server, { name: 'Neurology' })).code });

  const names = await listNames(routes.listVideoUnits, {});

  expect(names.filter((name) => name === 'Neurology')).toHaveLength(1);
});

test('lists only the video-enabled doctors of a video unit', async () => {
  const unit = await createUnit(server);
  const videoDoctor = await createDoctor(server, { unitCode: unit.code, videoEnabled: true });
  await createDoctor(server, { unitCode: unit.code, videoEnabled: false });

  expect(await listNames(routes.listDoctors, { videoUnitName: unit.name })).toEqual([
    videoDoctor.name,
  ]);
});

test('importing an existing code updates that doctor', async () => {
  const doctor = await createDoctor(server);
  const { id } = await getDirectoryEntry(user, doctor);

  await importDoctors([{ ...doctor, title: 'Prof. Dr.' }]);

  expect(await getDirectoryEntry(user, doctor)).toMatchObject({ id, title: 'Prof. Dr.' });
});

test('reports an unknown unit code with its row and field', async () => {
  const doctor = await createDoctor(server);

  const request = importDoctors([doctor, { ...doctor, code: 'OTHER', unitCode: 'UNKNOWN' }]);

  await expect(request).rejects.toMatchObject({
    code: 'invalid_import',
    errors: [{ row: 2, field: 'unitCode' }],
  });
});

test('applies no row when one row is invalid', async () => {
  const doctor = await createDoctor(server, { title: 'Dr.' });

  await importDoctors([
    { ...doctor, title: 'Prof. Dr.' },
    { ...doctor, code: 'OTHER', name: '' },
  ]).catch(() => {});

  expect(await getDirectoryEntry(user, doctor)).toMatchObject({ title: 'Dr.' });
});

test('reports a code that occurs twice', async () => {
  const doctor = await createDoctor(server);

  await expect(importDoctors([doctor, doctor])).rejects.toMatchObject({
    errors: [{ row: 2, message: 'Duplicate of row 1' }],
  });
});
