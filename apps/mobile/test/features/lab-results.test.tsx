import { routes } from '@portal/contract/route-table';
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
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const NORMAL_LIMITS = { low: buildQuantity(70), high: buildQuantity(100) };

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

test("shows each value with its unit, the laboratory's range and a text flag, flagged first", async () => {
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
  expect(rows[0]).toHaveAccessibleName(
    /High 130 mg\/dL Above the reference range, which is up to 100 mg\/dL$/,
  );
  expect(rows[1]).toHaveAccessibleName(
    /Normal 5 mg\/dL Within the reference range, which is 4 – 11 mg\/dL$/,
  );
  expect(rows[2]).toHaveAccessibleName(
    /Normal 55 mg\/dL Within the reference range, which is 40 mg\/dL or more$/,
  );
  expect(rows[3]).toHaveAccessibleName(/0\.00004 mg\/dL No reference range given$/);
});

test("shows a range's condition under its bar", async () => {
  await openReport([{ referenceRange: [{ ...NORMAL_LIMITS, text: 'Fasting' }] }]);

  expect(await screen.findByText('Reference range: 70 – 100 mg/dL (Fasting)')).toBeOnTheScreen();
});

test.each([
  [
    'Within the reference range, which is 70 – 100 mg/dL',
    { ...NORMAL_LIMITS, text: '70-100 mg/dL' },
  ],
  ['Below the reference range, which is above 90 mg/dL', { text: '>90' }],
])('a screen reader gets the bar of 90 mg/dL as "%s"', async (expectedLabel, range) => {
  await openReport([{ referenceRange: [range] }]);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('offers Records for a report without values', async () => {
  await openReport([]);

  expect(await screen.findByRole('button', { name: 'Open Records' })).toBeOnTheScreen();
});

test('shows the previous result of a test', async () => {
  const effectiveDateTime = '2025-10-12';
  await publishLabReport(server, patientNumber, [buildResult(effectiveDateTime, 104)], {
    effectiveDateTime,
  });

  await openReport([{}]);

  expect(await screen.findByText('Was 104 on 12 Oct 2025')).toBeOnTheScreen();
});

describe('a critical value', () => {
  let device;
  beforeEach(async () => {
    ({ device } = await openReport([{ interpretation: [buildCodedConcept('HH')] }]));
  });

  test('is named in an alert that advises a call', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Glucose: critically high.*call the hospital now/,
    );
  });

  test.each([
    ['Call the hospital', 'helpPhone'],
    ['Call 112', 'emergencyPhone'],
  ])('offers "%s", which dials %s', async (label, fieldName) => {
    const configuration = await user.api.callRoute(routes.getAppConfiguration, {});

    await pressButton(label);

    expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(configuration[fieldName]);
  });
});

test('gives no advice for a critical value of a cancelled report', async () => {
  await openReport([{ interpretation: [buildCodedConcept('HH')] }], { status: 'cancelled' });
  await screen.findByText(/The laboratory cancelled this test/);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('marks a critical report in the list', async () => {
  await publishLabReport(server, patientNumber, [{ interpretation: [buildCodedConcept('HH')] }]);

  await renderPortal({ user, initialUrl: '/lab-results' });

  expect(await screen.findByText('Critical')).toBeOnTheScreen();
});

test.each([
  ['1.020', { valueQuantity: buildQuantity(JSON.rawJSON('1.020'), '1') }],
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
