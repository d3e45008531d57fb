import { addDays } from '@portal/contract/calendar-dates';
import type { FhirResource } from '@portal/contract/lab-results';
import { routes } from '@portal/contract/route-table';
import {
  buildHl7Concept,
  buildLoincConcept,
} from '../../src/features/record-export/fhir-elements.ts';
import { UCUM_SYSTEM } from '../../src/fhir/element-schemas.ts';
import type { SeedContext } from './seed-context.ts';
import { DEMO_PATIENT_NUMBER } from './seed-family.ts';

interface SampleTest {
  loinc: string;
  name: string;
  unit: string;
  low?: number;
  high?: number;
  /** One value per item of the panel's `dayOffsets`. */
  values: number[];
}

interface SamplePanel {
  loinc: string;
  name: string;
  dayOffsets: number[];
  tests: SampleTest[];
}

const SAMPLE_PANELS: SamplePanel[] = [
  {
    loinc: '57698-3',
    name: 'Lipid panel',
    dayOffsets: [-410, -280, -150, -20],
    tests: [
      {
        loinc: '2093-3',
        name: 'Total cholesterol',
        unit: 'mg/dL',
        high: 200,
        values: [241, 226, 208, 196],
      },
      {
        loinc: '18262-6',
        name: 'LDL cholesterol',
        unit: 'mg/dL',
        high: 100,
        values: [162, 147, 130, 116],
      },
      {
        loinc: '2085-9',
        name: 'HDL cholesterol',
        unit: 'mg/dL',
        low: 40,
        values: [44, 47, 50, 55],
      },
      {
        loinc: '2571-8',
        name: 'Triglycerides',
        unit: 'mg/dL',
        high: 150,
        values: [175, 160, 140, 125],
      },
    ],
  },
  {
    loinc: '51990-0',
    name: 'Basic metabolic panel',
    dayOffsets: [-280, -150, -21],
    tests: [
      {
        loinc: '2345-7',
        name: 'Glucose',
        unit: 'mg/dL',
        low: 70,
        high: 100,
        values: [108, 101, 94],
      },
      {
        loinc: '2160-0',
        name: 'Creatinine',
        unit: 'mg/dL',
        low: 0.5,
        high: 1.1,
        values: [0.82, 0.79, 0.84],
      },
      {
        loinc: '2951-2',
        name: 'Sodium',
        unit: 'mmol/L',
        low: 136,
        high: 145,
        values: [139, 141, 140],
      },
      {
        loinc: '2823-3',
        name: 'Potassium',
        unit: 'mmol/L',
        low: 3.5,
        high: 5.1,
        values: [4.2, 4.5, 4.1],
      },
    ],
  },
  {
    loinc: '58410-2',
    name: 'Complete blood count',
    dayOffsets: [-410, -60],
    tests: [
      {
        loinc: '718-7',
        name: 'Haemoglobin',
        unit: 'g/dL',
        low: 12,
        high: 16,
        values: [12.8, 11.4],
      },
      { loinc: '4544-3', name: 'Haematocrit', unit: '%', low: 36, high: 46, values: [38.5, 34.9] },
      {
        loinc: '787-2',
        name: 'Mean cell volume',
        unit: 'fL',
        low: 80,
        high: 100,
        values: [87, 82],
      },
    ],
  },
];

function buildQuantity(value: number | undefined, unit: string): object | undefined {
  return value === undefined ? undefined : { value, unit, system: UCUM_SYSTEM, code: unit };
}

function buildPanelResources(panel: SamplePanel, firstSeedDate: string): FhirResource[] {
  return panel.dayOffsets.flatMap((dayOffset, valueIndex) => {
    const commonElements = {
      status: 'final',
      subject: {
        identifier: { type: buildHl7Concept('v2-0203', 'MR'), value: DEMO_PATIENT_NUMBER },
      },
      effectiveDateTime: `${addDays(firstSeedDate, dayOffset)}T06:30:00Z`,
    };
    const observations = panel.tests.map(({ loinc, name, unit, low, high, values }) => ({
      ...commonElements,
      resourceType: 'Observation',
      id: `${loinc}.${valueIndex}`,
      code: buildLoincConcept(loinc, name),
      valueQuantity: buildQuantity(values[valueIndex], unit),
      referenceRange: [{ low: buildQuantity(low, unit), high: buildQuantity(high, unit) }],
    }));
    const report = {
      ...commonElements,
      resourceType: 'DiagnosticReport',
      id: `${panel.loinc}.${valueIndex}`,
      category: [buildHl7Concept('v2-0074', 'LAB')],
      code: buildLoincConcept(panel.loinc, panel.name),
      result: observations.map(({ id }) => ({ reference: `Observation/${id}` })),
    };
    return [report, ...observations];
  });
}

export async function seedLabResults({ backOffice, firstSeedDate }: SeedContext): Promise<void> {
  const resources = SAMPLE_PANELS.flatMap((panel) => buildPanelResources(panel, firstSeedDate));

  await backOffice.callRoute(routes.importFhirBundle, {
    body: { resourceType: 'Bundle', entry: resources.map((resource) => ({ resource })) },
  });
}
