import { DEMO_PATIENT_NUMBER, PARENT_PATIENT_NUMBER } from './seed-family.ts';

interface SampleTest {
  loinc: string;
  name: string;
  unit: string;
  low?: number;
  high?: number;
  criticalHigh?: number;
  /** One value per item of the panel's `dayOffsets`. */
  values: number[];
}

export interface SamplePanel {
  patientNumber: string;
  loinc: string;
  name: string;
  dayOffsets: number[];
  tests: SampleTest[];
}

export const SAMPLE_PANELS: SamplePanel[] = [
  {
    patientNumber: DEMO_PATIENT_NUMBER,
    loinc: '57698-3',
    name: 'Lipid panel',
    dayOffsets: [-410, -280, -150, -33],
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
    patientNumber: DEMO_PATIENT_NUMBER,
    loinc: '51990-0',
    name: 'Basic metabolic panel',
    dayOffsets: [-280, -150, -38],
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
    patientNumber: DEMO_PATIENT_NUMBER,
    loinc: '58410-2',
    name: 'Complete blood count',
    dayOffsets: [-410, -112, -38],
    tests: [
      {
        loinc: '718-7',
        name: 'Haemoglobin',
        unit: 'g/dL',
        low: 12,
        high: 16,
        values: [12.8, 11.1, 12.6],
      },
      {
        loinc: '4544-3',
        name: 'Haematocrit',
        unit: '%',
        low: 36,
        high: 46,
        values: [38.5, 34.2, 37.9],
      },
      {
        loinc: '787-2',
        name: 'Mean cell volume',
        unit: 'fL',
        low: 80,
        high: 100,
        values: [87, 78, 85],
      },
    ],
  },
  {
    patientNumber: PARENT_PATIENT_NUMBER,
    loinc: '4548-4',
    name: 'HbA1c',
    dayOffsets: [-270, -180, -87],
    tests: [
      { loinc: '4548-4', name: 'HbA1c', unit: '%', low: 4, high: 5.6, values: [7.6, 7.3, 7.1] },
    ],
  },
  {
    patientNumber: PARENT_PATIENT_NUMBER,
    loinc: '24362-6',
    name: 'Kidney panel',
    dayOffsets: [-87, -1],
    tests: [
      { loinc: '2951-2', name: 'Sodium', unit: 'mmol/L', low: 136, high: 145, values: [141, 139] },
      {
        loinc: '2823-3',
        name: 'Potassium',
        unit: 'mmol/L',
        low: 3.5,
        high: 5.1,
        criticalHigh: 6,
        values: [4.9, 6.4],
      },
      {
        loinc: '2160-0',
        name: 'Creatinine',
        unit: 'mg/dL',
        low: 0.7,
        high: 1.2,
        values: [1.1, 1.4],
      },
    ],
  },
];
