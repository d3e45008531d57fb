import { HOUR_MS } from '@portal/contract/durations';
import type { PharmacyImport } from '@portal/contract/pharmacies';
import { routes } from '@portal/contract/route-table';
import { createUniqueCode } from './directory.ts';
import { getHospitalDateTime } from './hospital-time.ts';
import type { TestBackend } from './test-backend.ts';

/** By default, publishes a 24-hour duty that started one hour ago. */
export async function createPharmacy(server: TestBackend, overrides: Partial<PharmacyImport> = {}) {
  const code = createUniqueCode();
  const start = getHospitalDateTime(server.clock.now().getTime() - HOUR_MS);
  const pharmacy = {
    code,
    name: `Pharmacy ${code}`,
    city: 'Ankara',
    district: 'Çankaya',
    address: 'Test Sokak 2',
    phone: '+903120000010',
    latitude: 39.9,
    longitude: 32.86,
    dutyDate: start.date,
    startTime: start.time,
    endTime: start.time,
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importPharmacies, { body: { items: [pharmacy] } });
  return pharmacy;
}
