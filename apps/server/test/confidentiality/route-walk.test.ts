import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import { createSlot, getAppointment } from '@portal/test-support/appointments';
import { replyToConversation, startConversation } from '@portal/test-support/conversations';
import { createDoctor, createUnit, getDirectoryEntry } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import { requestEarlierTime } from '@portal/test-support/waitlist';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { readSummary } from '../features/health-summary/summary-fixtures.ts';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { readZipFiles } from '../support/record-export.ts';
import { getTestServer } from '../support/test-server.ts';
import { publishRecordSet, TODAY } from './record-set.ts';
import {
  READS_WITHOUT_RECORDS,
  ROUTES_WITH_OTHER_CREDENTIALS,
  ROUTES_WITH_OWN_TEST,
  WRITES_WITHOUT_RECORDS,
} from './route-lists.ts';

const SELF_ONLY = { selfOnly: true };
const UNKNOWN_ID = crypto.randomUUID();

const PATIENT_ROUTE_NAMES = Object.keys(routes).filter(
  (name) => !['backOffice', 'staffSession', 'public'].includes(routes[name].access),
);
const WALKED_ROUTE_NAMES = PATIENT_ROUTE_NAMES.filter(
  (name) =>
    ![
      ...WRITES_WITHOUT_RECORDS,
      ...ROUTES_WITH_OTHER_CREDENTIALS,
      ...ROUTES_WITH_OWN_TEST,
    ].includes(name),
);

const server = await getTestServer();
const patient = await createLabUser(server);
const caregiver = await createCaregiver(server, patient);

const doctor = await createDoctor(server, {
  unitCode: (await createUnit(server, { acceptsQuestions: true })).code,
});
const confidentialDoctor = await createDoctor(server, {
  unitCode: (await createUnit(server, { confidential: true, acceptsQuestions: true })).code,
});
const doctorIds = await Promise.all(
  [doctor, confidentialDoctor].map(async (item) => (await getDirectoryEntry(patient, item)).id),
);
const slot = await createSlot(server, patient, { doctor, kind: 'video' });

const slotQueries = doctorIds.map((doctorId) => ({
  query: { doctorId, kind: 'video', month: '2027-01', date: TODAY },
}));
const searchQueries = ['', 'glucose', 'discharge'].map((search) => ({ query: { search } }));

/** For the routes that need more than their parameters. Each function receives the record ids. */
const INPUTS_BY_ROUTE_NAME = {
  listAvailableDates: () => slotQueries,
  listAvailableSlots: () => slotQueries,
  findEarliestSlot: () => slotQueries,
  listDoctorAvailability: () => slotQueries,
  listAppointments: () => ['upcoming', 'past'].map((period) => ({ query: { period } })),
  rescheduleAppointment: () => [{ body: { slotId: slot.id } }],
  joinWaitlist: ({ appointmentId }) =>
    doctorIds.map((doctorId) => ({
      body: { id: crypto.randomUUID(), doctorId, kind: 'video', appointmentId },
    })),
  listDocuments: ({ visitId }) => [...searchQueries, { query: { visitId } }],
  updateDocument: () => [{ body: { note: 'Note' } }],
  updateClinicalItem: () => [{ body: { note: 'Note' } }],
  saveMedicationReminder: () => [{ body: { times: ['08:00'], weekdays: [1], endDate: null } }],
  saveDose: () => [
    { body: { date: TODAY, time: '08:00', status: 'taken', recordedAt: server.clock.now() } },
  ],
  updateEmergencyDetails: () => [{ body: {} }],
  listTimeline: () => searchQueries,
  listCatalogueItems: () => [{ query: { type: 'labTest' } }],
  saveSharingSelection: ({ documentId, reportId }) => {
    const params = { appointmentId: visibleIds.appointmentId };
    const body = { indicatorTypes: [], documentIds: [], labReportIds: [] };

    return [
      { body },
      { params, body: { ...body, documentIds: [documentId] } },
      { params, body: { ...body, labReportIds: [reportId] } },
    ];
  },
  startConversation: (ids) =>
    Object.entries({
      visit: ids.visitId,
      labReport: ids.reportId,
      medication: ids.clinicalItemId,
    }).map(([subjectKind, subjectId]) => ({
      body: { id: UNKNOWN_ID, unitId: UNKNOWN_ID, text: 'Question', subjectKind, subjectId },
    })),
  sendConversationMessage: () => [{ body: { id: UNKNOWN_ID, text: 'Question' } }],
  createHomeCareRequest: ({ documentId: formDocumentId, followUpId }) => {
    const details = { address: 'Sokak 5', preferredDate: '2027-01-14', timeWindow: 'morning' };
    return [
      { type: 'formUpload', formDocumentId },
      // A reader of the follow-up gets follow_up_changed, so the walk stores no request.
      { type: 'customPackage', testCodes: ['OTHER'], followUpId },
    ].map((selection) => ({ body: { ...details, ...selection, id: crypto.randomUUID() } }));
  },
};

async function readBodyText(response: Response) {
  if (response.headers.get('content-type') !== 'application/zip') return response.text();

  return Object.entries(await readZipFiles(response)).join('\n');
}

