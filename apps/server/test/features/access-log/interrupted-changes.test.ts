import { routes } from '@portal/contract/route-table';
import { createLinkedUser, listNewEntries } from '@portal/test-support/access-log';
import { createCaregiver } from '@portal/test-support/family';
import { changeHomeCareStatus, createHomeCareRequest } from '@portal/test-support/home-care';
import { linkPatient, unlinkPatient } from '@portal/test-support/patients';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { interruptedChangeJob } from '../../../src/features/access-log/access-log-jobs.ts';
import { createDedicatedServer } from '../../support/test-server.ts';

const server = await createDedicatedServer();

let patient, caregiver;
beforeEach(async () => {
  patient = await createLinkedUser(server);
  caregiver = await createCaregiver(server, patient);
});

/** Fails the request after its change is committed and before its entry is stored. */
async function interruptChange(sendRequest) {
  const alterLog = (clause) =>
    sql.raw(`alter table access_log_entries ${clause}`).execute(server.database);

  await alterLog('add constraint refuse_insert check (false) not valid');
  await expect(sendRequest()).rejects.toMatchObject({ code: 'internal_error' });
  await alterLog('drop constraint refuse_insert');
}

function listRecoveredEntries() {
  return listNewEntries(patient, async () => {
    await server.clock.advanceTime({ minutes: 11 });
    await server.runJob(interruptedChangeJob);
  });
}

test('an interrupted change is logged with the time of its request', async () => {
  const requestTime = server.clock.now().getTime();
  await interruptChange(() => unlinkPatient(server, caregiver));

  const entries = await listRecoveredEntries();

  expect(entries.map(({ occurredAt }) => Date.parse(occurredAt))).toEqual([requestTime]);
});

test('an interrupted link is logged for the linked patient', async () => {
  await unlinkPatient(server, caregiver);

  await interruptChange(() => linkPatient(server, caregiver, patient));

  expect(await listRecoveredEntries()).toMatchObject([{ action: 'change' }]);
});

test('an interrupted change whose path names no record is logged', async () => {
  const body = { phone: (await caregiver.api.callRoute(routes.getAccount, {})).phone };

  await interruptChange(() => server.backOffice.callRoute(routes.releasePhoneNumber, { body }));

  expect(await listRecoveredEntries()).toMatchObject([{ action: 'change' }]);
});

test('a completed change is not logged again', async () => {
  await unlinkPatient(server, caregiver);

  expect(await listRecoveredEntries()).toEqual([]);
});

test('a refused change is not logged later', async () => {
  const request = await createHomeCareRequest(server, patient);

  await expect(changeHomeCareStatus(server, request, 'completed')).rejects.toMatchObject({
    code: 'invalid_status_transition',
  });

  expect(await listRecoveredEntries()).toEqual([]);
});
