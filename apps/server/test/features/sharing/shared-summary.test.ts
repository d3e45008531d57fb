import { createLinkedUser, listAccessLog } from '@portal/test-support/access-log';
import { createClinicalItem, publishClinicalItem } from '@portal/test-support/clinical-lists';
import { createCaregiver, revokeRelative } from '@portal/test-support/family';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { readSummary } from '../health-summary/summary-fixtures.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();

let patient, call;
beforeEach(async () => {
  patient = await createLinkedUser(server);
  call = await createOpenCall(server, patient);
});

/** Returns the clinician's URL. */
async function shareSummary(user = patient) {
  await saveSharingSelection({ ...call, user }, { summaryPeriod: 'month' });
  return (await call.clinician.listSharedItems()).summaries[0].url;
}

async function fetchText(url: string) {
  return (await readSummary(await fetch(url))).text;
}

test('has the period that the patient chose', async () => {
  expect(await fetchText(await shareSummary())).toContain('Period: 13 Dec 2026');
});

test('has an allergy that was added after sharing', async () => {
  const url = await shareSummary();

  await createClinicalItem(patient, 'allergy', { name: 'Latex' });

  expect(await fetchText(url)).toContain('Latex');
});

test("has the clinician's language", async () => {
  expect(await fetchText(`${await shareSummary()}&language=tr`)).toContain('Sağlık özeti');
});

test("a caregiver's summary omits a selfOnly medicine", async () => {
  await publishClinicalItem(server, patient, 'medication', { selfOnly: true });

  const url = await shareSummary(await createCaregiver(server, patient));

  expect(await fetchText(url)).toContain('Current medicines None recorded');
});

test("a caregiver's selection does not open the patient's own summary", async () => {
  const caregiver = await createCaregiver(server, patient);
  const url = await shareSummary(caregiver);

  const response = await fetch(url.replace(caregiver.profileId, patient.profileId));

  expect(response.status).toBe(404);
});

test('is refused after withdrawal', async () => {
  const url = await shareSummary();

  await saveSharingSelection(call, {});

  expect((await fetch(url)).status).toBe(404);
});

test("is refused after the caregiver's consent is revoked", async () => {
  const caregiver = await createCaregiver(server, patient);
  const url = await shareSummary(caregiver);

  await revokeRelative(caregiver);

  expect((await fetch(url)).status).toBe(404);
});

test("logs the clinician's download", async () => {
  await fetchText(await shareSummary());

  expect(await listAccessLog(patient, 'staff')).toContainEqual(
    expect.objectContaining({ actorKind: 'clinician', recordKind: 'healthSummary' }),
  );
});
