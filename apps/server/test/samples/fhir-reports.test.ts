import { readdirSync, readFileSync } from 'node:fs';
import { routes } from '@portal/contract/route-table';
import { buildPatient, listLabReports } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeAll, describe, expect, test } from 'vitest';
import { exportFhirBundle, listResources, validateFhirBundle } from '../support/record-export.ts';
import { getSamplePath } from '../support/samples-directory.ts';
import { downloadDocument } from '../support/stored-documents.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

// f001 and pgx list Observations that their files do not have.
const SAMPLES = [
  { fileName: 'Bundle-101.json', valueCount: 17, attachmentCount: 1, isIncomplete: false },
  { fileName: 'Bundle-f001.json', valueCount: 0, attachmentCount: 0, isIncomplete: true },
  { fileName: 'Bundle-ghp.json', valueCount: 48, attachmentCount: 0, isIncomplete: false },
  { fileName: 'Bundle-lipids.json', valueCount: 4, attachmentCount: 0, isIncomplete: false },
  { fileName: 'Bundle-micro.json', valueCount: 22, attachmentCount: 0, isIncomplete: false },
  {
    fileName: 'DiagnosticReport-example-pgx.json',
    valueCount: 0,
    attachmentCount: 0,
    isIncomplete: true,
  },
  { fileName: 'DiagnosticReport-pap.json', valueCount: 0, attachmentCount: 0, isIncomplete: false },
];

/** Returns a Bundle whose numbers keep the digits of the file. */
function readBundle(fileName: string) {
  const resource = JSON.parse(
    readFileSync(getSamplePath(`fhir/${fileName}`), 'utf8'),
    (_key, value, { source }) => (typeof value === 'number' ? JSON.rawJSON(source) : value),
  );
  return resource.entry ? resource : { resourceType: 'Bundle', entry: [{ resource }] };
}

/** Adds the Patient that the sample refers to. */
function publishBundle(patientNumber: string, bundle) {
  const [, patientId] = bundle.entry[0].resource.subject.reference.split('/');
  const entry = [...bundle.entry, { resource: buildPatient(patientNumber, patientId) }];

  return server.backOffice.callRoute(routes.importFhirBundle, { body: { ...bundle, entry } });
}

async function importSample(fileName: string) {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  const bundle = readBundle(fileName);

  const { warnings } = await publishBundle(patientNumber, bundle);
  return { user, patientNumber, bundle, warnings, reports: await listLabReports(user) };
}

function getSentResult({ valueQuantity, valueString, valueCodeableConcept, interpretation }) {
  const coding = valueCodeableConcept?.coding[0];

  return (
    valueQuantity?.value.rawJSON ??
    valueString ??
    valueCodeableConcept?.text ??
    coding?.display ??
    coding?.code ??
    { R: 'Resistant', S: 'Susceptible' }[interpretation[0].coding[0].code]
  );
}

test("covers each of HL7's example reports", () => {
  const fileNames = readdirSync(getSamplePath('fhir')).filter((fileName) =>
    /^(Bundle|DiagnosticReport)-/.test(fileName),
  );

  expect(SAMPLES.map(({ fileName }) => fileName)).toEqual(fileNames.toSorted());
});

describe.each(SAMPLES)('$fileName', ({ fileName, attachmentCount, ...expectedSummary }) => {
  let sample;
  beforeAll(async () => {
    sample = await importSample(fileName);
  });

  test('is one report', () => {
    expect(sample.reports).toMatchObject([expectedSummary]);
    expect(sample.reports[0].attachments).toHaveLength(attachmentCount);
  });

  test('returns every value as sent', () => {
    const observations = listResources(sample.bundle, 'Observation').filter(
      ({ hasMember }) => !hasMember,
    );
    const results = sample.reports[0].values.map(
      ({ valueDigits, valueText }) => valueDigits ?? valueText,
    );

    expect(results.toSorted()).toEqual(observations.map(getSentResult).toSorted());
  });

  test('changes nothing on a second import', async () => {
    expect(await publishBundle(sample.patientNumber, sample.bundle)).toMatchObject({
      reports: { imported: 0, unchanged: 1 },
      observations: { imported: 0 },
    });
  });

  test('exports a valid FHIR R4 Bundle', async () => {
    expect(validateFhirBundle(await exportFhirBundle(server, sample.user))).toEqual([]);
  });
});

test('returns the PDF of the blood count unchanged', async () => {
  const { user, bundle, reports } = await importSample('Bundle-101.json');

  const { content } = await downloadDocument(user, reports[0].attachments[0]);

  expect(content.toString('base64')).toBe(bundle.entry[0].resource.presentedForm[0].data);
});

test('returns the findings of the Pap smear, which are only in its narrative', async () => {
  const { reports } = await importSample('DiagnosticReport-pap.json');

  expect(reports[0].narrative).toContain('Atypical squamous cells');
});

test('warns that the 17 bytes attached to the pharmacogenetics report are not a PDF', async () => {
  const { warnings } = await importSample('DiagnosticReport-example-pgx.json');

  expect(warnings).toMatchObject([{ field: 'result' }, { field: 'presentedForm.0' }]);
});

test('adds the glucose example to the report that lists it', async () => {
  const { user, patientNumber } = await importSample('Bundle-f001.json');

  await publishBundle(patientNumber, readBundle('observation-example-f001-glucose.json'));

  expect(await listLabReports(user)).toMatchObject([
    { conclusion: 'Core lab', values: [{ value: 6.3 }] },
  ]);
});
