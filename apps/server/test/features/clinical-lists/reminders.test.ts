import { routes } from '@portal/contract/route-table';
import {
  createClinicalItem,
  listClinicalItems,
  publishClinicalItem,
  updateClinicalItem,
} from '@portal/test-support/clinical-lists';
import {
  confirmConsent,
  createCaregiver,
  createRelative,
  requestConsentCode,
  revokeRelative,
} from '@portal/test-support/family';
import { publishLabResources } from '@portal/test-support/lab-results';
import { getDoseHistory, saveDose, saveReminder } from '@portal/test-support/medication-reminders';
import { mergePatients, publishPatient, unlinkPatient } from '@portal/test-support/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../support/fake-clock.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';
import { buildResource } from './clinical-resources.ts';

// It is 2027-01-11T06:00:00Z.
const server = await getTestServer();

let user, code, medication;
beforeEach(async () => {
  await server.clock.setTime(TEST_START_TIME);
  user = await createLabUser(server);
  ({ code } = await publishClinicalItem(server, user, 'medication'));
  [medication] = await listClinicalItems(user, 'medication');
});

function correctMedication(fields) {
  return publishClinicalItem(server, user, 'medication', { code, ...fields });
}

async function listReminders(profile = user) {
  return (await getDoseHistory(profile)).reminders;
}

async function listDoses(profile = user) {
  return (await getDoseHistory(profile)).doses;
}

describe('a reminder', () => {
  test.each([
    [{ endDate: '2027-03-01' }, '2027-01-11'],
    [{ times: ['09:00'] }, '2027-01-12'],
  ])('that is saved a day later with %o counts doses from %s', async (changes, expectedDate) => {
    await saveReminder(user, medication);
    await server.clock.advanceTime({ days: 1 });

    const { reminders } = await saveReminder(user, medication, changes);

    expect(reminders).toMatchObject([{ changedAt: expect.stringContaining(expectedDate) }]);
  });

  test('does not return when the user starts an ended course again', async () => {
    const item = await createClinicalItem(user, 'medication', { endDate: '2027-01-11' });
    await saveReminder(user, item);
    await server.clock.advanceTime({ days: 1 });

    await updateClinicalItem(user, item, { endDate: null });

    expect(await listReminders()).toEqual([]);
  });

  test('is not derived from a prescription', async () => {
    const timing = { repeat: { period: 1, periodUnit: 'd', timeOfDay: ['08:00:00'] } };
    await user.publishResources(
      buildResource('MedicationRequest', { dosageInstruction: [{ timing }] }),
    );

    expect(await listReminders()).toEqual([]);
  });

  test('has each time once, in order', async () => {
    await saveReminder(user, medication, { times: ['21:00', '08:00', '21:00'] });

    expect(await listReminders()).toMatchObject([{ times: ['08:00', '21:00'] }]);
  });

  test.each([{ status: 'stopped' }, { endDate: '2027-01-10' }])(
    'is refused for a medicine with %o',
    async (fields) => {
      await correctMedication(fields);

      await expect(saveReminder(user, medication)).rejects.toMatchObject({
        code: 'medication_not_active',
      });
    },
  );

  test.each(['stopped', 'onHold', 'enteredInError'])(
    'does not return when a medicine that was %s is active again',
    async (status) => {
      await saveReminder(user, medication);
      await correctMedication({ status });

      await correctMedication({ status: 'active' });

      expect(await listReminders()).toEqual([]);
    },
  );

  test('ends when the user stops the medicine', async () => {
    const ownMedication = await createClinicalItem(user, 'medication');
    await saveReminder(user, ownMedication);

    await updateClinicalItem(user, ownMedication, { status: 'stopped' });

    expect(await listReminders()).toEqual([]);
  });

  test("for the hospital's medicine ends when the profile is unlinked", async () => {
    await saveReminder(user, medication);

    await unlinkPatient(server, user);

    expect(await listReminders()).toEqual([]);
  });

  test('does not return when a revoked consent is renewed', async () => {
    const relative = await createRelative(server, user);
    await saveReminder(relative, await createClinicalItem(relative, 'medication'));
    await revokeRelative(relative);

    await confirmConsent(relative, await requestConsentCode(server, relative, relative.email));

    expect(await listReminders(relative)).toEqual([]);
  });

  test('leaves its doses in the history when it is deleted', async () => {
    await saveReminder(user, medication);
    await saveDose(server, user, medication);

    await user.api.callRoute(routes.deleteMedicationReminder, {
      params: { profileId: user.profileId, clinicalItemId: medication.id },
    });

    expect(await getDoseHistory(user)).toMatchObject({
      reminders: [],
      doses: [{ status: 'taken' }],
    });
  });

  test('moves with its doses to the copy of a medicine that a merge keeps', async () => {
    const duplicate = await publishPatient(server);
    const laterVersion = buildResource('MedicationRequest', { authoredOn: '2027-01-05' });
    await user.publishResources(buildResource('MedicationRequest', { authoredOn: '2027-01-04' }));
    const [earlierCopy] = await listClinicalItems(user, 'medication');
    await saveReminder(user, earlierCopy);
    await saveDose(server, user, earlierCopy);
    await publishLabResources(server, duplicate.patientNumber, [laterVersion]);
    await mergePatients(server, user, duplicate);

    await user.publishResources(laterVersion);

    const [{ id }] = await listClinicalItems(user, 'medication');
    expect(id).not.toBe(earlierCopy.id);
    expect(await getDoseHistory(user)).toMatchObject({
      reminders: [{ medication: { id } }],
      doses: [{ medicationId: id }],
    });
  });

  test('ends when the copy that a merge keeps is stopped', async () => {
    const duplicate = await publishPatient(server);
    const stoppedVersion = buildResource('MedicationRequest', {
      authoredOn: '2027-01-05',
      status: 'stopped',
    });
    await user.publishResources(buildResource('MedicationRequest', { authoredOn: '2027-01-04' }));
    const [activeCopy] = await listClinicalItems(user, 'medication');
    await saveReminder(user, activeCopy);
    await publishLabResources(server, duplicate.patientNumber, [stoppedVersion]);
    await mergePatients(server, user, duplicate);

    await user.publishResources(stoppedVersion);

    expect(await listReminders()).toEqual([]);
  });
});

