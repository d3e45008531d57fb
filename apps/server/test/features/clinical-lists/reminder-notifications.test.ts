import { routes } from '@portal/contract/route-table';
import {
  createClinicalItem,
  listClinicalItems,
  publishClinicalItem,
} from '@portal/test-support/clinical-lists';
import { createCaregiver, revokeRelative } from '@portal/test-support/family';
import { saveReminder } from '@portal/test-support/medication-reminders';
import { unlinkPatient } from '@portal/test-support/patients';
import { beforeEach, expect, test } from 'vitest';
import { importJson } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';
import { buildResource } from './clinical-resources.ts';

// Today is 2027-01-11.
const server = await getTestServer();

let user, code, medication;
beforeEach(async () => {
  user = await createLabUser(server);
  ({ code } = await publishClinicalItem(server, user, 'medication', { name: 'Warfarin' }));
  [medication] = await listClinicalItems(user, 'medication');
  await saveReminder(user, medication);
});

function correctMedication(fields) {
  return publishClinicalItem(server, user, 'medication', { code, name: 'Warfarin', ...fields });
}

async function listInboxItems({ api } = user) {
  return (await api.callRoute(routes.listNotifications, { query: {} })).items;
}

function buildRemovalItem({ profileId }) {
  return {
    title: 'A medicine reminder has ended',
    body: expect.not.stringMatching(/Warfarin|Ramipril/),
    link: `/clinical-lists/medication?profileId=${profileId}`,
  };
}

test.each([
  [{ status: 'onHold' }, 'Its reminder has ended.'],
  [{ endDate: '2027-01-10' }, 'Its name, dosage or dates have changed.'],
  [{ startDate: '2027-02-01' }, 'Its name, dosage or dates have changed.'],
  [{ dosage: 'Once a week' }, 'Its name, dosage or dates have changed.'],
])('the change %o notifies with "%s"', async (fields, expected) => {
  await correctMedication(fields);

  expect(await listInboxItems()).toMatchObject([
    { body: expect.stringContaining(`Warfarin\n${expected}`) },
  ]);
});

test('a new name, which can have another strength, notifies', async () => {
  await correctMedication({ name: 'Warfarin 10 mg' });

  expect(await listInboxItems()).toMatchObject([{ type: 'medication-changed' }]);
});

test('a change of the note creates no notification', async () => {
  await correctMedication({ note: 'Reviewed' });

  expect(await listInboxItems()).toEqual([]);
});

test('a retraction in a collection notifies without naming the medicine', async () => {
  await correctMedication({ status: 'enteredInError' });

  expect(await listInboxItems()).toMatchObject([buildRemovalItem(user)]);
});

test('a retraction in a bundle notifies without naming the medicine', async () => {
  await user.publishResources(buildResource('MedicationRequest'));
  const [ramipril] = await listClinicalItems(user, 'medication');
  await saveReminder(user, ramipril);

  await user.publishResources(buildResource('MedicationRequest', { status: 'entered-in-error' }));

  expect(await listInboxItems()).toMatchObject([buildRemovalItem(user)]);
});

test('selfOnly gives a caregiver the same notification as a retraction', async () => {
  const caregiver = await createCaregiver(server, user);
  await saveReminder(caregiver, medication);

  await correctMedication({ selfOnly: true });

  expect(await listInboxItems(caregiver)).toMatchObject([buildRemovalItem(caregiver)]);
});

test('a revocation notifies a caregiver who has a reminder', async () => {
  const caregiver = await createCaregiver(server, user);
  await saveReminder(caregiver, medication);

  await revokeRelative(caregiver);

  expect(await listInboxItems(caregiver)).toMatchObject([
    { body: expect.stringContaining('Your access to a relative has ended'), link: '/family' },
  ]);
});

test('a revocation does not notify a caregiver who has no reminder', async () => {
  const caregiver = await createCaregiver(server, user);

  await revokeRelative(caregiver);

  expect(await listInboxItems(caregiver)).toEqual([]);
});

test.each([
  ['staff', () => unlinkPatient(server, user)],
  [
    'an import with another birthDate',
    () =>
      importJson(server, 'patients', [
        { patientNumber: user.patientNumber, birthDate: '1950-02-03' },
      ]),
  ],
])('an unlink by %s notifies without naming the medicine', async (_label, unlinkProfile) => {
  await unlinkProfile();

  expect(await listInboxItems()).toMatchObject([buildRemovalItem(user)]);
});

test('a repeated unlink notifies once', async () => {
  await unlinkPatient(server, user);
  await unlinkPatient(server, user);

  expect(await listInboxItems()).toHaveLength(1);
});

test('an unlink does not notify of a medicine that the user added', async () => {
  const otherUser = await createLabUser(server);
  await saveReminder(otherUser, await createClinicalItem(otherUser, 'medication'));

  await unlinkPatient(server, otherUser);

  expect(await listInboxItems(otherUser)).toEqual([]);
});
