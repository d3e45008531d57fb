import { routes } from '@portal/contract/route-table';
import { createRelative } from '@portal/test-support/family';
import { createLinkedPatient, mergePatients, publishPatient } from '@portal/test-support/patients';
import { createContact, createSession, createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const reception = await createStaffMember(server, ['reception']);

const patient = await publishPatient(server, {
  patientNumber: 'P-1001',
  name: 'Işıl Çağlar',
  identityNumber: '12345678901',
  email: 'isil@hospital.example',
});
await mergePatients(server, patient, await publishPatient(server, { patientNumber: 'P-1002' }));

const user = await createSignedInUser(server, {
  name: 'Gökhan Şahin',
  phone: '+905321234567',
  email: 'gokhan@hospital.example',
});
await createRelative(server, user, { name: 'Nuri Öztürk', identityNumber: '98765432109' });

function searchPeople(route, search: string, page = {}) {
  return reception.api.callRoute(route, { body: { search, ...page } });
}

test.each(['caglar ISIL', 'P-1001', 'P-1002', '123 456 789 01', 'Isil@Hospital.example'])(
  'finds a patient by %j',
  async (search) => {
    expect((await searchPeople(routes.searchPatients, search)).items).toMatchObject([patient]);
  },
);

test.each([
  '0532 123 45 67',
  'GOKHAN@hospital.example',
  'gokhan sah',
  'nuri ozturk',
  '98765432109',
])('finds an account by %j', async (search) => {
  expect((await searchPeople(routes.searchAccounts, search)).items).toMatchObject([
    { id: user.userId, holderName: 'Gökhan Şahin', relativeNames: ['Nuri Öztürk'] },
  ]);
});

test('a wildcard character matches only itself', async () => {
  expect((await searchPeople(routes.searchPatients, '%_')).items).toEqual([]);
});

test('finds an account that has no personal details yet', async () => {
  const contact = createContact();
  await createSession(server, contact);

  expect((await searchPeople(routes.searchAccounts, contact.phone)).items).toMatchObject([
    { holderName: null },
  ]);
});

test.each([routes.searchPatients, routes.searchAccounts])('$path pages by name', async (route) => {
  const surname = crypto.randomUUID();
  for (const name of [`Berk ${surname}`, `Ali ${surname}`])
    await createLinkedPatient(server, await createSignedInUser(server, { name }));

  const { nextCursor } = await searchPeople(route, surname, { limit: 1 });
  const { items } = await searchPeople(route, surname, { cursor: nextCursor });

  expect(items.map((item) => item.name ?? item.holderName)).toEqual([`Berk ${surname}`]);
});

test("a patient's page has the linked and the unlinked profiles of that person", async () => {
  const holder = await createSignedInUser(server, { birthDate: '1950-02-20' });
  const { patientNumber, identityNumber } = await createLinkedPatient(server, holder);
  const caregiver = await createSignedInUser(server);
  await createRelative(server, caregiver, { identityNumber });
  const [{ id: patientId }] = (await searchPeople(routes.searchPatients, patientNumber)).items;

  const { profiles } = await reception.api.callRoute(routes.getPatientAsBackOffice, {
    params: { patientId },
  });

  expect(profiles).toMatchObject([
    { account: { id: holder.userId }, linkedPatient: { patientNumber } },
    {
      account: { id: caregiver.userId },
      linkedPatient: null,
      matchingPatients: [{ patientNumber }],
    },
  ]);
});

test('an account that reception deletes is closed and no longer found', async () => {
  const { userId, email, api } = await createSignedInUser(server);

  await reception.api.callRoute(routes.deleteAccountAsBackOffice, { params: { userId } });

  await expect(api.callRoute(routes.getAccount, {})).rejects.toMatchObject({
    code: 'account_deleted',
  });
  expect((await searchPeople(routes.searchAccounts, email)).items).toEqual([]);
});
