import { routes } from '@portal/contract/route-table';
import { createCaregiver } from '@portal/test-support/family';
import { createLabTest, orderFollowUpTests } from '@portal/test-support/home-care';
import { publishAppointment } from '@portal/test-support/hospital-appointments';
import { listInboxItems } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listPlannedFollowUps, listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { followUpReminderJob } from '../../../src/features/visits/follow-ups/reminder-jobs.ts';
import { listFeedEvents } from '../../support/feed-events.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall, setClockTime } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();
const testCodes = [(await createLabTest(server)).code];

let user, patient, call, body;

beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
  call = await createOpenCall(server, user);
  body = {
    id: crypto.randomUUID(),
    dueDate: '2027-01-15',
    description: 'Thyroid check',
    testCodes,
  };
});

function addFollowUp(changes = {}, { api, params } = call.clinician) {
  return api.callRoute(routes.addCallFollowUp, { params, body: { ...body, ...changes } });
}

function addFromBackOffice(api, appointmentId = call.appointment.id) {
  return api.callRoute(routes.addCallFollowUpAsBackOffice, { params: { appointmentId }, body });
}

function removeFollowUp({ api, params } = call.clinician) {
  return api.callRoute(routes.removeCallFollowUp, { params: { ...params, followUpId: body.id } });
}

function publishCallVisit() {
  return publishVisit(server, patient, {
    appointmentId: call.appointment.id,
    date: '2027-01-11',
    summary: 'Goitre',
  });
}

describe('an added follow-up', () => {
  beforeEach(() => addFollowUp());

  test('can be ordered by the patient', async () => {
    expect(await listPlannedFollowUps(user)).toMatchObject([
      { description: 'Thyroid check', canOrderTests: true },
    ]);
  });

  test('does not count the call itself as its appointment', async () => {
    expect(await listPlannedFollowUps(user)).toMatchObject([{ appointment: null }]);
  });

  test('notifies the patient once when it is due within a week', async () => {
    await server.runJob(followUpReminderJob);

    expect(await listInboxItems(user)).toMatchObject([{ type: 'follow-up-reminder' }]);
  });

  test('has one feed event when the request is repeated', async () => {
    await addFollowUp();

    expect(await listFeedEvents(server, 'code', body.id)).toMatchObject([
      { type: 'followUpAdded', actor: { kind: 'clinician' }, data: { testCodes } },
    ]);
  });

  test("is in the patient's access log", async () => {
    const input = { params: { profileId: user.profileId }, query: {} };

    expect((await user.api.callRoute(routes.listAccessLog, input)).items).toContainEqual(
      expect.objectContaining({ actorKind: 'clinician', action: 'change', recordKind: 'visits' }),
    );
  });

  test('belongs to the visit that the hospital publishes later', async () => {
    await publishCallVisit();

    expect(await listVisits(user)).toMatchObject([
      { summary: 'Goitre', followUps: [{ id: body.id }] },
    ]);
  });

  test('leaves no visit when it is removed', async () => {
    await removeFollowUp();

    expect(await listVisits(user)).toEqual([]);
  });

  test('cannot be removed once it is ordered', async () => {
    await orderFollowUpTests(server, user, (await listPlannedFollowUps(user))[0]);

    await expect(removeFollowUp()).rejects.toMatchObject({ code: 'follow_up_ordered' });
  });

  test("cannot be removed with another call's link", async () => {
    await removeFollowUp((await createOpenCall(server)).clinician);

    expect(await listPlannedFollowUps(user)).toHaveLength(1);
  });
});

test('joins a visit that the hospital has already published', async () => {
  await publishCallVisit();

  await addFollowUp();

  expect(await listVisits(user)).toMatchObject([
    { summary: 'Goitre', followUps: [{ id: body.id }] },
  ]);
});

describe('after the hospital makes the call selfOnly', () => {
  let caregiver;

  beforeEach(async () => {
    caregiver = await createCaregiver(server, patient);
    await addFollowUp();
    await publishAppointment(server, patient, {
      appointmentId: call.appointment.id,
      doctorCode: call.appointment.doctor.code,
      kind: 'video',
      date: '2027-01-11',
      startTime: '10:00',
      endTime: '10:20',
      selfOnly: true,
    });
  });

  test('a caregiver no longer sees its follow-up', async () => {
    expect(await listPlannedFollowUps(caregiver)).toEqual([]);
  });

  test('publishing the visit without selfOnly keeps it hidden', async () => {
    await publishCallVisit();

    expect(await listPlannedFollowUps(caregiver)).toEqual([]);
  });
});

describe('a selfOnly visit of the same doctor and day, without appointmentId', () => {
  let caregiver;
  beforeEach(async () => {
    caregiver = await createCaregiver(server, patient);
  });

  function publishSelfOnlyVisit() {
    const doctorCode = call.appointment.doctor.code;
    return publishVisit(server, patient, { doctorCode, date: '2027-01-11', selfOnly: true });
  }

  test('hides an earlier follow-up from a caregiver', async () => {
    await addFollowUp();

    await publishSelfOnlyVisit();

    expect(await listPlannedFollowUps(caregiver)).toEqual([]);
  });

  test('hides a later follow-up from a caregiver', async () => {
    await publishSelfOnlyVisit();

    await addFollowUp();

    expect(await listPlannedFollowUps(caregiver)).toEqual([]);
  });
});

test('is refused before the call opens', async () => {
  await setClockTime(server, '09:49:00');

  await expect(addFollowUp()).rejects.toMatchObject({ code: 'call_not_open' });
});

test('is refused for a patient without a hospital record', async () => {
  const { clinician } = await createOpenCall(server);

  await expect(addFollowUp({}, clinician)).rejects.toMatchObject({ code: 'patient_not_linked' });
});

test.each([{ dueDate: '2027-01-10' }, { testCodes: ['TYPO'] }])('refuses %j', async (changes) => {
  await expect(addFollowUp(changes)).rejects.toMatchObject({ code: 'invalid_request' });
});

test("a clinician cannot add one to another doctor's call", async () => {
  const { api } = await createStaffMember(server, ['clinician']);

  await expect(addFromBackOffice(api)).rejects.toMatchObject({ code: 'not_found' });
});
