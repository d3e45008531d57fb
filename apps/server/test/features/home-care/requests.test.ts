import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import {
  cancelHomeCareRequest,
  checkHomeCarePayment,
  createHomeCareRequest,
  createHomeCareService,
  createLabPackage,
  createLabTest,
  createPaidHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function requestTests(tests, overrides = {}) {
  const testCodes = tests.map(({ code }) => code);
  return createHomeCareRequest(server, user, { type: 'customPackage', testCodes, ...overrides });
}

function listRequests(query = {}) {
  return user.api.callRoute(routes.listHomeCareRequests, {
    params: { profileId: user.profileId },
    query,
  });
}

describe('price', () => {
  test('adds the prices of the tests in a custom package', async () => {
    const iron = await createLabTest(server, { name: 'Iron', price: '19.99' });
    const zinc = await createLabTest(server, { name: 'Zinc', price: '0.10' });

    expect(await requestTests([iron, zinc])).toMatchObject({
      status: 'awaitingPayment',
      price: 2009,
      currency: 'TRY',
      items: [
        { name: 'Iron', price: 1999 },
        { name: 'Zinc', price: 10 },
      ],
    });
  });

  test('counts a repeated test once', async () => {
    const labTest = await createLabTest(server, { price: '10.00' });

    expect(await requestTests([labTest, labTest])).toMatchObject({ price: 1000 });
  });

  test("uses a package's own price", async () => {
    const { code: packageCode } = await createLabPackage(server, { price: '900.00' });

    const request = await createHomeCareRequest(server, user, { type: 'labPackage', packageCode });

    expect(request.price).toBe(90000);
  });

  test('ignores a price, currency, items and status that the client sends', async () => {
    const request = await createHomeCareRequest(server, user, {
      price: 1,
      currency: 'USD',
      items: [{ name: 'Free', price: 1 }],
      status: 'submitted',
    });

    expect(request).toMatchObject({ price: 125000, currency: 'TRY', status: 'awaitingPayment' });
  });

  test('keeps the stored price after the catalogue changes', async () => {
    const labTest = await createLabTest(server, { price: '10.00' });
    const request = await requestTests([labTest]);

    await createLabTest(server, { ...labTest, price: '99.00' });

    expect(await payHomeCareRequest(user, request)).toMatchObject({ amount: 1000 });
  });

  test('submits a free request without a payment', async () => {
    const labTest = await createLabTest(server, { price: '0' });

    expect(await requestTests([labTest])).toMatchObject({ status: 'submitted', payment: null });
  });

  test('refuses a total above 9,999,999.99', async () => {
    const tests = [
      await createLabTest(server, { price: '9999999.99' }),
      await createLabTest(server),
    ];

    await expect(requestTests(tests)).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('validation', () => {
  test('refuses a custom package without tests', async () => {
    await expect(requestTests([])).rejects.toMatchObject({ errors: [{ field: 'testCodes' }] });
  });

  test('refuses a custom package with an unavailable test', async () => {
    const tests = [await createLabTest(server), await createLabTest(server, { available: false })];

    await expect(requestTests(tests)).rejects.toMatchObject({ code: 'catalogue_item_unavailable' });
  });

  test('refuses a service of another type', async () => {
    const { code: serviceCode } = await createHomeCareService(server, { type: 'nurseVisit' });

    await expect(
      createHomeCareRequest(server, user, { type: 'doctorVisit', serviceCode }),
    ).rejects.toMatchObject({
      code: 'catalogue_item_unavailable',
    });
  });

  describe('at 00:30 hospital time on 12 January, which is 11 January in UTC', () => {
    beforeEach(async () => {
      await server.clock.setTime('2027-01-12T00:30:00+03:00');
    });

    test.each(['2027-01-13', '2027-02-11'])('accepts %s', async (preferredDate) => {
      expect(await createHomeCareRequest(server, user, { preferredDate })).toMatchObject({
        preferredDate,
      });
    });

    test.each(['2027-01-12', '2027-02-12'])('refuses %s', async (preferredDate) => {
      await expect(createHomeCareRequest(server, user, { preferredDate })).rejects.toMatchObject({
        code: 'invalid_preferred_date',
      });
    });
  });
});

describe('repeated id', () => {
  test('concurrent calls store one request', async () => {
    const tests = [await createLabTest(server)];
    const id = randomUUID();

    await Promise.all(Array.from({ length: 10 }, () => requestTests(tests, { id })));

    expect((await listRequests()).items).toMatchObject([{ id }]);
  });

  test('returns the request after its date has left the accepted range', async () => {
    const tests = [await createLabTest(server)];
    const input = { id: randomUUID(), preferredDate: '2027-01-12' };
    const expectedRequest = await requestTests(tests, input);

    await server.clock.advanceTime({ days: 1 });

    expect(await requestTests(tests, input)).toEqual(expectedRequest);
  });

  test('refuses the id with other tests', async () => {
    const { id } = await createHomeCareRequest(server, user);

    await expect(createHomeCareRequest(server, user, { id })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });

  test("refuses the id of another user's request", async () => {
    const { id } = await createHomeCareRequest(server, await createSignedInUser(server));

    await expect(createHomeCareRequest(server, user, { id })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });
});

test.each([getHomeCareRequest, payHomeCareRequest, checkHomeCarePayment, cancelHomeCareRequest])(
  "%o does not find another user's request",
  async (sendRequest) => {
    const request = await createPaidHomeCareRequest(server, await createSignedInUser(server));

    await expect(sendRequest(user, request)).rejects.toMatchObject({ code: 'not_found' });
  },
);

test('lists requests latest first, across pages', async () => {
  const olderRequest = await createHomeCareRequest(server, user);
  await server.clock.advanceTime({ minutes: 1 });
  const newerRequest = await createHomeCareRequest(server, user);

  const firstPage = await listRequests({ limit: 1 });
  const secondPage = await listRequests({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ id: newerRequest.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: olderRequest.id }], nextCursor: null });
});

describe('form defaults', () => {
  function getFormDefaults() {
    return user.api.callRoute(routes.getHomeCareFormDefaults, {
      params: { profileId: user.profileId },
    });
  }

  test('have the address of the latest request', async () => {
    await createHomeCareRequest(server, user, { address: 'Old address' });
    await server.clock.advanceTime({ minutes: 1 });
    await createHomeCareRequest(server, user, { address: 'New address' });

    expect(await getFormDefaults()).toMatchObject({ address: 'New address' });
  });

  test('have the dates from 1 to 30 days ahead', async () => {
    expect(await getFormDefaults()).toMatchObject({ minDate: '2027-01-12', maxDate: '2027-02-10' });
  });
});

test('the back office reads a request with its patient', async () => {
  const { id: requestId } = await createHomeCareRequest(server, user, { notes: 'Second floor' });

  const request = await server.backOffice.callRoute(routes.getHomeCareRequestAsBackOffice, {
    params: { requestId },
  });

  expect(request).toMatchObject({
    notes: 'Second floor',
    patient: { name: user.name, accountPhone: user.phone },
  });
});
