import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import {
  buildAttachment,
  buildCodedConcept,
  buildObservation,
  buildReport,
  listLabReports,
} from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { downloadDocument, listStoredFiles } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

const pdf = createPdf();
const attachment = buildAttachment(pdf);
const report = buildReport([], { presentedForm: [attachment] });

async function downloadAttachments() {
  const [{ attachments }] = await listLabReports(user);
  return Promise.all(attachments.map((document) => downloadDocument(user, document)));
}

describe('presentedForm', () => {
  test('opens from the report', async () => {
    await user.publishResources(report);

    expect(await downloadAttachments()).toEqual([{ mimeType: 'application/pdf', content: pdf }]);
  });

  test('can refer to a Binary of the bundle', async () => {
    await user.publishResources(
      { ...report, presentedForm: [{ url: 'Binary/1' }] },
      { resourceType: 'Binary', id: '1', ...attachment },
    );

    expect(await downloadAttachments()).toEqual([{ mimeType: 'application/pdf', content: pdf }]);
  });

  test('is a hospital document with the details of the report', async () => {
    await user.publishResources({
      ...report,
      category: [buildCodedConcept('RAD')],
      code: { text: 'Chest X-ray' },
      effectiveDateTime: '2026-11-01T22:30:00Z',
      performer: [{ display: 'Coast Clinic' }],
    });

    expect(await listDocuments(user)).toMatchObject([
      {
        source: 'facility',
        category: 'radiology',
        date: '2026-11-02',
        facility: 'Coast Clinic',
        note: 'Chest X-ray',
      },
    ]);
  });

  test('is not announced apart from its report', async () => {
    await user.publishResources({ ...report, effectiveDateTime: '2027-01-10' });

    expect(await listInboxItems(user)).toHaveLength(1);
  });

  test('keeps its document when the report is amended', async () => {
    await user.publishResources(report);
    const [document] = await listDocuments(user);

    await user.publishResources({ ...report, status: 'amended' });

    expect(await listDocuments(user)).toEqual([document]);
  });

  test('is replaced by a new file', async () => {
    const content = Buffer.concat([pdf, Buffer.from('\n')]);
    await user.publishResources(report);

    await user.publishResources({ ...report, presentedForm: [buildAttachment(content)] });

    expect(await downloadAttachments()).toEqual([{ mimeType: 'application/pdf', content }]);
  });

  test.each([
    ['text/plain', 'No growth.\n5 µg disc', 'No growth.\n5 µg disc'],
    ['text/html', '<p>Count &lt; 10<sup>5</sup></p><h2>Per µL</h2>', 'Count < 10^5\n\nPer µL'],
    ['text/html', '<table><tr><td>4</td><td>2</td></tr></table>', '4 | 2 |'],
  ])('of type %s is the text of the report: %j', async (contentType, content, narrative) => {
    await user.publishResources({
      ...report,
      presentedForm: [buildAttachment(content, contentType)],
    });

    expect(await listLabReports(user)).toMatchObject([{ narrative, attachments: [] }]);
  });

  describe.each([
    ['a damaged file', buildAttachment('not a PDF')],
    ['a URL outside the bundle', { url: 'https://lab.example/reports/1.pdf' }],
  ])('with %s', (_description, unreadableAttachment) => {
    const unreadableReport = { ...report, presentedForm: [unreadableAttachment] };

    test('gives the sender a warning', async () => {
      const { warnings } = await user.publishResources(unreadableReport);

      expect(warnings).toMatchObject([{ row: 2, field: 'presentedForm.0' }]);
    });

    test('marks the report as incomplete', async () => {
      await user.publishResources(unreadableReport);

      expect(await listLabReports(user)).toMatchObject([{ isIncomplete: true, attachments: [] }]);
    });
  });
});

test.each([
  ['valueAttachment', { valueAttachment: attachment }],
  [
    'an extension',
    { extension: [{ url: 'https://lab.example/file', valueAttachment: attachment }] },
  ],
  [
    'a Media',
    {
      derivedFrom: [{ reference: '#1' }],
      contained: [{ resourceType: 'Media', id: '1', content: attachment }],
    },
  ],
  [
    'a DocumentReference',
    {
      derivedFrom: [{ reference: '#1' }],
      contained: [{ resourceType: 'DocumentReference', id: '1', content: [{ attachment }] }],
    },
  ],
])("opens an Observation's PDF in %s from the report", async (_description, elements) => {
  await user.publishValues({ valueQuantity: undefined, ...elements });

  expect(await downloadAttachments()).toEqual([{ mimeType: 'application/pdf', content: pdf }]);
});

test('withholds the file of a DocumentReference with a security label', async () => {
  await user.publishResources(
    buildObservation({ derivedFrom: [{ reference: 'DocumentReference/1' }] }),
    {
      resourceType: 'DocumentReference',
      id: '1',
      securityLabel: [buildCodedConcept('NOPAT')],
      content: [{ attachment }],
    },
  );

  expect(await listLabReports(user)).toMatchObject([{ attachments: [] }]);
});

describe('retracting a report', () => {
  let documents;

  beforeEach(async () => {
    const observation = buildObservation({ valueAttachment: attachment });
    const listingReport = buildReport([observation], { presentedForm: [attachment] });
    await user.publishResources(listingReport, observation);
    documents = await listDocuments(user);

    await user.publishResources({
      ...listingReport,
      status: 'entered-in-error',
      result: undefined,
    });
  });

  test('removes its documents and those of its Observations', async () => {
    expect(documents).toHaveLength(2);
    expect(await listDocuments(user)).toEqual([]);
  });

  test('deletes the files', async () => {
    expect(await listStoredFiles(server)).not.toContain(documents[0].fileKey);
  });
});

describe('RTF', () => {
  const rtf = String.raw`{\rtf1\ansi 5 \'b5g/L\par}`;

  test.each([
    ['a note', { note: [{ text: rtf }] }],
    ['valueString', { valueQuantity: undefined, valueString: rtf }],
  ])('in %s is not shown as text', async (_description, elements) => {
    expect(await user.publishValues(elements)).toMatchObject({
      note: null,
      valueText: null,
      hasAttachment: true,
    });
  });

  test.each([
    ['a short note', rtf],
    ['a note over the text limit', `{\\rtf1 ${'word '.repeat(10_000)}}`],
  ])('in %s becomes a file with the same bytes', async (_description, text) => {
    await user.publishValues({ note: [{ text }] });

    expect(await downloadAttachments()).toEqual([
      { mimeType: 'application/rtf', content: Buffer.from(text) },
    ]);
  });

  test('escapes a character outside ASCII, which a viewer would read in its code page', async () => {
    await user.publishResources(buildReport([], { conclusion: '{\\rtf1 5 µg}' }));

    const [{ content }] = await downloadAttachments();
    expect(content.toString()).toBe('{\\rtf1 5 {\\uc1\\u181?}g}');
  });

  test('can be published as a hospital document', async () => {
    await publishFacilityDocument(server, user, { contentBase64: buildAttachment(rtf).data });

    expect(await listDocuments(user)).toMatchObject([{ mimeType: 'application/rtf' }]);
  });

  test('cannot be uploaded by a patient', async () => {
    await expect(uploadDocument(server, user, { content: Buffer.from(rtf) })).rejects.toMatchObject(
      { code: 'unsupported_file_type' },
    );
  });
});

test('refuses a bundle with more than 2,000 attachments', async () => {
  const presentedForm = Array(700).fill(buildAttachment('x'));
  const reports = Array.from({ length: 3 }, () => buildReport([], { presentedForm }));

  await expect(user.publishResources(...reports)).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});
