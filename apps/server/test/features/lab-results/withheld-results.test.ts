import { routes } from '@portal/contract/route-table';
import { listDocuments } from '@portal/test-support/documents';
import {
  buildAttachment,
  buildObservation,
  buildQuantity,
  buildReport,
  listLabReports,
  buildBundle,
} from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { exportFhirBundle, listResources } from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

const observation = buildObservation();
const report = buildReport([observation], { issued: '2026-11-02T10:00:00Z' });
const reissuedReport = { ...report, issued: '2026-11-05T10:00:00Z' };
const correction = { ...observation, status: 'corrected', valueQuantity: buildQuantity(95) };
const otherObservation = buildObservation({ valueQuantity: buildQuantity(140) });

function addLabel(resource, code = 'NOPAT') {
  return { ...resource, meta: { ...resource.meta, security: [{ code }] } };
}

function setLastUpdated(resource, lastUpdated) {
  return { ...resource, meta: { lastUpdated } };
}

async function listValues() {
  return (await listLabReports(user)).map(({ values }) => values.map(({ value }) => value));
}

describe('a labelled report', () => {
  test.each(['NOPAT', 'TBOO', 'V'])('is withheld with its values for %s', async (code) => {
    await user.publishResources(addLabel(report, code), observation);

    expect(await listValues()).toEqual([]);
  });

  test('is shown for the normal confidentiality label', async () => {
    await user.publishResources(addLabel(report, 'N'), observation);

    expect(await listValues()).toEqual([[90]]);
  });

  test('withholds its values while it is still registered', async () => {
    await user.publishResources(addLabel({ ...report, status: 'registered' }), observation);

    expect(await listValues()).toEqual([]);
  });

  test('sends no notification', async () => {
    const recentReport = { ...report, effectiveDateTime: '2027-01-10' };

    await user.publishResources(addLabel(recentReport), observation);

    expect(await listInboxItems(user)).toEqual([]);
  });

  test('is retracted when it was published', async () => {
    await user.publishResources(report, observation);

    await user.publishResources(addLabel(report), observation);

    expect(await listValues()).toEqual([]);
  });

  test('leaves no value in the export', async () => {
    await user.publishResources(report, observation);

    await user.publishResources(addLabel(report));

    expect(listResources(await exportFhirBundle(server, user), 'Observation')).toEqual([]);
  });

  test('stays withheld when the unlabelled bundle is sent again', async () => {
    await user.publishResources(addLabel(report), observation);

    await user.publishResources(report, observation);

    expect(await listValues()).toEqual([]);
  });

  test('withholds a later correction of a value that only its stored version lists', async () => {
    await user.publishResources(report, observation);
    await user.publishResources(addLabel({ ...report, result: undefined }));

    await user.publishResources(correction);

    expect(await listValues()).toEqual([]);
  });

  test('withholds a listed value that arrives after it', async () => {
    await user.publishResources(addLabel(report));

    await user.publishResources(observation);

    expect(await listValues()).toEqual([]);
  });
});

describe('removing the label', () => {
  const labelledReport = addLabel(setLastUpdated(report, '2026-11-02T10:00:00Z'));
  const updatedReport = setLastUpdated(report, '2026-11-05T10:00:00Z');

  test.each([
    ['issued', reissuedReport],
    ['meta.lastUpdated', updatedReport],
    ['status', { ...report, status: 'amended' }],
  ])('publishes the report when its %s is later', async (_element, laterReport) => {
    await user.publishResources(labelledReport, observation);

    await user.publishResources(laterReport, observation);

    expect(await listValues()).toEqual([[90]]);
  });

  test('is not undone by the earlier labelled bundle', async () => {
    await user.publishResources(updatedReport, observation);

    await user.publishResources(labelledReport, observation);

    expect(await listValues()).toEqual([[90]]);
  });

  test('does not restore a value that was corrected while it was withheld', async () => {
    await user.publishResources(labelledReport, observation);
    await user.publishResources(correction);

    await user.publishResources(updatedReport, observation);

    expect(await listLabReports(user)).toMatchObject([{ values: [], isIncomplete: true }]);
  });
});

describe('a labelled Observation', () => {
  test('is left out of its report', async () => {
    await user.publishResources(
      buildReport([observation, otherObservation]),
      addLabel(observation),
      otherObservation,
    );

    expect(await listValues()).toEqual([[140]]);
  });

  test('withholds the members of its panel', async () => {
    const panel = buildObservation({
      valueQuantity: undefined,
      hasMember: [{ reference: `Observation/${observation.id}` }],
    });
    await user.publishResources(
      buildReport([panel, otherObservation]),
      panel,
      observation,
      otherObservation,
    );

    await user.publishResources(addLabel(panel));

    expect(await listValues()).toEqual([[140]]);
  });

  describe('in a report with presentedForm', () => {
    const presentedForm = [
      buildAttachment(createPdf()),
      buildAttachment('Glucose 90', 'text/plain'),
    ];

    beforeEach(async () => {
      await user.publishResources({ ...report, presentedForm }, observation);
      await user.publishResources(addLabel(observation));
    });

    test('withholds the PDF, which repeats the value', async () => {
      expect(await listDocuments(user)).toEqual([]);
    });

    test('withholds the text, which repeats the value', async () => {
      expect(await listLabReports(user)).toMatchObject([{ narrative: null, isIncomplete: false }]);
    });

    test('releases both with the value', async () => {
      await user.publishResources({ ...reissuedReport, presentedForm }, observation);

      expect(await listLabReports(user)).toMatchObject([
        { narrative: 'Glucose 90', attachments: [{ mimeType: 'application/pdf' }] },
      ]);
    });
  });
});

test('a label on the Bundle withholds its entries', async () => {
  const body = addLabel(buildBundle(user.patientNumber, [report, observation]));

  await server.backOffice.callRoute(routes.importFhirBundle, { body });

  expect(await listValues()).toEqual([]);
});
