import { buildCodedConcept, buildQuantity } from '@portal/test-support/lab-results';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';
import {
  buildClinicalStatus,
  buildResource,
  buildVerificationStatus,
  listAllItems,
} from './clinical-resources.ts';

// Today is 2027-01-11.
const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

async function importItem(resourceType: string, elements, ...otherResources) {
  await user.publishResources(buildResource(resourceType, elements), ...otherResources);

  const [item] = await listAllItems(user);
  return item;
}

function buildValidity(end: string) {
  return { dispenseRequest: { validityPeriod: { end } } };
}

function buildSteps(...repeats) {
  return { dosageInstruction: repeats.map((repeat) => ({ timing: { repeat } })) };
}

const ENDED_STEP = { boundsPeriod: { end: '2027-01-10' } };
const RUNNING_STEP = { boundsPeriod: { end: '2027-01-20' } };
const WEEK_STEP = { boundsDuration: { value: 7, code: 'd' } };

function buildWeekSteps(...sequences) {
  return {
    dosageInstruction: sequences.map((sequence) => ({ sequence, timing: { repeat: WEEK_STEP } })),
  };
}

test.each([
  ['MedicationRequest', { status: 'on-hold' }, 'onHold'],
  ['MedicationRequest', { status: 'cancelled' }, 'cancelled'],
  ['MedicationRequest', { status: 'unknown' }, 'unknown'],
  ['MedicationRequest', { intent: 'plan' }, 'planned'],
  ['MedicationRequest', { intent: 'plan', reportedBoolean: true }, 'active'],
  ['MedicationRequest', buildValidity('2026-12'), 'expired'],
  ['MedicationRequest', buildValidity('2027-01-10T22:00:00Z'), 'active'],
  ['MedicationRequest', buildValidity('0001-01-01T00:00:00Z'), 'active'],
  ['MedicationRequest', { ...buildValidity('2028'), ...buildSteps(ENDED_STEP) }, 'expired'],
  ['MedicationRequest', { ...buildValidity('2026'), ...buildSteps(RUNNING_STEP) }, 'active'],
  ['MedicationRequest', buildSteps(ENDED_STEP, {}), 'active'],
  ['MedicationRequest', buildSteps({}, { boundsPeriod: { start: '2027-02' } }), 'active'],
  ['MedicationRequest', { authoredOn: '2027-01-01', ...buildSteps(WEEK_STEP) }, 'expired'],
  [
    'MedicationRequest',
    { authoredOn: '2027-01-01', ...buildSteps(WEEK_STEP, WEEK_STEP) },
    'active',
  ],
  ['MedicationRequest', { authoredOn: '2027-01-01', ...buildWeekSteps(1, 1) }, 'expired'],
  ['MedicationRequest', { authoredOn: '2027-01-01', ...buildWeekSteps(1, 2) }, 'active'],
  ['MedicationStatement', { status: 'intended' }, 'planned'],
  ['MedicationStatement', { effectivePeriod: { end: '2026' } }, 'expired'],
  ['AllergyIntolerance', { clinicalStatus: undefined }, 'active'],
  ['AllergyIntolerance', buildVerificationStatus('unconfirmed'), 'unconfirmed'],
  ['AllergyIntolerance', buildClinicalStatus('inactive'), 'inactive'],
  ['Condition', { clinicalStatus: undefined }, 'unknown'],
  ['Condition', buildVerificationStatus('provisional'), 'unconfirmed'],
  ['Condition', { abatementDateTime: '2020' }, 'resolved'],
  ['Condition', { abatementString: 'In childhood' }, 'resolved'],
  ['Condition', { abatementDateTime: '2020', ...buildClinicalStatus('remission') }, 'remission'],
  ['Condition', { abatementDateTime: '2020', ...buildClinicalStatus('relapse') }, 'active'],
])('%s with %j has the status %s', async (resourceType, elements, expected) => {
  expect(await importItem(resourceType, elements)).toMatchObject({ status: expected });
});

test.each([
  ['MedicationRequest', { doNotPerform: true }],
  ['MedicationRequest', { intent: 'proposal' }],
  ['MedicationRequest', { status: 'draft' }],
  ['MedicationStatement', { status: 'not-taken' }],
  ['MedicationStatement', { medicationCodeableConcept: buildCodedConcept('no-medication-info') }],
  ['AllergyIntolerance', { verificationStatus: { text: 'Entered in Error' } }],
  ['AllergyIntolerance', { code: buildCodedConcept('409137002') }],
  ['Condition', { code: { coding: [{ code: 'Z82.49' }], text: 'Heart disease' } }],
  ['Condition', { category: [{ text: 'Family history' }] }],
  ['Immunization', { status: 'not-done' }],
])('%s with %j is in no list', async (resourceType, elements) => {
  expect(await importItem(resourceType, elements)).toBeUndefined();
});

