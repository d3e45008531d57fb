import { routes } from '@portal/contract/route-table';
import {
  createHomeCareService,
  createLabPackage,
  createLabTest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { importCsv } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);
const turkishUser = await createSignedInUser(server, { language: 'tr' });

async function searchCatalogue(type, search, { api } = user) {
  const page = await api.callRoute(routes.listCatalogueItems, { query: { type, search } });
  return page.items;
}

test('imports a price that a Turkish spreadsheet saved', async () => {
  await importCsv(server, 'lab-tests', 'code;name;price;currency\nVITD;D vitamini;1.250,50;try');

  expect(await searchCatalogue('labTest', 'VITD')).toMatchObject([
    { price: 125050, currency: 'TRY' },
  ]);
});

test.each(['idrar', 'İDRAR', 'IDRAR', 'ıdrar'])('the search %s finds İdrar', async (search) => {
  await createLabTest(server, { code: 'URINE', name: 'İdrar tahlili' });

  expect(await searchCatalogue('labTest', search)).toMatchObject([{ code: 'URINE' }]);
});

test('lists a package with the names of its tests', async () => {
  await createLabTest(server, { code: 'TSH', name: 'TSH' });
  await createLabTest(server, { code: 'FT4', name: 'Free T4' });

  await importCsv(
    server,
    'lab-packages',
    'code,name,price,currency,testCodes\nTHY,Thyroid,560,TRY,TSH;FT4',
  );

  expect(await searchCatalogue('labPackage', 'Thyroid')).toMatchObject([
    { price: 56000, tests: [{ name: 'Free T4' }, { name: 'TSH' }] },
  ]);
});

test.each(['wound', 'pansuman'])('search %s lists a service in Turkish', async (search) => {
  await createHomeCareService(server, {
    code: 'DRESSING',
    name: 'Wound dressing',
    turkishName: 'Pansuman',
    turkishDescription: 'Malzeme dahildir.',
  });

  expect(await searchCatalogue('nurseVisit', search, turkishUser)).toMatchObject([
    { name: 'Pansuman', description: 'Malzeme dahildir.' },
  ]);
});

test('lists the tests of a package in Turkish', async () => {
  const labTest = await createLabTest(server, { name: 'Iron', turkishName: 'Demir' });
  const { code } = await createLabPackage(server, { testCodes: [labTest.code] });

  expect(await searchCatalogue('labPackage', code, turkishUser)).toMatchObject([
    { tests: [{ name: 'Demir' }] },
  ]);
});

test('a package does not replace a test with the same code', async () => {
  await createLabTest(server, { code: 'LIPID', price: '10.00' });

  await createLabPackage(server, { code: 'LIPID', price: '99.00' });

  expect(await searchCatalogue('labTest', 'LIPID')).toMatchObject([{ price: 1000 }]);
});

test('hides an item that is published again as unavailable', async () => {
  const labTest = await createLabTest(server);

  await createLabTest(server, { ...labTest, available: false });

  expect(await searchCatalogue('labTest', labTest.code)).toEqual([]);
});

test('moves a service that is published again with another type', async () => {
  const service = await createHomeCareService(server, { type: 'device' });

  await createHomeCareService(server, { ...service, type: 'imaging' });

  expect(await searchCatalogue('device', service.code)).toEqual([]);
  expect(await searchCatalogue('imaging', service.code)).toHaveLength(1);
});

test('refuses a package with an unknown test', async () => {
  await expect(createLabPackage(server, { testCodes: ['UNKNOWN'] })).rejects.toMatchObject({
    errors: [{ row: 1, field: 'testCodes', message: 'No lab test has code=UNKNOWN' }],
  });
});

test('does not import a lab test in another currency than the other tests', async () => {
  await createLabTest(server, { currency: 'TRY' });

  await expect(createLabTest(server, { code: 'EURO', currency: 'EUR' })).rejects.toMatchObject({
    errors: [{ row: 1, field: 'currency' }],
  });
  expect(await searchCatalogue('labTest', 'EURO')).toEqual([]);
});

test.each([
  ['price', '-1.00'],
  ['price', '1.999'],
  ['currency', 'TL'],
  ['currency', 'JPY'],
])('refuses a service with %s=%s', async (field, value) => {
  await expect(createHomeCareService(server, { [field]: value })).rejects.toMatchObject({
    errors: [{ row: 1, field }],
  });
});
