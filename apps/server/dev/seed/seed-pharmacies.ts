import { addDays } from '@portal/contract/calendar-dates';
import { DUTY_DAY_START_TIME, type PharmacyImport } from '@portal/contract/pharmacies';
import { routes } from '@portal/contract/route-table';
import type { SeedContext } from './seed-context.ts';

const FUTURE_DAY_COUNT = 14;

// Every pharmacy, address and phone number in this file is fictional.
const PHARMACIES_BY_CITY = {
  İstanbul: [
    { name: 'Moda', district: 'Kadıköy', latitude: 40.9838, longitude: 29.0259 },
    { name: 'Fener', district: 'Kadıköy', latitude: 40.9741, longitude: 29.0437 },
    { name: 'Sahil', district: 'Üsküdar', latitude: 41.0233, longitude: 29.0152 },
    { name: 'Ihlamur', district: 'Beşiktaş', latitude: 41.0481, longitude: 29.0024 },
    { name: 'Meydan', district: 'Ataşehir', latitude: 40.9923, longitude: 29.1244 },
  ],
  Ankara: [
    { name: 'Kuğulu', district: 'Çankaya', latitude: 39.9021, longitude: 32.8602 },
    { name: 'Vadi', district: 'Keçiören', latitude: 39.9784, longitude: 32.8671 },
  ],
  İzmir: [
    { name: 'Kordon', district: 'Konak', latitude: 38.4351, longitude: 27.1412 },
    { name: 'Çarşı', district: 'Karşıyaka', latitude: 38.4577, longitude: 27.1163 },
  ],
};

const DUTY_DETAILS_BY_NAME: Record<string, Partial<PharmacyImport>> = {
  Fener: { note: 'On call after midnight' },
  Sahil: { startTime: '19:00' },
};

function listDuties(dutyDate: string): PharmacyImport[] {
  return Object.entries(PHARMACIES_BY_CITY).flatMap(([city, pharmacies]) =>
    pharmacies.map(({ name, ...location }, index) => ({
      ...location,
      code: name,
      name: `${name} Sample Pharmacy`,
      city,
      address: `Örnek Sokak ${index + 1}`,
      phone: `+90 850 000 00 1${index}`,
      dutyDate,
      startTime: DUTY_DAY_START_TIME,
      endTime: DUTY_DAY_START_TIME,
      withdrawn: false,
      ...DUTY_DETAILS_BY_NAME[name],
    })),
  );
}

export async function seedPharmacies({ server, backOffice, today }: SeedContext): Promise<void> {
  const lastDate = addDays(today, FUTURE_DAY_COUNT);

  // Publishing the same duties again would advance their updatedAt.
  const lastDuty = await server.dependencies.database
    .selectFrom('pharmacyDuties')
    .select('id')
    .where('dutyDate', '=', lastDate)
    .executeTakeFirst();
  if (lastDuty) return;

  // Before DUTY_DAY_START_TIME, yesterday's duty is the current one.
  const items: PharmacyImport[] = [];
  for (let date = addDays(today, -1); date <= lastDate; date = addDays(date, 1)) {
    items.push(...listDuties(date));
  }
  await backOffice.callRoute(routes.importPharmacies, { body: { items } });
}
