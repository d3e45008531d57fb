import {
  buildCodedConcept,
  buildObservation,
  buildQuantity,
  buildReport,
  listLabReports,
} from '@portal/test-support/lab-results';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

const observation = buildObservation();
const report = buildReport([observation]);
const correctedObservation = { ...observation, valueQuantity: buildQuantity(95) };
const amendedReport = { ...report, status: 'amended' };
const retractedReport = { ...report, status: 'entered-in-error' };

async function listValues() {
  return (await listLabReports(user)).map(({ values }) => values.map(({ value }) => value));
}

describe('repeated imports', () => {
  test('importing again changes nothing', async () => {
    await user.publishResources(report, observation);
    const expectedReports = await listLabReports(user);

    await user.publishResources(report, observation);

    expect(await listLabReports(user)).toEqual(expectedReports);
  });

  test('counts a later export of the same results as unchanged', async () => {
    await user.publishResources(report, observation);

    const result = await user.publishResources(
      { ...report, meta: { lastUpdated: '2026-12-01T10:00:00Z' } },
      observation,
    );

    expect(result).toMatchObject({
      reports: { imported: 0, unchanged: 1 },
      observations: { imported: 0, unchanged: 1 },
    });
  });

  test.each([
    ['another UTC offset', { effectiveDateTime: '2026-11-02T05:30:00Z' }],
    ['decomposed accents', { code: { text: 'Kan şekeri'.normalize('NFD') } }],
    ['a no-break space', { code: { text: 'Kan\u00A0şekeri' } }],
  ])('counts the same result with %s as unchanged', async (_description, overrides) => {
    const originalObservation = { ...observation, code: { text: 'Kan şekeri' } };
    await user.publishResources(originalObservation);

    const result = await user.publishResources({ ...originalObservation, ...overrides });

    expect(result.observations.unchanged).toBe(1);
  });
});

describe('amendments', () => {
  test('an amended report replaces the old one', async () => {
    await user.publishResources(report, observation);

    await user.publishResources(amendedReport, correctedObservation);

    expect(await listLabReports(user)).toMatchObject([
      { status: 'amended', values: [{ value: 95 }] },
    ]);
  });

  test('an amended report drops a value that it no longer lists', async () => {
    const extraObservation = buildObservation({ valueQuantity: buildQuantity(900) });
    await user.publishResources(
      buildReport([observation, extraObservation], { id: report.id }),
      observation,
      extraObservation,
    );

    await user.publishResources(amendedReport, observation);

    expect(await listValues()).toEqual([[90]]);
  });

  test('an Observation that is corrected alone changes inside its report', async () => {
    await user.publishResources(report, observation);

    await user.publishResources(correctedObservation);

    expect(await listLabReports(user)).toMatchObject([
      { name: 'Basic metabolic panel', values: [{ value: 95 }] },
    ]);
  });

  test('a correction with no category or range replaces a stored value', async () => {
    const potassium = buildObservation({ valueQuantity: buildQuantity(4.2, 'mmol/L') });
    await user.publishResources(buildReport([potassium]), potassium);

    await user.publishResources({
      ...potassium,
      status: 'corrected',
      category: undefined,
      valueQuantity: buildQuantity(6.8, 'mmol/L'),
      interpretation: [buildCodedConcept('HH')],
    });

    expect(await listLabReports(user)).toMatchObject([
      { values: [{ value: 6.8, flag: 'criticalHigh' }] },
    ]);
  });

  test('an update to a stored Observation applies in any category', async () => {
    await user.publishResources(report, observation);

    await user.publishResources({ ...correctedObservation, category: [buildCodedConcept('exam')] });

    expect(await listValues()).toEqual([[95]]);
  });

  test('a correction with no category survives the later arrival of the original', async () => {
    await user.publishResources({
      ...correctedObservation,
      status: 'corrected',
      category: undefined,
    });

    await user.publishResources(report, observation);

    expect(await listValues()).toEqual([[95]]);
  });

  test('a report replaces the standalone report of an Observation that it lists', async () => {
    await user.publishResources(observation);

    await user.publishResources(report, observation);

    expect(await listLabReports(user)).toMatchObject([
      { name: 'Basic metabolic panel', valueCount: 1 },
    ]);
  });

  test('the original bundle does not undo an amendment', async () => {
    await user.publishResources(amendedReport, correctedObservation);

    await user.publishResources(report, observation);

    expect(await listValues()).toEqual([[95]]);
  });

  test('an earlier issue does not replace a later one with the same status', async () => {
    await user.publishResources({ ...correctedObservation, issued: '2026-11-03T10:00:00Z' });

    await user.publishResources({ ...observation, issued: '2026-11-02T10:00:00Z' });

    expect(await listValues()).toEqual([[95]]);
  });
});