describe('a dose', () => {
  test('keeps the name under which it was marked', async () => {
    await saveDose(server, user, medication);

    await correctMedication({ name: 'Ramipril 10 mg' });

    expect(await listDoses()).toMatchObject([{ name: medication.name }]);
  });

  const TAKEN = { status: 'taken', recordedAt: '2027-01-11T05:01:00Z' };
  const SKIPPED = { status: 'skipped', recordedAt: '2027-01-11T05:02:00Z' };
  const CLEARED = { status: 'cleared', recordedAt: '2027-01-11T06:00:00Z', isCorrection: true };

  test.each([
    ['a repeated request', [TAKEN, TAKEN], ['taken']],
    ['a Skip on a second phone', [TAKEN, SKIPPED], ['taken']],
    ['a Taken that arrives after that Skip', [SKIPPED, TAKEN], ['taken']],
    ['a correction', [TAKEN, { ...SKIPPED, isCorrection: true }], ['skipped']],
    ['a repeat from before an undo', [TAKEN, CLEARED, TAKEN], []],
    [
      'the undo of a record from a fast clock',
      [{ ...TAKEN, recordedAt: '2027-02-01T00:00:00Z' }, CLEARED],
      [],
    ],
  ])('has the expected status after %s', async (_description, requests, expected) => {
    for (const request of requests) await saveDose(server, user, medication, request);

    expect((await listDoses()).map(({ status }) => status)).toEqual(expected);
  });

  test('is accepted after its medicine was stopped', async () => {
    await correctMedication({ status: 'stopped' });

    await saveDose(server, user, medication);

    expect(await listDoses()).toHaveLength(1);
  });

  test('leaves the history after 30 days', async () => {
    await saveDose(server, user, medication, { date: '2026-12-11' });
    await saveDose(server, user, medication, { date: '2026-12-13' });

    expect(await listDoses()).toMatchObject([{ date: '2026-12-13' }]);
  });
});

describe('a caregiver with another account', () => {
  let caregiver;
  beforeEach(async () => {
    caregiver = await createCaregiver(server, user);
  });

  test('has reminder times of their own', async () => {
    await saveReminder(user, medication, { times: ['08:00'] });
    await saveReminder(caregiver, medication, { times: ['08:30'] });

    expect(await listReminders(user)).toMatchObject([{ times: ['08:00'] }]);
  });

  test('is notified of a stop if they have a reminder, unlike a patient without one', async () => {
    await saveReminder(caregiver, medication);

    await correctMedication({ status: 'stopped' });

    const inboxes = await Promise.all(
      [caregiver, user].map(({ api }) => api.callRoute(routes.listNotifications, { query: {} })),
    );
    expect(inboxes).toMatchObject([
      { items: [{ type: 'medication-changed', body: expect.stringContaining(medication.name) }] },
      { items: [] },
    ]);
  });

  test("sees who recorded a dose of the hospital's medicine", async () => {
    await saveDose(server, user, medication);

    expect(await listDoses(caregiver)).toMatchObject([{ status: 'taken', recordedBy: user.name }]);
  });

  test('leaves a recorded dose taken after a revocation', async () => {
    await saveDose(server, caregiver, medication);

    await revokeRelative(caregiver);

    expect(await listDoses(user)).toMatchObject([{ status: 'taken' }]);
  });

  test('gets a live event for that dose', async () => {
    const { messages } = await openLiveEventSocket(server, caregiver.token);

    await saveDose(server, user, medication);

    await expect
      .poll(() => messages.at(-1))
      .toMatchObject({ topic: 'doses', profileId: caregiver.profileId });
  });

  test("cannot clear the patient's record", async () => {
    await saveDose(server, user, medication);

    await saveDose(server, caregiver, medication, { status: 'cleared', isCorrection: true });

    expect(await listDoses(user)).toMatchObject([{ status: 'taken', recordedBy: null }]);
  });

  test('sees no dose of a medicine that the patient added', async () => {
    await saveDose(server, user, await createClinicalItem(user, 'medication'));

    expect(await listDoses(caregiver)).toEqual([]);
  });

  test('loses the reminder and the doses of a medicine that becomes selfOnly', async () => {
    await saveReminder(caregiver, medication);
    await saveDose(server, caregiver, medication);

    await correctMedication({ selfOnly: true });

    expect(await getDoseHistory(caregiver)).toMatchObject({ reminders: [], doses: [] });
  });
});

describe("another person's dose", () => {
  test('does not return when its unlinked recorder ends the consent', async () => {
    const caregiver = await createCaregiver(server, user);
    await saveDose(server, caregiver, medication);
    await unlinkPatient(server, caregiver);

    await revokeRelative(caregiver);

    expect(await listDoses()).toEqual([]);
  });

  test('does not follow a medicine that is corrected to another patient', async () => {
    const otherUser = await createLabUser(server);
    const caregiver = await createCaregiver(server, user);
    await saveDose(server, caregiver, medication);
    await revokeRelative(caregiver);

    await publishClinicalItem(server, otherUser, 'medication', { code });

    expect(await listDoses(otherUser)).toEqual([]);
  });
});