async function sendRequest({ token, profileId }, route, ids, { params, query, body }) {
  const defaultParams = Object.keys(route.params?.shape ?? {}).map((name) => [name, UNKNOWN_ID]);
  const allParams = {
    ...Object.fromEntries(defaultParams),
    ...ids,
    profileId,
    type: 'weight',
    ...params,
  };

  const response = await fetch(server.url + buildRoutePath(route, { params: allParams, query }), {
    method: route.method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  // The bytes of a generated PDF differ between requests.
  const text =
    route === routes.downloadHealthSummary
      ? (await readSummary(response)).text
      : await readBodyText(response);

  // An error message repeats the id that was sent.
  const sentIdPattern = new RegExp(Object.values(ids).join('|'), 'g');
  return {
    status: response.status,
    text: response.ok ? text : text.replace(sentIdPattern, UNKNOWN_ID),
  };
}

/** Returns the responses to the requests for the records with `ids`, by route name. */
async function walkRoutes(profile, ids, routeNames = WALKED_ROUTE_NAMES) {
  const responsesByName = {};

  for (const name of routeNames) {
    const inputs = INPUTS_BY_ROUTE_NAME[name]?.(ids) ?? [{}];
    responsesByName[name] = await Promise.all(
      inputs.map((input) => sendRequest(profile, routes[name], ids, input)),
    );
  }
  return responsesByName;
}

function readVisibleRecords(profile) {
  return walkRoutes(
    profile,
    visibleIds,
    WALKED_ROUTE_NAMES.filter((name) => routes[name].method === 'GET'),
  );
}

async function publishRecordSetWithEntry(options) {
  const ids = await publishRecordSet(server, patient, options);
  const entry = await requestEarlierTime(
    patient,
    await getAppointment(patient, { id: ids.appointmentId }),
  );

  return { ...ids, waitlistEntryId: entry.id };
}

/** Adds the patient's own answered conversation about the visit of `ids`. */
async function addConversation(ids) {
  const { unit } = await getDirectoryEntry(patient, doctor);
  const conversation = await startConversation(patient, {
    unitId: unit.id,
    subjectKind: 'visit',
    subjectId: ids.visitId,
  });
  await replyToConversation(server, conversation);

  return { ...ids, conversationId: conversation.id };
}

async function publishHiddenRecords() {
  await publishFacilityDocument(server, patient, { visitCode: 'VISIBLE', ...SELF_ONLY });

  const options = { doctorCode: doctor.code, restrictions: SELF_ONLY };
  return {
    selfOnly: await addConversation(await publishRecordSetWithEntry(options)),
    unreleased: await publishRecordSet(server, patient, {
      ...options,
      restrictions: { releaseAt: '2027-01-12T09:00' },
    }),
    confidential: await publishRecordSetWithEntry({
      ...options,
      doctorCode: confidentialDoctor.code,
      inUnit: {},
    }),
  };
}

// The hidden records are more recent than these, so a "latest" or "next" record would reveal them.
const visibleIds = await publishRecordSet(server, patient, {
  code: 'VISIBLE',
  doctorCode: (await createDoctor(server)).code,
  visitDate: '2027-01-05',
  appointmentDate: '2027-01-15',
});
const unknownIds = Object.fromEntries(Object.keys(visibleIds).map((name) => [name, UNKNOWN_ID]));

const before = {
  visible: await readVisibleRecords(caregiver),
  unknown: await walkRoutes(caregiver, unknownIds),
  patient: await walkRoutes(patient, unknownIds),
};
const hiddenIds = await publishHiddenRecords();
await server.runDueJobs();
const after = {
  visible: await readVisibleRecords(caregiver),
  selfOnly: await walkRoutes(caregiver, hiddenIds.selfOnly),
  unreleased: await walkRoutes(caregiver, hiddenIds.unreleased),
  confidential: await walkRoutes(caregiver, hiddenIds.confidential),
  patient: await walkRoutes(patient, hiddenIds.selfOnly),
};

test.each(WALKED_ROUTE_NAMES)(
  '%s responds to a caregiver as it did before the hidden records existed',
  (name) => {
    expect(after.visible[name]).toEqual(before.visible[name]);
    expect(after.selfOnly[name]).toEqual(before.unknown[name]);
    expect(after.unreleased[name]).toEqual(before.unknown[name]);
    expect(after.confidential[name]).toEqual(before.unknown[name]);
  },
);

describe('the coverage of the walk', () => {
  test('each route shows the patient a selfOnly record, or is in route-lists.ts', () => {
    const unaffectedNames = WALKED_ROUTE_NAMES.filter(
      (name) => JSON.stringify(after.patient[name]) === JSON.stringify(before.patient[name]),
    );

    expect(unaffectedNames.toSorted()).toEqual(READS_WITHOUT_RECORDS.toSorted());
  });

  test('each request passes validation', () => {
    const refusedNames = WALKED_ROUTE_NAMES.filter((name) =>
      before.unknown[name].some(({ status }) => ![200, 404].includes(status)),
    );

    expect(refusedNames).toEqual([]);
  });

  test('WRITES_WITHOUT_RECORDS has only existing routes that write', () => {
    const writeNames = PATIENT_ROUTE_NAMES.filter((name) => routes[name].method !== 'GET');

    expect(writeNames).toEqual(expect.arrayContaining(WRITES_WITHOUT_RECORDS));
  });

  test('each table with self_only has such a row', async () => {
    const tables =
      await sql`select table_name from information_schema.columns where column_name = 'self_only'`.execute(
        server.database,
      );

    for (const { tableName } of tables.rows) {
      const { rows } = await sql`select from ${sql.table(tableName)} where self_only`.execute(
        server.database,
      );
      expect(rows, tableName).not.toEqual([]);
    }
  });
});
