import { routes } from '@portal/contract/route-table';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { importCsv } from '../../support/import-requests.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let patient;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
});

function listPage(route, query = {}) {
  return user.api.callRoute(route, { params: { profileId: user.profileId }, query });
}

function retractRecord(route, { code }) {
  return server.backOffice.callRoute(route, { body: { items: [{ code }] } });
}

describe('visits', () => {
  test("a CSV row becomes a visit in hospital time at the doctor's unit", async () => {
    const unit = await createUnit(server);
    const doctor = await createDoctor(server, { unitCode: unit.code });

    await importCsv(
      server,
      'visits',
      [
        'code,patientNumber,doctorCode,date,time,summary,unitCode,appointmentId',
        `V-1,${patient.patientNumber},${doctor.code},2027-01-04,09:30,"Migraine, without aura",,`,
      ].join('\n'),
    );

    expect(await listVisits(user)).toMatchObject([
      {
        visitedAt: '2027-01-04T09:30:00+03:00',
        summary: 'Migraine, without aura',
        unit: { name: unit.name },
      },
    ]);
  });

  test('pages run from the latest to the oldest', async () => {
    for (const date of ['2026-02-01', '2026-03-01', '2026-01-01'])
      await publishVisit(server, patient, { date, summary: date });

    const firstPage = await listPage(routes.listVisits, { limit: 2 });
    const secondPage = await listPage(routes.listVisits, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ summary }) => summary)).toEqual([
      '2026-03-01',
      '2026-02-01',
      '2026-01-01',
    ]);
  });

  test("another patient's visit is not found", async () => {
    await publishVisit(server, patient);
    const [{ id: visitId }] = await listVisits(user);
    const otherUser = await createSignedInUser(server);
    await createLinkedPatient(server, otherUser);

    await expect(
      otherUser.api.callRoute(routes.getVisit, {
        params: { profileId: otherUser.profileId, visitId },
      }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each(['patientNumber', 'doctorCode', 'unitCode'])(
    'reports an unknown %s by row',
    async (field) => {
      const visit = await publishVisit(server, patient);
      const items = [visit, { ...visit, code: 'other', [field]: 'unknown' }];

      await expect(
        server.backOffice.callRoute(routes.importVisits, { body: { items } }),
      ).rejects.toMatchObject({ errors: [{ row: 2, field }] });
    },
  );

  test('a correction replaces the visit', async () => {
    const visit = await publishVisit(server, patient);

    await publishVisit(server, patient, { ...visit, summary: 'Corrected' });

    expect(await listVisits(user)).toMatchObject([{ summary: 'Corrected' }]);
  });

  test('moving a visit publishes a live event to its previous patient', async () => {
    const visit = await publishVisit(server, patient);
    const { messages } = await openLiveEventSocket(server, user.token);

    await publishVisit(server, await publishPatient(server), visit);

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic: 'visits', profileId: user.profileId });
  });

  test('retraction removes a visit that has a follow-up', async () => {
    const visit = await publishVisit(server, patient);
    await publishFollowUp(server, visit);

    await retractRecord(routes.retractVisits, visit);

    expect(await listVisits(user)).toEqual([]);
  });

  test('retraction refuses an unknown code', async () => {
    await expect(retractRecord(routes.retractVisits, { code: 'unknown' })).rejects.toMatchObject({
      errors: [{ row: 1, field: 'code' }],
    });
  });
});

describe('documents', () => {
  test('a visit lists its own documents only', async () => {
    const visit = await publishVisit(server, patient);
    await publishFacilityDocument(server, patient, { visitCode: visit.code, note: 'ECG' });
    await publishFacilityDocument(server, patient, { note: 'Unrelated' });

    expect(await listVisits(user)).toMatchObject([{ documents: [{ note: 'ECG' }] }]);
  });

  test("a moved visit does not show its previous patient's documents", async () => {
    const previousPatient = await publishPatient(server);
    const visit = await publishVisit(server, previousPatient);
    await publishFacilityDocument(server, previousPatient, { visitCode: visit.code });

    await publishVisit(server, patient, visit);

    expect(await listVisits(user)).toMatchObject([{ documents: [] }]);
  });
});

describe('follow-ups', () => {
  let visit;
  beforeEach(async () => {
    visit = await publishVisit(server, patient);
  });

  test.each([
    { status: 'planned', dueDate: '2027-01-11', isOverdue: false },
    { status: 'planned', dueDate: '2027-01-10', isOverdue: true },
    { status: 'done', dueDate: '2027-01-10', isOverdue: false },
    { status: 'missed', dueDate: '2027-01-10', isOverdue: false },
  ])('$status and due $dueDate has isOverdue=$isOverdue on 2027-01-11', async (expected) => {
    await publishFollowUp(server, visit, { status: expected.status, dueDate: expected.dueDate });

    expect(await listVisits(user)).toMatchObject([{ followUps: [expected] }]);
  });

  test('pages run from the earliest due date', async () => {
    for (const dueDate of ['2027-03-01', '2027-04-01', '2027-02-01'])
      await publishFollowUp(server, visit, { dueDate });

    const firstPage = await listPage(routes.listPlannedFollowUps, { limit: 2 });
    const secondPage = await listPage(routes.listPlannedFollowUps, {
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...secondPage.items].map(({ dueDate }) => dueDate)).toEqual([
      '2027-02-01',
      '2027-03-01',
      '2027-04-01',
    ]);
  });

  test('the planned list omits a follow-up that is set to done', async () => {
    const followUp = await publishFollowUp(server, visit);

    await publishFollowUp(server, visit, { ...followUp, status: 'done' });

    expect(await listPage(routes.listPlannedFollowUps)).toMatchObject({ items: [] });
  });

  test("the planned list omits another patient's follow-up", async () => {
    await publishFollowUp(server, await publishVisit(server, await publishPatient(server)));

    expect(await listPage(routes.listPlannedFollowUps)).toMatchObject({ items: [] });
  });

  test('retraction removes a follow-up from its visit', async () => {
    await retractRecord(routes.retractFollowUps, await publishFollowUp(server, visit));

    expect(await listVisits(user)).toMatchObject([{ followUps: [] }]);
  });
});