test.each([
  [{ onsetDateTime: '1948' }, { startDate: '1948' }],
  [{ onsetPeriod: { start: '2012-06' } }, { startDate: '2012-06' }],
  [{ onsetString: 'In childhood' }, { startDate: null, dateText: 'In childhood' }],
])('the onset %j keeps its precision', async (elements, expected) => {
  expect(await importItem('Condition', elements)).toMatchObject(expected);
});

test('an allergy without a code is named by the substance of its reaction', async () => {
  const reaction = {
    substance: { text: 'Peanut' },
    manifestation: [{ text: 'Wheeze' }],
    severity: 'severe',
  };

  expect(
    await importItem('AllergyIntolerance', { code: undefined, reaction: [reaction] }),
  ).toMatchObject({
    name: 'Peanut',
    reaction: 'Wheeze',
    isSevere: true,
  });
});

test('an allergy with a general code names the substance of each reaction', async () => {
  const reaction = [
    { substance: { text: 'Amoxicillin' }, manifestation: [{ text: 'Hives' }, { text: 'Wheeze' }] },
    { substance: { text: 'Codeine' }, manifestation: [{ text: 'Vomiting' }] },
  ];

  const item = await importItem('AllergyIntolerance', { code: { text: 'Drug allergy' }, reaction });

  expect(item.reaction).toBe('Amoxicillin: Hives, Wheeze; Codeine: Vomiting');
});

describe('a medicine that is given by reference', () => {
  const elements = {
    medicationCodeableConcept: undefined,
    medicationReference: { reference: 'Medication/m' },
  };
  const medication = { resourceType: 'Medication', id: 'm', code: { text: 'Warfarin 5 mg' } };

  test('has the name of the Medication', async () => {
    const { name } = await importItem('MedicationRequest', elements, medication);

    expect(name).toBe('Warfarin 5 mg');
  });

  test('is named by its ingredients when it has no code', async () => {
    const ingredient = ['Urea', 'Lanolin'].map((text) => ({ itemCodeableConcept: { text } }));

    const { name } = await importItem('MedicationRequest', elements, {
      ...medication,
      code: undefined,
      ingredient,
    });

    expect(name).toBe('Urea + Lanolin');
  });

  test('is withheld by a label of the Medication', async () => {
    const meta = { security: [{ code: 'NOPAT' }] };

    expect(
      await importItem('MedicationRequest', elements, { ...medication, meta }),
    ).toBeUndefined();
  });

  test('is refused when nothing in the bundle names it', async () => {
    await expect(importItem('MedicationRequest', elements)).rejects.toMatchObject({
      errors: [{ row: 2, field: 'medication[x]' }],
    });
  });
});

describe('a dosage', () => {
  test('has every step in sequence, also one that repeats an earlier text', async () => {
    const dosageInstruction = [
      { sequence: 2, text: '2 tablets', patientInstruction: 'With food' },
      { sequence: 3, text: '1 tablet' },
      { sequence: 1, text: '1 tablet' },
    ];

    expect(await importItem('MedicationRequest', { dosageInstruction })).toMatchObject({
      dosage: '1 tablet\n2 tablets · With food\n1 tablet',
      turkishDosage: null,
    });
  });

  test.each([
    [
      { timing: { repeat: { period: 1, periodUnit: 'wk', dayOfWeek: ['mon'], when: ['PCV'] } } },
      '7.5 mg, 1 × / week, Monday, after dinner',
      '7.5 mg, 1 × / hafta, Pazartesi, akşam yemeğinden sonra',
    ],
    [
      {
        timing: { repeat: { period: 4, periodMax: 6, periodUnit: 'h', ...WEEK_STEP } },
        asNeededBoolean: true,
      },
      '7.5 mg, 1 × / 4–6 hours, as needed, 7 days',
      '7.5 mg, 1 × / 4–6 saat, gerektiğinde, 7 gün',
    ],
  ])('without text is written from its codes: %j', async (step, dosage, turkishDosage) => {
    const doseAndRate = [{ doseQuantity: buildQuantity(7.5, 'mg') }];

    const item = await importItem('MedicationRequest', {
      dosageInstruction: [{ ...step, doseAndRate }],
    });

    expect(item).toMatchObject({ dosage, turkishDosage });
  });
});
