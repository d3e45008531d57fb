import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { cancelAppointment, createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { cancelHomeCareRequest, createHomeCareRequest } from '@portal/test-support/home-care';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import {
  buildCodedConcept,
  buildQuantity,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createLinkedPatient, unlinkPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const CRITICAL_VALUE = { interpretation: [buildCodedConcept('HH')] };

const server = await getTestServer();
const today = getHospitalDateTime(server.clock.now()).date;

let user, patient;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
});

async function listAgenda({ api } = user) {
  return (await api.callRoute(routes.listAgenda, {})).items;
}

function publishResult({ patientNumber }, observation = {}) {
  return publishLabReport(server, patientNumber, [observation], { effectiveDateTime: today });
}

function markAsRead({ link }) {
  return user.api.callRoute(routes.markNotificationsRead, { body: { link } });
}

describe('a relative with an item of each kind', () => {
  let relative;

  beforeEach(async () => {
    relative = await createRelative(server, user);
    const relativePatient = await createLinkedPatient(server, relative);

    await createAppointment(server, relative);
    await createHomeCareRequest(server, relative);
    await publishFollowUp(server, await publishVisit(server, relativePatient), { dueDate: today });
    await publishResult(relativePatient, CRITICAL_VALUE);
    await publishFacilityDocument(server, relativePatient, { date: today });
  });

  test('has them listed most urgent first', async () => {
    const expectedKinds = ['labReport', 'document', 'followUp', 'homeCare', 'appointment'];

    expect(await listAgenda()).toMatchObject(
      expectedKinds.map((kind) => ({ kind, profileId: relative.profileId })),
    );
  });

  test('has none after revocation', async () => {
    await revokeRelative(relative);

    expect(await listAgenda()).toEqual([]);
  });

  test('has no hospital record after unlinking', async () => {
    await unlinkPatient(server, relative);

    expect(await listAgenda()).toMatchObject([{ kind: 'homeCare' }, { kind: 'appointment' }]);
  });

  test("has none in another account's agenda", async () => {
    expect(await listAgenda(await createSignedInUser(server))).toEqual([]);
  });
});

describe('appointments', () => {
  test.each([
    [7 * 24 * 60, 1],
    [7 * 24 * 60 + 1, 0],
  ])('one that starts in %i minutes gives %i items', async (startsInMinutes, expectedCount) => {
    await createAppointment(server, user, { startsInMinutes });

    expect(await listAgenda()).toHaveLength(expectedCount);
  });

  test('a cancelled one is not listed', async () => {
    await cancelAppointment(user, await createAppointment(server, user));

    expect(await listAgenda()).toEqual([]);
  });

  test.each([
    ['10:29', true],
    ['10:30', false],
  ])("whether a relative's at %s overlaps one of 10:00 to 10:30 is %s", async (time, isOverlap) => {
    const relative = await createRelative(server, user);
    const date = addDays(today, 2);
    await createAppointment(server, user, { startsAt: `${date}T10:00:00+03:00` });
    await createAppointment(server, relative, { startsAt: `${date}T${time}:00+03:00` });

    expect((await listAgenda()).flatMap((item) => item.overlappingProfileIds)).toEqual(
      isOverlap ? [relative.profileId, user.profileId] : [],
    );
  });
});

describe('an unread lab report', () => {
  let report, observation;

  beforeEach(async () => {
    ({
      report,
      observations: [observation],
    } = await publishResult(patient, CRITICAL_VALUE));
  });

  function correctResult() {
    return publishLabResources(server, patient.patientNumber, [
      report,
      { ...observation, status: 'corrected', valueQuantity: buildQuantity(480) },
    ]);
  }

  test('stays first when it is critical and 20 others follow it', async () => {
    await server.clock.advanceTime({ minutes: 1 });
    for (let index = 0; index < 20; index += 1) await publishResult(patient);

    expect((await listAgenda())[0]).toMatchObject({ isCritical: true });
  });

  test('leaves when its link is marked as read', async () => {
    await markAsRead((await listAgenda())[0]);

    expect(await listAgenda()).toEqual([]);
  });

  test('leaves when it is read although its version 1 notification links to the list', async () => {
    await server.database
      .updateTable('notifications')
      .set({ link: `/lab-results?profileId=${user.profileId}` })
      .where('userId', '=', user.userId)
      .execute();

    await markAsRead((await listAgenda())[0]);

    expect(await listAgenda()).toEqual([]);
  });

  test('is listed once after a correction', async () => {
    await correctResult();

    expect(await listAgenda()).toMatchObject([{ isCorrection: false }]);
  });

  test('returns when it is corrected after it was read', async () => {
    await markAsRead((await listAgenda())[0]);

    await correctResult();

    expect(await listAgenda()).toMatchObject([{ isCorrection: true }]);
  });

  test('leaves when it is retracted', async () => {
    await publishLabResources(server, patient.patientNumber, [
      { ...report, status: 'entered-in-error' },
      observation,
    ]);

    expect(await listAgenda()).toEqual([]);
  });
});

describe('follow-ups', () => {
  let doctor, visit;

  beforeEach(async () => {
    doctor = await createDoctor(server);
    visit = await publishVisit(server, patient, { doctorCode: doctor.code });
  });

  test.each([
    ['planned', -1, [{ isOverdue: true }]],
    ['planned', 0, [{ isOverdue: false, appointment: null }]],
    ['planned', 14, [{ isOverdue: false }]],
    ['planned', 15, []],
    ['done', 0, []],
  ])('a %s one that is due in %i days gives %j', async (status, dayOffset, expected) => {
    await publishFollowUp(server, visit, { status, dueDate: addDays(today, dayOffset) });

    expect(await listAgenda()).toMatchObject(expected);
  });

  test('one links to its visit', async () => {
    await publishFollowUp(server, visit, { dueDate: today });
    const [{ id: visitId }] = await listVisits(user);

    expect((await listAgenda())[0].link).toBe(`/visits/${visitId}?profileId=${user.profileId}`);
  });

  test("one is booked when an appointment with the visit's doctor is upcoming", async () => {
    await publishFollowUp(server, visit, { dueDate: today });
    const { id } = await createAppointment(server, user, { doctor, startsInMinutes: 10 * 24 * 60 });

    expect(await listAgenda()).toMatchObject([{ appointment: { id } }]);
  });

  test('one moves with its visit to another patient', async () => {
    const relative = await createRelative(server, user);
    await publishFollowUp(server, visit, { dueDate: today });

    await publishVisit(server, await createLinkedPatient(server, relative), visit);

    expect(await listAgenda()).toMatchObject([{ profileId: relative.profileId }]);
  });
});

test('a cancelled home care request is not listed', async () => {
  await cancelHomeCareRequest(user, await createHomeCareRequest(server, user));

  expect(await listAgenda()).toEqual([]);
});
