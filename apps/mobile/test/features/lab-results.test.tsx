import {
  buildAttachment,
  buildCodedConcept,
  buildQuantity,
  listLabReports,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../src/ui/theme';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
let patientNumber;

beforeEach(async () => {
  user = await createSignedInUser(server);
  ({ patientNumber } = await createLinkedPatient(server, user));
});

async function openReport(observationOverrides, reportOverrides?) {
  const resources = await publishLabReport(
    server,
    patientNumber,
    observationOverrides,
    reportOverrides,
  );
  const [{ id }] = await listLabReports(user);
  const device = await renderPortal({ user, initialUrl: `/lab-results/${id}` });

  return { ...resources, device };
}

function buildResult(effectiveDateTime: string, value: number, unit?: string) {
  return { effectiveDateTime, valueQuantity: buildQuantity(value, unit) };
}

test('shows a report that is published while the list is open', async () => {
  await renderPortal({ user, initialUrl: '/lab-results' });
  await screen.findByText('No lab results yet');

  await publishLabReport(server, patientNumber, [
    { referenceRange: [{ high: buildQuantity(80) }] },
  ]);

  expect(await screen.findByRole('button', { name: /Basic metabolic panel/ })).toHaveTextContent(
    /1 out of range/,
  );
});

test("shows each value with its unit, the laboratory's range and a text flag", async () => {
  await publishLabReport(server, patientNumber, [
    {
      code: { text: 'Test A' },
      valueQuantity: buildQuantity(5),
      referenceRange: [{ low: buildQuantity(4), high: buildQuantity(11) }],
    },
    {
      code: { text: 'Test B' },
      valueQuantity: buildQuantity(130),
      referenceRange: [{ high: buildQuantity(100) }],
    },
    {
      code: { text: 'Test C' },
      valueQuantity: buildQuantity(55),
      referenceRange: [{ low: buildQuantity(40) }],
    },
    { code: { text: 'Test D' }, valueQuantity: buildQuantity(0.00004) },
  ]);
  await renderPortal({ user, initialUrl: '/lab-results' });

  await pressButton(/Basic metabolic panel/);

  const rows = await screen.findAllByRole('button', { name: /Test [A-D]/ });
  expect(rows[0]).toHaveTextContent(/5 mg\/dLNormalReference range: 4 – 11 mg\/dL$/);
  expect(rows[1]).toHaveTextContent(/130 mg\/dLHighReference range: up to 100 mg\/dL$/);
  expect(rows[2]).toHaveTextContent(/55 mg\/dLNormalReference range: 40 mg\/dL or more$/);
  expect(rows[3]).toHaveTextContent(/0\.00004 mg\/dLNo reference range given$/);
});

test.each([
  ['Fasting', 'Reference range: 70 – 100 mg/dL (Fasting)'],
  ['70-100 mg/dL', 'Reference range: 70 – 100 mg/dL'],
])('shows a range with the text "%s" as "%s"', async (text, expectedText) => {
  await openReport([
    { referenceRange: [{ low: buildQuantity(70), high: buildQuantity(100), text }] },
  ]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers Records for a report without values', async () => {
  await openReport([]);

  expect(await screen.findByRole('button', { name: 'Open Records' })).toBeOnTheScreen();
});

test('advises a call when the laboratory marks a value as critical', async () => {
  await openReport([{ interpretation: [{ coding: [{ code: 'HH' }] }] }]);

  expect(await screen.findByRole('alert')).toHaveTextContent(/call your doctor/);
  expect(await screen.findByRole('button', { name: 'Call the hospital' })).toBeOnTheScreen();
});

test('gives no advice for a critical value of a cancelled report', async () => {
  await openReport([{ interpretation: [buildCodedConcept('HH')] }], { status: 'cancelled' });
  await screen.findByText(/The laboratory cancelled this test/);

  expect(screen.queryByText(/call your doctor/)).toBeNull();
});

test('marks a critical report in the list, in the danger colour', async () => {
  await publishLabReport(server, patientNumber, [{ interpretation: [buildCodedConcept('HH')] }]);

  await renderPortal({ user, initialUrl: '/lab-results' });

  expect(await screen.findByText('Critical')).toHaveStyle({ color: LIGHT_COLORS.danger });
});

test.each([
  ['1.020', { valueQuantity: buildQuantity(JSON.rawJSON('1.020'), '1') }],
  ['Reference range: above 59 mg/dL', { referenceRange: [{ text: '>59' }] }],
  [
    'Target: ≤ 80 mg/dL',
    {
      referenceRange: [{ text: '70 - 100' }, { type: { text: 'Target' }, high: buildQuantity(80) }],
    },
  ],
  ['Resistant', { valueQuantity: undefined, interpretation: [buildCodedConcept('R')] }],
])('shows "%s"', async (expectedText, elements) => {
  await openReport([elements]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('labels a report with its category', async () => {
  await openReport([], { category: [buildCodedConcept('RAD')], conclusion: 'No fracture' });

  expect(await screen.findByText('Imaging')).toBeOnTheScreen();
});

test("opens the report's PDF", async () => {
  await openReport([{}], { presentedForm: [buildAttachment(createPdf())] });

  await pressButton(/PDF/);

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test("opens an RTF note in the system's viewer", async () => {
  const { device } = await openReport([{ note: [{ text: '{\\rtf1 Repeat fasting}' }] }]);
  await pressButton(/RTF/);

  await pressButton('Open in another app');

  expect(device.shareSheet.openFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\.rtf$/),
    mimeType: 'application/rtf',
  });
});

test('says that an amended report has changed', async () => {
  await openReport([{}], { status: 'amended' });

  expect(await screen.findByText(/The laboratory changed this report/)).toBeOnTheScreen();
});

test('removes the values of an open report when it is retracted', async () => {
  const { report } = await openReport([{}]);
  await screen.findByText('90 mg/dL');

  await publishLabResources(server, patientNumber, [{ ...report, status: 'entered-in-error' }]);
  await screen.findByText('This report is no longer available');

  expect(screen.queryByText('90 mg/dL')).toBeNull();
});

describe('a test with results in two units', () => {
  beforeEach(async () => {
    await openReport([
      buildResult('2026-01-05', 108),
      buildResult('2026-06-05', 94),
      buildResult('2026-09-05', 5.1, 'mmol/L'),
    ]);
    await pressButton(/108 mg\/dL/);
  });

  test('charts only the results in the unit of the opened value', async () => {
    expect(await screen.findByLabelText('Glucose chart')).toHaveAccessibilityValue({
      text: '94 mg/dL, 5 June 2026',
    });
  });

  test('offers the other unit as a separate trend', async () => {
    await pressButton('Show results in mmol/L');

    expect(await screen.findByRole('button', { name: 'Show results in mg/dL' })).toBeOnTheScreen();
  });
});

test('shows the time of a result that shares its day with another', async () => {
  await openReport([
    buildResult('2026-06-05T08:00:00+03:00', 92),
    buildResult('2026-06-05T10:00:00+03:00', 151),
  ]);

  await pressButton(/92 mg\/dL/);

  expect(await screen.findByText('5 June 2026, 08:00')).toBeOnTheScreen();
});

test('draws no range band when the results have different ranges', async () => {
  await openReport([
    { ...buildResult('2026-01-05', 108), referenceRange: [{ high: buildQuantity(110) }] },
    { ...buildResult('2026-06-05', 94), referenceRange: [{ high: buildQuantity(100) }] },
  ]);

  await pressButton(/108 mg\/dL/);
  await screen.findByText(/different reference ranges/);

  expect(screen.queryByText('Reference range')).toBeNull();
});
