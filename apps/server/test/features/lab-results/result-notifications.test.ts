import {
  buildObservation,
  buildQuantity,
  buildReport,
  listLabReports,
} from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { beforeEach, expect, test } from 'vitest';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

const RECENT_DATE = { effectiveDateTime: '2027-01-10T08:30:00+03:00' };
const observation = buildObservation(RECENT_DATE);
const report = buildReport([observation], RECENT_DATE);
const correctedObservation = { ...observation, valueQuantity: buildQuantity(95) };
const retractedReport = { ...report, status: 'entered-in-error' };

test('each report of an import has its own notification', async () => {
  await user.publishResources(
    report,
    observation,
    buildObservation(RECENT_DATE),
    buildObservation(RECENT_DATE),
  );

  expect(await listInboxItems(user)).toHaveLength(3);
});

test('the notification of a single report names it and opens it', async () => {
  await user.publishResources(report, observation);

  const [{ id }] = await listLabReports(user);
  expect(await listInboxItems(user)).toMatchObject([
    {
      body: expect.stringContaining('Basic metabolic panel'),
      link: `/lab-results/${id}?profileId=${user.profileId}`,
    },
  ]);
});

test('concurrent copies of a bundle send one notification', async () => {
  await Promise.all(Array.from({ length: 5 }, () => user.publishResources(report, observation)));

  expect(await listInboxItems(user)).toHaveLength(1);
});

test('an amendment is announced as an update', async () => {
  await user.publishResources(report, observation);
  await server.clock.advanceTime({ minutes: 1 });

  await user.publishResources(correctedObservation);

  expect(await listInboxItems(user)).toMatchObject([
    { title: 'Lab results updated' },
    { title: 'New lab results' },
  ]);
});

test('a retraction removes the notification that opened the report', async () => {
  await user.publishResources(report, observation);

  await user.publishResources(retractedReport);

  expect(await listInboxItems(user)).toEqual([]);
});

test('retracting one of two reports keeps the notification of the other', async () => {
  await user.publishResources(report, observation, buildObservation(RECENT_DATE));

  await user.publishResources(retractedReport);

  expect(await listInboxItems(user)).toHaveLength(1);
});

test('a retraction keeps the notification of another import', async () => {
  await user.publishResources(report, observation);
  await user.publishResources(buildObservation(RECENT_DATE));

  await user.publishResources(retractedReport);

  expect(await listInboxItems(user)).toHaveLength(1);
});

test.each([{ ...report, status: 'amended' }, retractedReport])(
  'a report with status=$status publishes a live event',
  async (resource) => {
    await user.publishResources(report, observation);
    const { messages } = await openLiveEventSocket(server, user.token);

    await user.publishResources(resource, observation);

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic: 'labResults', profileId: user.profileId });
  },
);
