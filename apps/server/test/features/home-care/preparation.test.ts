import { routes } from '@portal/contract/route-table';
import {
  createHomeCareRequest,
  createLabPackage,
  createLabTest,
  createQuotedRequest,
  getHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const FASTING = { preparation: 'Fast.', turkishPreparation: 'Aç kalın.' };

let user;
let fastingTest;

beforeEach(async () => {
  user = await createSignedInUser(server);
  fastingTest = await createLabTest(server, FASTING);
});

function orderTests(tests) {
  const testCodes = tests.map(({ code }) => code);
  return createHomeCareRequest(server, user, { type: 'customPackage', testCodes });
}

test("a package has its own instruction and its tests'", async () => {
  const { code: search } = await createLabPackage(server, {
    testCodes: [fastingTest.code],
    preparation: 'Collect urine.',
  });

  const page = await user.api.callRoute(routes.listCatalogueItems, {
    query: { type: 'labPackage', search },
  });

  expect(page.items).toMatchObject([{ preparation: 'Collect urine.\nFast.' }]);
});

test('a request has an instruction once, whatever its other tests need', async () => {
  const tests = [fastingTest, await createLabTest(server, FASTING), await createLabTest(server)];

  expect(await orderTests(tests)).toMatchObject({ preparation: 'Fast.' });
});

test('a test does not get the instruction of a package with the same code', async () => {
  await createLabPackage(server, { code: fastingTest.code, preparation: 'Collect urine.' });

  expect(await orderTests([fastingTest])).toMatchObject({ preparation: 'Fast.' });
});

test("follows the account's language", async () => {
  await user.api.callRoute(routes.saveLanguage, { body: { language: 'tr' } });

  expect(await orderTests([fastingTest])).toMatchObject({ preparation: 'Aç kalın.' });
});

test('a corrected instruction reaches an existing request', async () => {
  const request = await orderTests([fastingTest]);

  await createLabTest(server, { ...fastingTest, preparation: 'Eat as usual.' });

  expect(await getHomeCareRequest(user, request)).toMatchObject({ preparation: 'Eat as usual.' });
});

test("a quote has its own instruction and its catalogue tests'", async () => {
  const { id: requestId } = await createQuotedRequest(server, user);

  const request = await server.backOffice.callRoute(routes.correctHomeCareQuote, {
    params: { requestId },
    body: { currency: 'TRY', items: [fastingTest], preparation: 'Rest first.' },
  });

  expect(request.preparation).toBe('Fast.\nRest first.');
});

test('a request keeps the instruction of a test that its package no longer has', async () => {
  const labPackage = await createLabPackage(server, { testCodes: [fastingTest.code] });
  const request = await createHomeCareRequest(server, user, {
    type: 'labPackage',
    packageCode: labPackage.code,
  });

  await createLabPackage(server, {
    ...labPackage,
    testCodes: [(await createLabTest(server)).code],
  });

  expect(await getHomeCareRequest(user, request)).toMatchObject({ preparation: 'Fast.' });
});
