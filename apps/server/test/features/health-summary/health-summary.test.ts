import { routes } from '@portal/contract/route-table';
import { createLinkedUser, listAccessLog } from '@portal/test-support/access-log';
import {
  createClinicalItem,
  publishClinicalItem,
  updateEmergencyDetails,
} from '@portal/test-support/clinical-lists';
import { createCaregiver } from '@portal/test-support/family';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import {
  buildCodedConcept,
  buildLoincConcept,
  buildQuantity,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { createSignedInUser } from '@portal/test-support/users';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';
import { readSummary, requestSummary } from './summary-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

async function getSummary(query = {}, profile = user) {
  return readSummary(await requestSummary(server, profile, query));
}

async function getSummaryText(query = {}, profile = user) {
  return (await getSummary(query, profile)).text;
}

function buildGlucose(value: number, overrides = {}) {
  return {
    effectiveDateTime: '2027-01-05',
    valueQuantity: buildQuantity(value),
    referenceRange: [{ high: buildQuantity(100) }],
    ...overrides,
  };
}

/** Publishes active items with the names `prefix` + 0, `prefix` + 1 and so on. */
function publishItems(route, prefix: string, count: number) {
  const { patientNumber } = user;
  const items = Array.from({ length: count }, (_, index) => ({
    patientNumber,
    code: `${patientNumber}-${prefix}${index}`,
    name: prefix + index,
    status: 'active',
  }));
  return server.backOffice.callRoute(route, { body: { items } });
}

describe('the lists', () => {
  test('an empty record gives one page that does not deny allergies', async () => {
    expect(await getSummary()).toEqual({
      pageCount: 1,
      text: expect.stringContaining('Allergies None recorded'),
    });
  });

  test('says when hospital records are not connected', async () => {
    expect(await getSummaryText({}, await createSignedInUser(server))).toContain('not connected');
  });

  test("marks the user's statement of no known allergies", async () => {
    await updateEmergencyDetails(user, { hasNoKnownAllergies: true });

    expect(await getSummaryText()).toContain('No known allergies ◆');
  });

  test('shows an unconfirmed allergy as such, before the medicines', async () => {
    await publishClinicalItem(server, user, 'allergy', { name: 'Latex', status: 'unconfirmed' });

    expect(await getSummaryText()).toContain('Latex (Unconfirmed) Current medicines');
  });

  test("marks the user's medicine and not the hospital's", async () => {
    await createClinicalItem(user, 'medication', { name: 'Aspirin', dosage: 'Mornings' });
    await publishClinicalItem(server, user, 'medication', { name: 'Ramipril', dosage: 'Evenings' });

    expect(await getSummaryText()).toContain('Aspirin ◆ Mornings Ramipril Evenings');
  });

  test('omits a stopped medicine', async () => {
    await publishClinicalItem(server, user, 'medication', { name: 'Warfarin', status: 'stopped' });

    expect(await getSummaryText()).not.toContain('Warfarin');
  });

  test('lists a medicine on hold apart from the current ones', async () => {
    await publishClinicalItem(server, user, 'medication', { name: 'Warfarin', status: 'onHold' });

    expect(await getSummaryText()).toMatch(/medicines None recorded Other .* Warfarin \(On hold\)/);
  });

  test("omits the user's note", async () => {
    await createClinicalItem(user, 'medication', { note: 'Private' });

    expect(await getSummaryText()).not.toContain('Private');
  });

  test('marks an overdue follow-up', async () => {
    await publishFollowUp(server, await publishVisit(server, user), {
      description: 'Eye exam',
      dueDate: '2027-01-08',
    });

    expect(await getSummaryText()).toContain('Eye exam 8 Jan 2027 Overdue');
  });
});

describe('the period', () => {
  test.each([
    [undefined, ['2026-06-01', '2026-12-01'], '1 Dec 2026'],
    [undefined, ['2026-12-01', '2027-01-11'], '1 Dec 2026'],
    [undefined, [], '14 Oct 2026'],
    ['month', ['2026-12-01'], '13 Dec 2026'],
  ])('period=%s with visits on %j starts on %s', async (period, visitDates, expected) => {
    for (const date of visitDates) await publishVisit(server, user, { date, time: '08:00' });

    expect(await getSummaryText({ period })).toContain(`Period: ${expected} – 11 Jan 2027`);
  });

  test('excludes an earlier reading from the statistics', async () => {
    await createIndicatorEntry(server, user, {
      type: 'pulse',
      value: 150,
      measuredAt: '2026-12-12T23:30:00+03:00',
    });
    await createIndicatorEntry(server, user, {
      type: 'pulse',
      value: 60,
      measuredAt: '2026-12-13T00:30:00+03:00',
    });
    await createIndicatorEntry(server, user, { type: 'pulse', value: 80 });

    expect(await getSummaryText({ period: 'month' })).toContain(
      'Readings: 2 80 11 Jan 2027 70 60 – 80',
    );
  });

  test('excludes an earlier lab value', async () => {
    await user.publishValues(buildGlucose(126, { effectiveDateTime: '2026-12-12T23:30:00+03:00' }));

    expect(await getSummaryText({ period: 'month' })).toContain('No results in this period');
  });
});

describe('lab values', () => {
  test('shows a flagged value with its range', async () => {
    await user.publishValues(buildGlucose(126));

    expect(await getSummaryText()).toMatch(/Glucose 126 mg\/ ?dL High ≤ 100 5 Jan 2027/);
  });

  test('does not count a result without a range as normal', async () => {
    await user.publishValues(buildGlucose(90), buildGlucose(300, { referenceRange: undefined }));

    expect(await getSummaryText()).toContain(
      'Normal results: 1. Results with no flag or usable range: 1.',
    );
  });

  test('shows a later normal result beside a flagged value', async () => {
    await user.publishValues(buildGlucose(126));
    await user.publishValues(buildGlucose(91, { effectiveDateTime: '2027-01-09' }));

    expect(await getSummaryText()).toMatch(/High ≤ 100 5 Jan 2027 91 mg\/ ?dL 9 Jan 2027/);
  });

  test('shows a later flagged result once', async () => {
    await user.publishValues(buildGlucose(126));
    await user.publishValues(buildGlucose(141, { effectiveDateTime: '2027-01-09' }));

    expect((await getSummaryText()).match(/141 mg/g)).toHaveLength(1);
  });

  test('omits the values of a cancelled report', async () => {
    await publishLabReport(server, user.patientNumber, [buildGlucose(126)], {
      status: 'cancelled',
    });

    expect(await getSummaryText()).toContain('No results in this period');
  });

  test('a repeated test does not displace another test', async () => {
    const repeatedValues = Array.from({ length: 90 }, (_, index) => buildGlucose(110 + index));
    const code = buildLoincConcept('3094-0', 'Urea');

    await user.publishValues(
      ...repeatedValues,
      buildGlucose(120, { code, effectiveDateTime: '2026-12-01' }),
    );

    expect(await getSummaryText()).toContain('Urea 120');
  });
});

describe('the page limit', () => {
  test('counts the conditions that do not fit on two pages', async () => {
    await publishItems(routes.importMedications, 'Drug', 30);
    await publishItems(routes.importConditions, 'Finding', 150);

    const { pageCount, text } = await getSummary();

    expect(pageCount).toBe(2);
    expect(text).toContain(`Not shown: ${150 - text.match(/Finding\d+/g).length} more`);
  });

  test('counts the critical values that do not fit', async () => {
    const interpretation = [buildCodedConcept('HH')];
    await user.publishValues(
      ...Array.from({ length: 90 }, (_, index) => buildGlucose(500 + index, { interpretation })),
    );

    const text = await getSummaryText();

    expect(text).toContain(`Critical among them: ${90 - text.match(/Critically/g).length}.`);
  });

  test('adds pages to keep every allergy and current medicine', async () => {
    await publishItems(routes.importAllergies, 'Allergen', 40);
    await publishItems(routes.importMedications, 'Drug', 90);

    expect((await getSummaryText()).match(/(Allergen|Drug)\d+/g)).toHaveLength(130);
  });

  test('keeps every step of a dosage that is longer than a page', async () => {
    const dosage = Array.from({ length: 150 }, (_, index) => `Step${index}`).join('\n');
    await createClinicalItem(user, 'medication', { dosage });

    expect((await getSummaryText()).match(/Step\d+/g)).toHaveLength(150);
  });

  test('refuses more than 300 allergies and current medicines', async () => {
    await publishItems(routes.importMedications, 'Drug', 301);

    expect((await requestSummary(server, user)).status).toBe(413);
  });
});

test("uses the account's units", async () => {
  await user.api.callRoute(routes.updateUnitPreferences, { body: { weight: 'lb' } });
  await createIndicatorEntry(server, user, { type: 'weight', value: 80 });

  expect(await getSummaryText()).toContain('Weight lb Readings: 1 176.4');
});

test('uses the requested language', async () => {
  expect(await getSummaryText({ language: 'tr' })).toContain('Kullandığı ilaçlar Kayıt yok');
});

test("logs a caregiver's download", async () => {
  const patient = await createLinkedUser(server);

  await getSummary({}, await createCaregiver(server, patient));

  expect(await listAccessLog(patient, 'family')).toMatchObject([{ recordKind: 'healthSummary' }]);
});