describe('retractions', () => {
  test('entered-in-error retracts a report with its final Observations', async () => {
    await user.publishResources(report, observation);

    await user.publishResources(retractedReport, observation);

    expect(await listValues()).toEqual([]);
  });

  test('a retraction needs only the id, status and subject', async () => {
    await user.publishResources(report, observation);
    const { resourceType, id, status, subject } = retractedReport;

    await user.publishResources({ resourceType, id, status, subject });

    expect(await listValues()).toEqual([]);
  });

  test('a retracted report also hides an Observation that was published before it', async () => {
    await user.publishResources(observation);

    await user.publishResources(retractedReport, observation);

    expect(await listValues()).toEqual([]);
  });

  test('a retracted Observation is removed from its report', async () => {
    const otherObservation = buildObservation({ valueQuantity: buildQuantity(140) });
    await user.publishResources(
      buildReport([observation, otherObservation]),
      observation,
      otherObservation,
    );

    await user.publishResources({ ...observation, status: 'entered-in-error' });

    expect(await listValues()).toEqual([[140]]);
  });

  test('a retraction applies although its issue time is earlier', async () => {
    await user.publishResources({ ...amendedReport, issued: '2026-11-03T10:00:00Z' }, observation);

    await user.publishResources({ ...retractedReport, issued: '2026-11-02T10:00:00Z' });

    expect(await listValues()).toEqual([]);
  });

  test('the original bundle does not undo a retraction', async () => {
    await user.publishResources(retractedReport);

    await user.publishResources(report, observation);

    expect(await listValues()).toEqual([]);
  });

  test('a new report keeps an Observation that an outdated report also lists', async () => {
    await user.publishResources(retractedReport);

    await user.publishResources(report, buildReport([observation]), observation);

    expect(await listValues()).toEqual([[90]]);
  });

  test('a retracted panel hides a member that precedes it in the bundle', async () => {
    const retractedPanel = buildObservation({
      status: 'entered-in-error',
      hasMember: [{ reference: `Observation/${observation.id}` }],
    });

    await user.publishResources(observation, retractedPanel);

    expect(await listValues()).toEqual([]);
  });

  test('a later issue publishes a retracted report again', async () => {
    await user.publishResources(report, observation);
    await user.publishResources({ ...retractedReport, issued: '2026-11-02T10:00:00Z' });

    await user.publishResources({ ...report, issued: '2026-11-03T10:00:00Z' }, observation);

    expect(await listValues()).toEqual([[90]]);
  });
});

test('a delayed bundle supplies a value that the later report lists but lacks', async () => {
  const sodium = buildObservation({ valueQuantity: buildQuantity(140) });
  await user.publishResources({ ...buildReport([observation, sodium]), id: report.id }, sodium);

  await user.publishResources({ ...report, status: 'partial' }, observation);

  expect(await listValues()).toEqual([[observation.valueQuantity.value, 140]]);
});

test('an update to a value of a retracted report does not become a report of its own', async () => {
  await user.publishResources(report, observation);
  await user.publishResources({ ...retractedReport, result: undefined });

  const { warnings } = await user.publishResources({ ...correctedObservation, status: 'amended' });

  expect(await listValues()).toEqual([]);
  expect(warnings).toHaveLength(1);
});

test('a corrected member returns with its retracted panel', async () => {
  const hasMember = [{ reference: `Observation/${observation.id}` }];
  const panel = buildObservation({ hasMember, valueQuantity: undefined });
  const later = { issued: '2027-01-11T08:00:00+03:00' };
  await user.publishResources(panel, observation);
  await user.publishResources({ ...panel, status: 'entered-in-error' }, observation);

  await user.publishResources({ ...panel, ...later }, { ...correctedObservation, ...later });

  expect(await listValues()).toEqual([[95]]);
});

test('a value of a retracted report does not return through its panel', async () => {
  const hasMember = [{ reference: `Observation/${observation.id}` }];
  const panel = buildObservation({ hasMember, valueQuantity: undefined });
  const panelReport = buildReport([panel]);
  await user.publishResources(panelReport, panel, observation);
  await user.publishResources({ ...panelReport, status: 'entered-in-error', result: undefined });

  await user.publishResources(panel, { ...correctedObservation, status: 'amended' });

  expect(await listValues()).toEqual([]);
});
