import { routes } from '@portal/contract/route-table';
import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  createPaidHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

function listQueue(query) {
  return server.backOffice.callRoute(routes.listHomeCareRequestsAsBackOffice, {
    query: { status: 'awaitingPayment', ...query },
  });
}

test("finds a request by parts of the patient's name, typed without Turkish letters", async () => {
  await createHomeCareRequest(server, await createSignedInUser(server, { name: 'Işıl İnce' }));
  await createHomeCareRequest(server, await createSignedInUser(server, { name: 'Işıl Kaya' }));

  const { items } = await listQueue({ search: 'INC isil' });

  expect(items).toMatchObject([{ patientName: 'Işıl İnce', price: 125_000, currency: 'TRY' }]);
});

test('pages through the requests by earliest visit', async () => {
  const user = await createSignedInUser(server, { name: 'Visit Order' });
  const schedules = [
    { preferredDate: '2027-01-13', timeWindow: 'morning' },
    { preferredDate: '2027-01-13', timeWindow: 'evening' },
    { preferredDate: '2027-01-14', timeWindow: 'morning' },
  ];
  for (const index of [1, 2, 0]) await createHomeCareRequest(server, user, schedules[index]);
  const query = { search: user.name, order: 'earliestVisit', limit: 2 };

  const firstPage = await listQueue(query);
  const secondPage = await listQueue({ ...query, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject(schedules);
});

test('counts the requests of each active status', async () => {
  const user = await createSignedInUser(server, { name: 'Status Counts' });
  await createHomeCareRequest(server, user);
  await createPaidHomeCareRequest(server, user);
  await createPaidHomeCareRequest(server, user);
  await cancelHomeCareRequest(user, await createHomeCareRequest(server, user));

  const { items } = await server.backOffice.callRoute(routes.countHomeCareRequests, {
    query: { search: user.name },
  });

  expect(items).toEqual([
    { status: 'awaitingPayment', count: 1 },
    { status: 'submitted', count: 2 },
  ]);
});
