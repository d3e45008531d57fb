import { routes } from '@portal/contract/route-table';
import { getClinicDate } from './clinic-date.ts';
import type { SeedContext } from './seed-context.ts';
import { CHILD_PATIENT_NUMBER, DEMO_PATIENT_NUMBER, PARENT_PATIENT_NUMBER } from './seed-family.ts';

const SAMPLE_VISITS = [
  {
    code: 'V-1001',
    patientNumber: DEMO_PATIENT_NUMBER,
    doctorCode: 'IST-CARD-1',
    dayOffset: -32,
    time: '10:30',
    summary:
      'Essential hypertension (I10) and high cholesterol (E78.0), both improving. ECG shows normal sinus rhythm. Keep measuring blood pressure at home.',
  },
  {
    code: 'V-1002',
    patientNumber: DEMO_PATIENT_NUMBER,
    doctorCode: 'IST-INT-1',
    dayOffset: -110,
    time: '09:00',
    summary: 'Iron deficiency anaemia (D50.9), mild. Vitamin D deficiency (E55.9).',
  },
  {
    code: 'V-1003',
    patientNumber: DEMO_PATIENT_NUMBER,
    doctorCode: 'IST-ORTH-2',
    dayOffset: -260,
    time: '14:20',
    summary: 'Sprain of the right ankle (S93.4). No fracture on the X-ray.',
  },
  {
    code: 'V-1004',
    patientNumber: PARENT_PATIENT_NUMBER,
    doctorCode: 'IST-ENDO-1',
    dayOffset: -85,
    time: '11:00',
    summary: 'Type 2 diabetes without complications (E11.9). Treatment continues unchanged.',
  },
  {
    code: 'V-1005',
    patientNumber: CHILD_PATIENT_NUMBER,
    doctorCode: 'IST-PED-1',
    dayOffset: -60,
    time: '15:40',
    summary: 'Routine child health examination (Z00.1). Growth is as expected for her age.',
  },
  {
    code: 'V-1006',
    patientNumber: CHILD_PATIENT_NUMBER,
    doctorCode: 'IST-PED-1',
    dayOffset: -1,
    time: '14:30',
    summary:
      'Open wound of the left knee (S81.0), cleaned and dressed. Change the dressing this week.',
  },
];

const SAMPLE_FOLLOW_UPS = [
  { code: 'F-1001', visitCode: 'V-1001', dayOffset: 21, description: 'Blood pressure review' },
  {
    code: 'F-1002',
    visitCode: 'V-1002',
    dayOffset: -38,
    description: 'Repeat blood count',
    status: 'done' as const,
  },
  {
    code: 'F-1003',
    visitCode: 'V-1003',
    dayOffset: -230,
    description: 'Ankle check',
    status: 'done' as const,
  },
  {
    code: 'F-1004',
    visitCode: 'V-1004',
    dayOffset: 5,
    description: 'HbA1c check',
    testCodes: ['HBA1C', 'GLU'],
  },
  { code: 'F-1005', visitCode: 'V-1005', dayOffset: 305, description: 'Yearly check-up' },
];

export async function seedVisits({ backOffice, firstSeedDate }: SeedContext): Promise<void> {
  const visits = SAMPLE_VISITS.map(({ dayOffset, ...visit }) => ({
    ...visit,
    date: getClinicDate(firstSeedDate, dayOffset),
  }));
  await backOffice.callRoute(routes.importVisits, { body: { items: visits } });

  const followUps = SAMPLE_FOLLOW_UPS.map(({ dayOffset, ...followUp }) => ({
    ...followUp,
    dueDate: getClinicDate(firstSeedDate, dayOffset),
  }));
  await backOffice.callRoute(routes.importFollowUps, { body: { items: followUps } });
}
