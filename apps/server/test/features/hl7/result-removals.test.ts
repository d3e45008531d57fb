import { listDocuments } from '@portal/test-support/documents';
import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import { listLabReports } from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, expect, test } from 'vitest';
import { applyMessages } from '../../support/hl7-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import {
  buildFileObx,
  buildNote,
  buildTextObx,
  buildTime,
  createPatientUser,
} from './hl7-fixtures.ts';

const server = await getTestServer();
let patient;

beforeEach(async () => {
  patient = await createPatientUser(server);
});

/** Sends one version of a report for each list of segments, an hour apart. */
function sendVersions(...versions) {
  const messages = versions.map((segments, index) => {
    const obr = buildObr({ 22: buildTime(`1${index}00`), 25: 'P' });
    return buildMessage('ORU^R01', [buildPid(patient), obr, ...segments]);
  });
  return applyMessages(server, messages);
}

function buildLines(...statuses) {
  return statuses.map((status, index) =>
    buildTextObx(`Line ${index + 1}`, { 4: `${index + 1}`, 11: status }),
  );
}

test.each([
  ['the value', []],
  ['the corrected value', [[buildObx({ 11: 'C' })]]],
])('removing %s also removes the earlier file, which shows it', async (_name, corrections) => {
  await sendVersions([buildObx(), buildFileObx(createPdf())], ...corrections, [
    buildObx({ 11: 'W' }),
  ]);

  expect([await listLabReports(patient), await listDocuments(patient)]).toEqual([[], []]);
});

test('a file that arrives with the removal of the last value stays', async () => {
  await sendVersions([buildObx()], [buildObx({ 11: 'D' }), buildFileObx(createPdf())]);

  expect(await listDocuments(patient)).toHaveLength(1);
});

test.each([
  ['a value that it never had', []],
  ['a value that was added later', [[buildObx()]]],
])('a file stays after the removal of %s', async (_name, otherVersions) => {
  await sendVersions([buildFileObx(createPdf())], ...otherVersions, [buildObx({ 11: 'W' })]);

  expect(await listDocuments(patient)).toHaveLength(1);
});

test('a shorter text replaces the lines that remain after a removal', async () => {
  await sendVersions(
    buildLines('F', 'F', 'F', 'F'),
    buildLines('C', 'C', 'C', 'D'),
    buildLines('C', 'C'),
  );

  expect(await listLabReports(patient)).toMatchObject([{ narrative: 'Line 1\nLine 2' }]);
});

test('a message that corrects one numbered text and removes another keeps the third', async () => {
  await sendVersions(buildLines('F', 'F', 'F'), buildLines('C', 'D'));

  expect(await listLabReports(patient)).toMatchObject([{ narrative: 'Line 1\nLine 3' }]);
});

test('removing two numbered texts keeps the third', async () => {
  await sendVersions(buildLines('F', 'F', 'F'), buildLines('D', 'D'));

  expect(await listLabReports(patient)).toMatchObject([{ values: [{ valueText: 'Line 3' }] }]);
});

test('the note of a report whose values are all unverified is not published', async () => {
  await sendVersions([buildNote('Reactive, confirmation pending'), buildObx({ 11: 'R' })]);

  expect(await listLabReports(patient)).toEqual([]);
});

test('the note of a report whose only OBX is a link is published', async () => {
  await sendVersions([
    buildNote('No fracture.'),
    buildObx({ 2: 'RP', 5: 'https://images.hospital.example/1' }),
  ]);

  expect(await listLabReports(patient)).toMatchObject([{ conclusion: 'No fracture.' }]);
});
