// The merge job deletes the earlier copy of a record, which is the one that these tests refer to.
import { createAppointment } from '@portal/test-support/appointments';
import {
  createAcceptingUnit,
  getConversation,
  startConversation,
} from '@portal/test-support/conversations';
import { listDocuments } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import {
  buildDocumentReference,
  buildObservation,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { createClinician } from '@portal/test-support/video-calls';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const server = await getTestServer();
const resources = [buildObservation(), buildDocumentReference()];

let user;
let report;
let document;
beforeEach(async () => {
  user = await createLabUser(server);
  await publishCopies(user, '2027-01-04T10:00:00Z');
  [report] = await listLabReports(user);
  [document] = await listDocuments(user);
});

function publishCopies({ patientNumber }, lastUpdated, query = {}) {
  const copies = resources.map((resource) => ({ ...resource, meta: { lastUpdated } }));
  return publishLabResources(server, patientNumber, copies, query);
}

async function mergeLaterCopies(query = {}) {
  const duplicate = await publishPatient(server);
  await publishCopies(duplicate, '2027-01-05T10:00:00Z', query);
  await mergePatients(server, user, duplicate);
  await server.runDueJobs();
}

async function askAboutReport(profile, documentIds = []) {
  const {
    subject: { unitId },
  } = await createAcceptingUnit(server, user);
  const subject = { unitId, subjectKind: 'labReport', subjectId: report.id };
  return startConversation(profile, { ...subject, documentIds });
}

test('a report and a document stay shared for a call', async () => {
  const appointment = await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 });
  const selection = { labReportIds: [report.id], documentIds: [document.id] };
  await saveSharingSelection({ user, appointment }, selection);

  await mergeLaterCopies();

  const clinician = await createClinician(server, appointment);
  expect(await clinician.listSharedItems()).toMatchObject({ labReports: [{}], documents: [{}] });
});

test('a message keeps its attachment', async () => {
  const conversation = await askAboutReport(user, [document.id]);

  await mergeLaterCopies();

  const [{ id }] = await listDocuments(user);
  const { messages } = await getConversation(user, conversation);
  expect(messages).toMatchObject([{ attachments: [{ id }] }]);
});

test("a caregiver's conversation has the restriction of the kept report", async () => {
  const caregiver = await createCaregiver(server, user);
  const conversation = await askAboutReport(caregiver);

  await mergeLaterCopies({ selfOnly: true });

  await expect(getConversation(caregiver, conversation)).rejects.toMatchObject({
    code: 'not_found',
  });
});
