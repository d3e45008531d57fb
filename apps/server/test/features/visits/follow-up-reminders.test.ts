import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createCaregiver } from '@portal/test-support/family';
import {
  createLabTest,
  orderFollowUpTests,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listPlannedFollowUps, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { followUpReminderJob } from '../../../src/features/visits/follow-ups/reminder-jobs.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const testCodes = [(await createLabTest(server)).code];

let user, patient, doctor, visit, followUp;

beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
  doctor = await createDoctor(server);
  visit = await publishVisit(server, patient, { doctorCode: doctor.code });
  followUp = await publishFollowUp(server, visit, { dueDate: '2027-01-18' });
});

const changeFollowUp = (changes) => publishFollowUp(server, visit, { ...followUp, ...changes });

async function runAndListReminders(profile = user) {
  await server.runJob(followUpReminderJob);
  return (await listInboxItems(profile)).filter(({ type }) => type === 'follow-up-reminder');
}

test.each([
  ['2027-01-19', 0],
  ['2027-01-18', 1],
  ['2027-01-11', 1],
  ['2027-01-10', 0],
])('on 11 January, dueDate=%s has %i reminders', async (dueDate, expectedCount) => {
  await changeFollowUp({ dueDate });

  expect(await runAndListReminders()).toHaveLength(expectedCount);
});

test('is sent once', async () => {
  await runAndListReminders();

  await server.clock.advanceTime({ days: 1 });

  expect(await runAndListReminders()).toHaveLength(1);
});

test('its push has the date but not the description', async () => {
  const device = await registerDevice(user);

  await runAndListReminders();

  expect(server.pushSender.listMessages(device)).toMatchObject([
    { body: 'Due: Monday, 18 January 2027' },
  ]);
});

test.each([{ status: 'done' }, { dueDate: '2027-03-01' }])(
  'disappears after the change %j',
  async (changes) => {
    await runAndListReminders();

    await changeFollowUp(changes);

    expect(await runAndListReminders()).toEqual([]);
  },
);

test.each([
  [false, 1],
  [true, 0],
])('with selfOnly=%s, a caregiver gets %i', async (selfOnly, expectedCount) => {
  const caregiver = await createCaregiver(server, patient);

  await publishVisit(server, patient, { ...visit, selfOnly });

  expect(await runAndListReminders(caregiver)).toHaveLength(expectedCount);
});

test('is not sent when an appointment with the doctor is booked', async () => {
  await createAppointment(server, user, { doctor });

  expect(await runAndListReminders()).toEqual([]);
});

test('is sent despite an appointment while tests can be ordered', async () => {
  await createAppointment(server, user, { doctor });

  await changeFollowUp({ testCodes });

  expect(await runAndListReminders()).toHaveLength(1);
});

describe("after a caregiver's order of the tests", () => {
  let caregiver, request;

  beforeEach(async () => {
    caregiver = await createCaregiver(server, patient);
    await changeFollowUp({ testCodes });
    const [plannedFollowUp] = await listPlannedFollowUps(caregiver);
    request = await orderFollowUpTests(server, caregiver, plannedFollowUp);
  });

  test('is sent while the order is unpaid', async () => {
    expect(await runAndListReminders()).toHaveLength(1);
  });

  test('is not sent once the order is paid', async () => {
    await payHomeCareRequest(caregiver, request);

    expect(await runAndListReminders()).toEqual([]);
  });
});
