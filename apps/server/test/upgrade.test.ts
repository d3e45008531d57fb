import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { confirmConsent, findProfile } from '@portal/test-support/family';
import { getHomeCareRequest } from '@portal/test-support/home-care';
import {
  createIndicatorEntry,
  getIndicatorChart,
  importHealthSamples,
  listIndicatorValues,
} from '@portal/test-support/indicators';
import { listLabReports } from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { createTestClient } from '@portal/test-support/test-backend';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { orphanedFileCleanupJob } from '../src/files/file-jobs.ts';
import { downloadDocument } from './support/stored-documents.ts';
import { installation, readVersion1File, startUpgradedServer } from './support/upgraded-server.ts';

const responses = JSON.parse(await readVersion1File('responses.json'));
const labBundle = JSON.parse(await readVersion1File('lab-bundle.json'));

let server, user;

function openSession({ token, profileId }) {
  return { token, profileId, api: createTestClient(server.url, token) };
}

/** Gives the enclosing suite its own copy of the data of version 1. */
function setUpUpgradedServer() {
  beforeAll(async () => {
    server = await startUpgradedServer();
    user = openSession(installation.user);
  });
  afterAll(() => server.stop());
}

async function fetchJson(path, token) {
  const response = await fetch(server.url + path, {
    headers: { authorization: `Bearer ${token}` },
  });
  return response.json();
}

describe('reading the data of version 1', () => {
  setUpUpgradedServer();

  test.each(Object.keys(responses.patient))('%s returns the same data', async (path) => {
    expect(await fetchJson(path, user.token)).toMatchObject(responses.patient[path]);
  });

  test.each(Object.keys(responses.backOffice))('%s returns the same data', async (path) => {
    const body = await fetchJson(path, server.configuration.BACK_OFFICE_API_KEY);

    expect(body).toMatchObject(responses.backOffice[path]);
  });

  test.each(['Cardiology', 'English'])('search %s finds the stored doctor', async (search) => {
    const { items } = await user.api.callRoute(routes.listDoctors, { query: { search } });

    expect(items).toMatchObject([{ name: 'Işıl Örnek' }]);
  });

  test('a question finds the stored article by a stem', async () => {
    const query = { search: 'Why am I not sleeping?' };

    expect((await user.api.callRoute(routes.listArticles, { query })).items).toHaveLength(1);
  });

  // Heights of 166 and 180 enclose two weights, the 200 has a copy, and 4,000 steps were typed.
  describe.each([
    { type: 'bmi', entryValues: [25, 30.1], dayValues: [30.1, 25] },
    { type: 'glucose', entryValues: [200, 100], dayValues: [150] },
    { type: 'steps', entryValues: [4000, 9000], dayValues: [9000] },
  ])('the stored $type entries follow the current rules', ({ type, entryValues, dayValues }) => {
    test('in the list', async () => {
      const values = await listIndicatorValues(openSession(installation.secondUser), type);

      expect(values).toEqual(entryValues);
    });

    test('in the chart', async () => {
      const chart = await getIndicatorChart(openSession(installation.secondUser), type, 'month');

      expect(chart.points.map((point) => point.value)).toEqual(dayValues);
    });
  });

  test('the morning mean has the stored entry of 08:00 and not that of 13:00', async () => {
    const chart = await getIndicatorChart(openSession(installation.secondUser), 'glucose', 'month');

    expect(chart.statistics).toMatchObject({ morning: { count: 1, mean: 100 }, evening: null });
  });

  test('a call link opens the shared items', async () => {
    const { api } = openSession(installation.callLink);

    expect(
      await api.callRoute(routes.listSharedItems, { params: installation.callLink }),
    ).toMatchObject({
      indicators: [{ type: 'bloodPressure', latest: { value: 128, diastolic: 82 } }],
      documents: [{ category: 'prescription' }],
    });
  });

  test('the token of a deleted account reports the deletion', async () => {
    expect(await fetchJson('/v1/account', installation.deletedUserToken)).toMatchObject({
      code: 'account_deleted',
    });
  });
});

describe('continuing from version 1', () => {
  setUpUpgradedServer();

  test('an emailed sign-in code opens a session', async () => {
    const { token } = await server.publicApi.callRoute(routes.createSession, {
      body: installation.pendingSignIn,
    });

    expect(await fetchJson('/v1/account', token)).toMatchObject(responses.patient['/v1/account']);
  });

  test('an emailed consent code activates the relative', async () => {
    const { profileId, verificationCode } = installation.pendingConsent;

    expect(await confirmConsent({ ...user, profileId }, verificationCode)).toMatchObject({
      consentStatus: 'active',
    });
  });

  test('an emailed revocation link revokes the consent', async () => {
    const { profileId, revocationPath } = installation.relative;

    await fetch(server.url + revocationPath, { method: 'POST' });

    expect(await findProfile({ ...user, profileId })).toMatchObject({ consentStatus: 'revoked' });
  });

  test('a repeated create does not restore a deleted entry', async () => {
    const entry = { id: installation.deletedEntryId, type: 'pulse', value: 200 };

    await expect(createIndicatorEntry(server, user, entry)).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });

  test('a repeated upload does not restore a deleted document', async () => {
    await expect(
      uploadDocument(server, user, { id: installation.deletedDocumentId }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a repeated health store sample is not inserted again', async () => {
    const measuredAt = '2027-01-07T10:00:00.000+03:00';
    const sample = { externalId: 'watch-1#1', type: 'heartRate', value: 71, measuredAt };

    expect(await importHealthSamples(user, [sample])).toMatchObject({ unchangedCount: 1 });
  });
});

describe('importing a lab bundle of version 1 again', () => {
  setUpUpgradedServer();
  beforeAll(() => server.backOffice.callRoute(routes.importFhirBundle, { body: labBundle }));

  test('keeps the same reports', async () => {
    const { items } = responses.patient[`/v1/profiles/${user.profileId}/lab-reports`];

    expect(await listLabReports(user)).toMatchObject(items);
  });

  test('creates no notification', async () => {
    expect(await listInboxItems(user)).toMatchObject(responses.patient['/v1/notifications'].items);
  });
});

describe('running the jobs that version 1 left pending', () => {
  const { paymentId, requestId } = installation.pendingPayment;

  setUpUpgradedServer();
  beforeAll(async () => {
    await server.paymentGateway.charge(paymentId, { requestId, amount: 48_000, currency: 'TRY' });
    await server.clock.advanceTime({ minutes: 10 });
    await server.runDueJobs();
  });

  test('submits the request whose payment succeeded during the upgrade', async () => {
    expect(await getHomeCareRequest(user, { id: requestId })).toMatchObject({
      status: 'submitted',
    });
  });

  test('sends the push that had failed', () => {
    const [{ title, link }] = responses.patient['/v1/notifications'].items;

    expect(server.pushSender.listMessages({ token: installation.deviceToken })).toContainEqual(
      expect.objectContaining({ title, link }),
    );
  });
});

describe('the files of version 1 after the orphan cleanup', () => {
  setUpUpgradedServer();
  beforeAll(() => server.runJob(orphanedFileCleanupJob));

  test.each(installation.documents)(
    'the document with category=$category downloads unchanged',
    async ({ documentId, fileKey }) => {
      const { content } = await downloadDocument(user, { id: documentId });

      expect(content).toEqual(await readVersion1File(`storage/${fileKey}`));
    },
  );
});
