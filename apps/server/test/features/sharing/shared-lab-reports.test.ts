import {
  buildAttachment,
  listLabReports,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createLinkedPatient, unlinkPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();

let call, patientNumber, resources;

beforeEach(async () => {
  call = await createOpenCall(server);
  ({ patientNumber } = await createLinkedPatient(server, call.user));
  resources = await publishLabReport(server, patientNumber, [{}], {
    presentedForm: [buildAttachment(createPdf())],
  });

  const [report] = await listLabReports(call.user);
  await saveSharingSelection(call, { labReportIds: [report.id] });
});

async function listSharedReports() {
  return (await call.clinician.listSharedItems()).labReports;
}

function publishReportStatus(status) {
  return publishLabResources(server, patientNumber, [
    { ...resources.report, status },
    ...resources.observations,
  ]);
}

test('lists only the selected report, with its values', async () => {
  await publishLabReport(server, patientNumber);

  expect(await listSharedReports()).toMatchObject([{ values: [{ name: 'Glucose', value: 90 }] }]);
});

test('does not reveal an earlier value of the same test', async () => {
  const effectiveDateTime = '2025-01-15T08:00:00+03:00';

  await publishLabReport(server, patientNumber, [{ effectiveDateTime }], { effectiveDateTime });

  expect(JSON.stringify(await listSharedReports())).not.toContain('2025-01-15');
});

test('serves the file of a shared report', async () => {
  const [{ attachments }] = await listSharedReports();

  const response = await fetch(attachments[0].url);

  expect(await response.bytes()).toEqual(new Uint8Array(createPdf()));
});

test('refuses the file after withdrawal', async () => {
  const [{ attachments }] = await listSharedReports();

  await saveSharingSelection(call, {});

  expect((await fetch(attachments[0].url)).status).toBe(404);
});

test('keeps sharing a report that the laboratory amends', async () => {
  await publishReportStatus('amended');

  expect(await listSharedReports()).toMatchObject([{ status: 'amended' }]);
});

test('does not list a retracted report', async () => {
  await publishReportStatus('entered-in-error');

  expect(await listSharedReports()).toEqual([]);
});

test('does not list a report after the profile is unlinked', async () => {
  await unlinkPatient(server, call.user);

  expect(await listSharedReports()).toEqual([]);
});

test("does not share another patient's report", async () => {
  const otherUser = await createSignedInUser(server);
  await publishLabReport(server, (await createLinkedPatient(server, otherUser)).patientNumber);
  const [otherReport] = await listLabReports(otherUser);

  await saveSharingSelection(call, { labReportIds: [otherReport.id] });

  expect(await listSharedReports()).toEqual([]);
});
