import { routes } from '@portal/contract/route-table';
import { getConversation } from '@portal/test-support/conversations';
import { createSignedInUser } from '@portal/test-support/users';
import { waitUntil } from '@portal/test-support/wait-until';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listAllFeedEvents } from '../support/feed-events.ts';
import { downloadDocument } from '../support/stored-documents.ts';
import { startCluster } from './cluster.ts';
import { startMixedLoad, UPLOADED_PDF } from './mixed-load.ts';

const MIN_RETRY_COUNT = 10;

async function killProcess(cluster) {
  await cluster.servers[1].stop('SIGKILL');
}

async function terminateDatabaseConnections(cluster, load) {
  await waitUntil(async () => {
    await cluster.terminateDatabaseConnections();
    return load.counts.retryCount >= MIN_RETRY_COUNT;
  });
}

async function interruptListeners(cluster, load) {
  await Promise.all([cluster.mailRelay.stop(), cluster.paymentListener.stop()]);

  // The load sends no mail, so this sign-in is the request that the SMTP outage interrupts.
  const signIn = createSignedInUser(cluster.servers[0]);
  await waitUntil(() => cluster.readLog().includes('Job failed'));
  await waitUntil(() => load.counts.retryCount >= MIN_RETRY_COUNT);

  await Promise.all([cluster.mailRelay.start(), cluster.paymentListener.start(), signIn]);
}

describe.each([
  ['one process is killed', killProcess, [200, 'unreachable']],
  ['the database connections are terminated', terminateDatabaseConnections, [200, 200]],
  ['the SMTP and payment listeners stop', interruptListeners, [200, 200]],
])('when %s under load', (_fault, injectFault, expectedReadiness) => {
  let cluster;
  let load;

  beforeAll(async () => {
    cluster = await startCluster();
    load = await startMixedLoad(cluster);

    await load.waitForProgress();
    await injectFault(cluster, load);
    await load.waitForProgress();
    await load.stop();
  });

  afterAll(() => cluster.stop());

  test('the fault interrupts requests', () => {
    expect(load.counts.retryCount).toBeGreaterThanOrEqual(MIN_RETRY_COUNT);
  });

  test('each running process is ready without a restart', async () => {
    const statuses = cluster.servers.map(({ url }) =>
      fetch(`${url}/health`).then(
        (response) => response.status,
        () => 'unreachable',
      ),
    );

    expect(await Promise.all(statuses)).toEqual(expectedReadiness);
  });

  test.each([
    'listAppointments',
    'listIndicatorEntries',
    'listDocuments',
    'listHomeCareRequests',
    'listAllergies',
    'listConversations',
  ])('%s returns each acknowledged record once', async (routeName) => {
    for (const { api, profileId, acknowledgedIds } of load.users) {
      const { items } = await api.callRoute(routes[routeName], {
        params: { profileId, type: 'pulse' },
        query: { limit: 200, period: 'past' },
      });

      expect(items.map((item) => item.id).toSorted()).toEqual(acknowledgedIds.toSorted());
    }
  });

  test.each(['listLabReports', 'listMedications', 'listConditions'])(
    '%s returns each acknowledged import once',
    async (routeName) => {
      for (const { api, profileId, acknowledgedIds } of load.users) {
        const { items } = await api.callRoute(routes[routeName], {
          params: { profileId },
          query: { limit: 200 },
        });

        expect(items.map((item) => item.name).toSorted()).toEqual(acknowledgedIds.toSorted());
      }
    },
  );

  test.each([
    ['appointmentBooked', 'appointmentId'],
    ['homeCareRequestCreated', 'requestId'],
    ['paymentSucceeded', 'requestId'],
    ['waitlistEntryCreated', 'waitlistEntryId'],
  ])('the feed has one %s event per acknowledged record', async (eventType, idField) => {
    const events = (await listAllFeedEvents(cluster.servers[0])).filter(
      ({ type }) => type === eventType,
    );

    expect(events.map(({ data }) => data[idField]).toSorted()).toEqual(
      load.users.flatMap((user) => user.acknowledgedIds).toSorted(),
    );
  });

  test('each acknowledged upload has its bytes', async () => {
    for (const user of load.users) {
      for (const id of user.acknowledgedIds) {
        const { content } = await downloadDocument(user, { id });

        expect(content.equals(UPLOADED_PDF)).toBe(true);
      }
    }
  });

  test('each acknowledged question has one reply', async () => {
    for (const user of load.users) {
      for (const id of user.acknowledgedIds) {
        expect((await getConversation(user, { id })).messages).toHaveLength(2);
      }
    }
  });

  test('each paid request has one charge', () => {
    const requestIds = load.users.flatMap((user) => user.acknowledgedIds);

    const chargeStatuses = requestIds.map((id) =>
      cluster.paymentListener.gateway.listCharges(id).map((charge) => charge.status),
    );

    expect(chargeStatuses).toEqual(requestIds.map(() => ['succeeded']));
  });
});
