import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { publishFacilityDocument, uploadDocument } from '@portal/test-support/documents';
import { createRelative } from '@portal/test-support/family';
import { createHomeCareRequest, createLabTest } from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { buildCodedConcept, publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);
const patient = await createLinkedPatient(server, user);
const doctor = await createDoctor(server, { name: 'İpek Işık' });
const labTest = await createLabTest(server, { name: 'İdrar kültürü' });

await createAppointment(server, user, { doctor, startsAt: '2027-01-20T10:00:00+03:00' });
await createHomeCareRequest(server, user, {
  testCodes: [labTest.code],
  preferredDate: '2027-01-14',
});
await uploadDocument(server, user, {
  category: 'prescription',
  date: '2026-12-01',
  rxNames: ['metformin'],
});
await publishFacilityDocument(server, patient, { category: 'radiology', date: '2026-12-01' });
await publishLabReport(
  server,
  patient.patientNumber,
  [{ interpretation: [buildCodedConcept('H')] }],
  {
    effectiveDateTime: '2026-11-01T22:30:00Z',
  },
);
const visit = await publishVisit(server, patient, {
  doctorCode: doctor.code,
  date: '2026-10-05',
  summary: 'Migraine',
});
await publishFollowUp(server, visit, { description: 'Baş ağrısı diary', dueDate: '2027-03-01' });

function listTimeline(query = {}, { api, profileId } = user) {
  return api.callRoute(routes.listTimeline, { params: { profileId }, query });
}

test('lists every kind of record by its date in hospital time, latest first', async () => {
  expect((await listTimeline()).items).toMatchObject([
    { kind: 'appointment', date: '2027-01-20', type: 'inPerson', status: 'booked' },
    { kind: 'homeCare', date: '2027-01-14', details: ['İdrar kültürü'] },
    { kind: 'document', date: '2026-12-01' },
    { kind: 'document', date: '2026-12-01' },
    { kind: 'labReport', date: '2026-11-02', title: 'Basic metabolic panel' },
    { kind: 'visit', date: '2026-10-05', details: ['Dr. İpek Işık', 'Migraine'] },
  ]);
});

test('continues on the next page between two records with the same date', async () => {
  const firstPage = await listTimeline({ limit: 3 });
  const lastPage = await listTimeline({ limit: 3, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items]).toEqual((await listTimeline()).items);
});

test.each([
  ['migraine', ['visit']],
  ['IPEK ISIK', ['appointment', 'visit']],
  ['ışık migraine', ['visit']],
  ['glucose', ['labReport']],
  ['Metformin', ['document']],
  ['prescription', ['document']],
  ['reçete', ['document']],
  ['idrar kulturu', ['homeCare']],
  ['diary', ['visit']],
  ['BAŞ AĞRISI', ['visit']],
  ['follow-up', ['visit']],
  ['December 2026', ['document', 'document']],
  ['Aralık 2026', ['document', 'document']],
  ['December 2027', []],
  ['2027', ['appointment', 'homeCare']],
  ['reçete dec', ['document']],
  ['2 KASIM', ['labReport']],
  ['October 5, 2026', ['visit']],
  ['glucose 2', []],
  ['%', []],
])('the search "%s" finds %j', async (search, expectedKinds) => {
  const { items } = await listTimeline({ search });

  expect(items.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('filters by kind', async () => {
  expect((await listTimeline({ kind: 'visit' })).items).toMatchObject([{ kind: 'visit' }]);
});

test("does not list the account holder's records under a relative", async () => {
  const relative = await createRelative(server, user);
  await createLinkedPatient(server, relative);

  expect((await listTimeline({}, relative)).items).toEqual([]);
});

test('rejects a malformed cursor', async () => {
  await expect(listTimeline({ cursor: 'page-2' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('the health summary has the three latest visits, reports and documents', async () => {
  const { recentRecords } = await user.api.callRoute(routes.getHealthOverview, { params: user });

  expect(recentRecords.map(({ kind }) => kind)).toEqual(['document', 'document', 'labReport']);
});

test('the health summary counts each kind of record', async () => {
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
  await createIndicatorEntry(server, user, { type: 'pulse', value: 75 });

  const { counts } = await user.api.callRoute(routes.getHealthOverview, { params: user });

  expect(counts).toEqual({
    immunizations: 0,
    indicatorTypes: 1,
    labReports: 1,
    documents: 2,
    visits: 1,
    plannedFollowUps: 1,
  });
});

test.each([
  ['labReport', { flaggedCount: 1, criticalCount: 0 }],
  ['visit', { followUpDate: '2027-03-01' }],
])('a %s item has %j', async (kind, expected) => {
  expect((await listTimeline({ kind })).items).toMatchObject([expected]);
});
