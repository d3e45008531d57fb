import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { getClinicDate } from './clinic-date.ts';
import type { SeedContext } from './seed-context.ts';
import { CHILD_PATIENT_NUMBER, DEMO_PATIENT_NUMBER, PARENT_PATIENT_NUMBER } from './seed-family.ts';

const DENIZ = { patientNumber: DEMO_PATIENT_NUMBER, status: 'active' } as const;
const KEMAL = { patientNumber: PARENT_PATIENT_NUMBER, status: 'active' } as const;
const ADA = { patientNumber: CHILD_PATIENT_NUMBER, status: 'active' } as const;

function addCodes<const Item>(items: Item[]): { items: (Item & { code: string })[] } {
  return { items: items.map((item, index) => ({ ...item, code: `S-${1001 + index}` })) };
}

async function seedMedications({ backOffice, firstSeedDate }: SeedContext): Promise<void> {
  const anaemiaVisitDate = getClinicDate(firstSeedDate, -110);
  const anaemiaCourse = {
    ...DENIZ,
    status: 'completed',
    startDate: anaemiaVisitDate,
    endDate: addDays(anaemiaVisitDate, 90),
  } as const;
  const woundVisitDate = getClinicDate(firstSeedDate, -1);
  const woundCourse = { ...ADA, startDate: woundVisitDate, endDate: addDays(woundVisitDate, 6) };

  const body = addCodes([
    { ...DENIZ, name: 'Ramipril 5 mg', dosage: '1 tablet every morning', startDate: '2024-03' },
    { ...DENIZ, name: 'Atorvastatin 20 mg', dosage: '1 tablet every evening', startDate: '2025' },
    { ...anaemiaCourse, name: 'Ferrous sulfate 325 mg', dosage: '1 tablet a day' },
    { ...anaemiaCourse, name: 'Cholecalciferol 1000 IU', dosage: '1 capsule a day' },
    {
      ...KEMAL,
      name: 'Metformin 500 mg',
      dosage: '1 tablet twice a day, with meals',
      startDate: '2012',
    },
    { ...KEMAL, name: 'Losartan 50 mg', dosage: '1 tablet every morning', startDate: '2016' },
    {
      ...woundCourse,
      name: 'Mupirocin 2% ointment',
      dosage: 'On the knee, at each dressing change',
    },
  ]);
  await backOffice.callRoute(routes.importMedications, { body });
}

async function seedAllergies({ backOffice }: SeedContext): Promise<void> {
  const body = addCodes([
    { ...DENIZ, name: 'Penicillin', reaction: 'Hives', startDate: '1998' },
    {
      ...KEMAL,
      name: 'Iodinated contrast',
      reaction: 'Swelling of the face, wheezing',
      isSevere: true,
    },
    { ...KEMAL, name: 'Codeine', reaction: 'Rash', status: 'unconfirmed' },
    { ...ADA, name: 'No known allergies' },
  ]);
  await backOffice.callRoute(routes.importAllergies, { body });
}

async function seedConditions({ backOffice, firstSeedDate }: SeedContext): Promise<void> {
  const body = addCodes([
    { ...DENIZ, name: 'Essential hypertension', startDate: '2024-03' },
    { ...DENIZ, name: 'High cholesterol', startDate: '2025' },
    {
      ...DENIZ,
      name: 'Iron deficiency anaemia',
      status: 'resolved',
      startDate: getClinicDate(firstSeedDate, -110),
      endDate: getClinicDate(firstSeedDate, -38),
    },
    { ...KEMAL, name: 'Type 2 diabetes', startDate: '2012' },
    { ...KEMAL, name: 'Essential hypertension', startDate: '2016' },
  ]);
  await backOffice.callRoute(routes.importConditions, { body });
}

async function seedImmunizations({ backOffice, firstSeedDate }: SeedContext): Promise<void> {
  const samples = [
    { ...DENIZ, name: 'Influenza', dayOffset: -110 },
    { ...DENIZ, name: 'Tetanus and diphtheria', dayOffset: -1500 },
    { ...KEMAL, name: 'Influenza', dayOffset: -85 },
    { ...KEMAL, name: 'Pneumococcal conjugate', dayOffset: -800 },
    { ...ADA, name: 'Diphtheria, tetanus, pertussis and polio', dayOffset: -1930 },
    { ...ADA, name: 'Measles, mumps and rubella', dayOffset: -1930 },
  ];
  const items = samples.map(({ dayOffset, ...sample }) => ({
    ...sample,
    status: 'completed' as const,
    startDate: getClinicDate(firstSeedDate, dayOffset),
  }));
  await backOffice.callRoute(routes.importImmunizations, { body: addCodes(items) });
}

export async function seedClinicalLists(context: SeedContext): Promise<void> {
  await seedMedications(context);
  await seedAllergies(context);
  await seedConditions(context);
  await seedImmunizations(context);
}
