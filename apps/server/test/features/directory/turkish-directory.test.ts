import { routes } from '@portal/contract/route-table';
import { createSlot } from '@portal/test-support/appointments';
import { createDoctor, createUnit, getDirectoryEntry } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const users = {
  en: await createSignedInUser(server),
  tr: await createSignedInUser(server, { language: 'tr' }),
};

const unit = await createUnit(server, {
  name: 'Paediatrics',
  turkishName: 'Çocuk Sağlığı',
  description: 'Vaccinations.',
  turkishDescription: 'Aşılar.',
});
const untranslatedUnit = await createUnit(server, { name: 'Paediatrics' });
await createUnit(server, { name: 'Dermatology', description: 'Skin.', turkishDescription: '' });

const doctor = await createDoctor(server, { unitCode: unit.code, turkishBiography: 'Uzman.' });
const untranslatedUnitDoctor = await createDoctor(server, { unitCode: untranslatedUnit.code });

async function listItems(language, route, query = {}) {
  return (await users[language].api.callRoute(route, { query })).items;
}

test.each([
  ['en', { name: 'Paediatrics', description: 'Vaccinations.' }],
  ['tr', { name: 'Çocuk Sağlığı', description: 'Aşılar.' }],
])('an account in %s finds a unit by its Turkish name as %j', async (language, expectedUnit) => {
  expect(await listItems(language, routes.listUnits, { search: 'cocuk' })).toMatchObject([
    expectedUnit,
  ]);
});

test('a Turkish account finds a unit by its name', async () => {
  expect(await listItems('tr', routes.listUnits, { search: 'paediatrics' })).toHaveLength(2);
});

test('a unit without Turkish text keeps its name and description', async () => {
  expect(await listItems('tr', routes.listUnits, { search: 'derm' })).toMatchObject([
    { name: 'Dermatology', description: 'Skin.' },
  ]);
});

test('pages follow the order of the shown names', async () => {
  const firstPage = await users.tr.api.callRoute(routes.listUnits, { query: { limit: 1 } });

  const otherUnits = await listItems('tr', routes.listUnits, { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...otherUnits].map(({ name }) => name)).toEqual([
    'Çocuk Sağlığı',
    'Dermatology',
    'Paediatrics',
  ]);
});

test('a doctor has the Turkish biography and unit name', async () => {
  expect(await getDirectoryEntry(users.tr, doctor)).toMatchObject({
    biography: 'Uzman.',
    unit: { name: 'Çocuk Sağlığı' },
  });
});

describe('video units with one name, of which one has a Turkish name,', () => {
  const filter = { videoUnitName: 'Çocuk Sağlığı' };

  test('are one choice', async () => {
    expect(await listItems('tr', routes.listVideoUnits)).toEqual([{ name: 'Çocuk Sağlığı' }]);
  });

  test('offer the doctors of both', async () => {
    expect(await listItems('tr', routes.listDoctors, filter)).toHaveLength(2);
  });

  test('offer the slots of the untranslated unit', async () => {
    const slot = await createSlot(server, users.tr, {
      doctor: untranslatedUnitDoctor,
      kind: 'video',
    });
    const query = { ...filter, kind: 'video', date: slot.startsAt.slice(0, 10) };

    expect(await listItems('tr', routes.listAvailableSlots, query)).toMatchObject([
      { id: slot.id },
    ]);
  });
});
