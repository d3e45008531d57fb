import { routes } from '@portal/contract/route-table';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

async function createDoctorInUnit(doctor, unit) {
  return createDoctor(server, { ...doctor, unitCode: (await createUnit(server, unit)).code });
}

async function searchDoctorNames(search) {
  const { items } = await user.api.callRoute(routes.listDoctors, { query: { search } });
  return items.map((doctor) => doctor.name);
}

await createDoctorInUnit(
  { name: 'Murat Işıklı', title: 'Prof. Dr.', languages: ['tr', 'de'] },
  { name: 'Cardiology', turkishName: 'Kardiyoloji' },
);
await createDoctorInUnit({ name: 'Ali Erman', languages: ['tr'] }, { name: 'Urology' });
await createDoctorInUnit({ name: 'Ece Türk', languages: ['tr', 'it'] }, { name: 'Neurology' });

test.each([
  'Cardiology',
  'cardio',
  'KARDİYOLOJİ',
  'German',
  'Almanca',
  'Dr.Murat',
  'Prof.Dr.Murat',
  'cardiology, german',
])('search %s finds the doctor', async (search) => {
  expect(await searchDoctorNames(search)).toEqual(['Murat Işıklı']);
});

test.each([
  ['Erman', 'German', 'Ali Erman'],
  ['Ali', 'Italian', 'Ali Erman'],
  ['Türk', 'Türkçe', 'Ece Türk'],
  ['Urology', 'Neurology', 'Ali Erman'],
])('search %s does not match %s', async (search, _longerWord, expectedName) => {
  expect(await searchDoctorNames(search)).toEqual([expectedName]);
});

test('every word must match', async () => {
  expect(await searchDoctorNames('Cardiology Italian')).toEqual([]);
});

test.each([
  ['Dermatology', ['Melis Arıkan']],
  ['Skin', []],
])('after a unit is renamed, search %s finds %j', async (search, expectedNames) => {
  await createDoctorInUnit({ name: 'Melis Arıkan' }, { code: 'DERM', name: 'Skin clinic' });

  await createUnit(server, { code: 'DERM', name: 'Dermatology' });

  expect(await searchDoctorNames(search)).toEqual(expectedNames);
});
