import {
  buildObservation,
  buildQuantity,
  buildReport,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { createTestServer } from '../../support/test-server.ts';

const server = await createTestServer();

const observation = buildObservation();
const report = buildReport([observation]);
const correctedObservation = { ...observation, valueQuantity: buildQuantity(95) };
const amendedReport = { ...report, status: 'amended' };
const retractedReport = { ...report, status: 'entered-in-error' };

let user;
let publishResources;

beforeEach(async () => {
  user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  publishResources = (...resources) => publishLabResources(server, patientNumber, resources);
});

async function listValues() {
  return (await listLabReports(user)).map(({ values }) => values.map(({ value }) => value));
}

describe('repeated imports', () => {
  test('importing again changes nothing', async () => {
    await publishResources(report, observation);
    const expectedReports = await listLabReports(user);

    await publishResources(report, observation);

    expect(await listLabReports(user)).toEqual(expectedReports);
  });

  test('counts a later export of the same results as unchanged', async () => {
    await publishResources(report, observation);

    const result = await publishResources(
      { ...report, meta: { lastUpdated: '2026-12-01T10:00:00Z' } },
      observation,
    );

    expect(result).toMatchObject({
      reports: { imported: 0, unchanged: 1 },
      observations: { imported: 0, unchanged: 1 },
    });
  });

  test.each([
    ['another UTC offset', { effectiveDateTime: '2026-11-02T05:30:00Z' }],
    ['decomposed accents', { code: { text: 'Kan şekeri'.normalize('NFD') } }],
    ['a no-break space', { code: { text: 'Kan\u00A0şekeri' } }],
  ])('counts the same result with %s as unchanged', async (_description, overrides) => {
    const originalObservation = { ...observation, code: { text: 'Kan şekeri' } };
    await publishResources(originalObservation);

    const result = await publishResources({ ...originalObservation, ...overrides });

    expect(result.observations.unchanged).toBe(1);
  });
});

describe('amendments', () => {
  test('an amended report replaces the old one', async () => {
    await publishResources(report, observation);

    await publishResources(amendedReport, correctedObservation);

    expect(await listLabReports(user)).toMatchObject([
      { status: 'amended', values: [{ value: 95 }] },
    ]);
  });

  test('an amended report drops a value that it no longer lists', async () => {
    const extraObservation = buildObservation({ valueQuantity: buildQuantity(900) });
    await publishResources(
      buildReport([observation, extraObservation], { id: report.id }),
      observation,
      extraObservation,
    );

    await publishResources(amendedReport, observation);

    expect(await listValues()).toEqual([[90]]);
  });

  test('an Observation that is corrected alone changes inside its report', async () => {
    await publishResources(report, observation);

    await publishResources(correctedObservation);

    expect(await listLabReports(user)).toMatchObject([
      { name: 'Basic metabolic panel', values: [{ value: 95 }] },
    ]);
  });

  test('a report takes over an Observation that was published before it', async () => {
    await publishResources(observation);

    await publishResources(report, observation);

    expect(await listLabReports(user)).toMatchObject([
      { name: 'Basic metabolic panel', valueCount: 1 },
    ]);
  });

  test('the original bundle does not undo an amendment', async () => {
    await publishResources(amendedReport, correctedObservation);

    await publishResources(report, observation);

    expect(await listValues()).toEqual([[95]]);
  });

  test('an earlier issue does not replace a later one with the same status', async () => {
    await publishResources({ ...correctedObservation, issued: '2026-11-03T10:00:00Z' });

    await publishResources({ ...observation, issued: '2026-11-02T10:00:00Z' });

    expect(await listValues()).toEqual([[95]]);
  });
});

describe('retractions', () => {
  test('entered-in-error retracts a report with its final Observations', async () => {
    await publishResources(report, observation);

    await publishResources(retractedReport, observation);

    expect(await listValues()).toEqual([]);
  });

  test('a retraction needs only the id, status and subject', async () => {
    await publishResources(report, observation);
    const { resourceType, id, status, subject } = retractedReport;

    await publishResources({ resourceType, id, status, subject });

    expect(await listValues()).toEqual([]);
  });

  test('a retracted report also hides an Observation that was published before it', async () => {
    await publishResources(observation);

    await publishResources(retractedReport, observation);

    expect(await listValues()).toEqual([]);
  });

  test('a retracted Observation leaves its report', async () => {
    const otherObservation = buildObservation({ valueQuantity: buildQuantity(140) });
    await publishResources(
      buildReport([observation, otherObservation]),
      observation,
      otherObservation,
    );

    await publishResources({ ...observation, status: 'entered-in-error' });

    expect(await listValues()).toEqual([[140]]);
  });

  test('a retraction applies although its issue time is earlier', async () => {
    await publishResources({ ...amendedReport, issued: '2026-11-03T10:00:00Z' }, observation);

    await publishResources({ ...retractedReport, issued: '2026-11-02T10:00:00Z' });

    expect(await listValues()).toEqual([]);
  });

  test('the original bundle does not undo a retraction', async () => {
    await publishResources(retractedReport);

    await publishResources(report, observation);

    expect(await listValues()).toEqual([]);
  });

  test('a new report keeps an Observation that an outdated report also lists', async () => {
    await publishResources(retractedReport);

    await publishResources(report, buildReport([observation]), observation);

    expect(await listValues()).toEqual([[90]]);
  });

  test('a retracted panel hides a member that precedes it in the bundle', async () => {
    const retractedPanel = buildObservation({
      status: 'entered-in-error',
      hasMember: [{ reference: `Observation/${observation.id}` }],
    });

    await publishResources(observation, retractedPanel);

    expect(await listValues()).toEqual([]);
  });

  test('a later issue publishes a retracted report again', async () => {
    await publishResources(report, observation);
    await publishResources({ ...retractedReport, issued: '2026-11-02T10:00:00Z' });

    await publishResources({ ...report, issued: '2026-11-03T10:00:00Z' }, observation);

    expect(await listValues()).toEqual([[90]]);
  });
});

describe('notifications', () => {
  test('one import of several reports sends one notification that opens the list', async () => {
    await publishResources(report, observation, buildObservation(), buildObservation());

    expect(await listInboxItems(user)).toMatchObject([
      { type: 'result-ready', link: `/lab-results?profileId=${user.profileId}` },
    ]);
  });

  test('the notification of a single report names it and opens it', async () => {
    await publishResources(report, observation);

    const [{ id }] = await listLabReports(user);
    expect(await listInboxItems(user)).toMatchObject([
      {
        body: expect.stringContaining('Basic metabolic panel'),
        link: `/lab-results/${id}?profileId=${user.profileId}`,
      },
    ]);
  });

  test('concurrent copies of a bundle send one notification', async () => {
    await Promise.all(Array.from({ length: 5 }, () => publishResources(report, observation)));

    expect(await listInboxItems(user)).toHaveLength(1);
  });

  test('an amendment is announced as an update', async () => {
    await publishResources(report, observation);
    await server.clock.advanceTime({ minutes: 1 });

    await publishResources(correctedObservation);

    expect(await listInboxItems(user)).toMatchObject([
      { title: 'Lab results updated' },
      { title: 'New lab results' },
    ]);
  });

  test('a retraction removes the notification that opened the report', async () => {
    await publishResources(report, observation);

    await publishResources(retractedReport);

    expect(await listInboxItems(user)).toEqual([]);
  });

  test('retracting one of two reports removes the notification that names both', async () => {
    await publishResources(report, observation, buildObservation());

    await publishResources(retractedReport);

    expect(await listInboxItems(user)).toEqual([]);
  });

  test('a retraction keeps the notification of another import', async () => {
    await publishResources(report, observation);
    await publishResources(buildObservation());

    await publishResources(retractedReport);

    expect(await listInboxItems(user)).toHaveLength(1);
  });

  test.each([report, retractedReport])(
    'a report with status=$status publishes a live event',
    async (resource) => {
      const { messages } = await openLiveEventSocket(server, user.token);

      await publishResources(resource, observation);

      await expect
        .poll(() => messages)
        .toContainEqual({ type: 'changed', topic: 'labResults', profileId: user.profileId });
    },
  );
});
