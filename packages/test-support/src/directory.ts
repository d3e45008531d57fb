import { randomUUID } from 'node:crypto';
import type { Doctor, DoctorImport, HospitalImport, UnitImport } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

/** Tests share a directory, so every code and default name is unique. */
export function createUniqueCode(): string {
  return randomUUID().slice(0, 8);
}

export async function createHospital(server: TestBackend, overrides: Partial<HospitalImport> = {}) {
  const code = createUniqueCode();
  const hospital = {
    code,
    name: `Hospital ${code}`,
    city: 'Ankara',
    district: 'Çankaya',
    address: 'Test Caddesi 1',
    latitude: 39.9,
    longitude: 32.86,
    phone: '+903120000000',
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importHospitals, { body: { items: [hospital] } });
  return hospital;
}

export async function createUnit(server: TestBackend, overrides: Partial<UnitImport> = {}) {
  const code = createUniqueCode();
  const hospitalCode = overrides.hospitalCode ?? (await createHospital(server)).code;
  const unit = {
    code,
    hospitalCode,
    name: `Unit ${code}`,
    description: 'Heart care.',
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importUnits, { body: { items: [unit] } });
  return unit;
}

export async function createDoctor(
  server: TestBackend,
  overrides: Partial<DoctorImport> = {},
): Promise<DoctorImport> {
  const code = createUniqueCode();
  const unitCode = overrides.unitCode ?? (await createUnit(server)).code;
  const doctor = {
    code,
    unitCode,
    name: `Doctor ${code}`,
    title: 'Dr.',
    biography: 'Treats high blood pressure.',
    languages: ['tr', 'en'],
    videoEnabled: true,
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importDoctors, { body: { items: [doctor] } });
  return doctor;
}

/** Returns the directory entry of a published doctor, which has the ids that patient routes take. */
export async function getDirectoryEntry(user: TestProfile, doctor: DoctorImport): Promise<Doctor> {
  const { items } = await user.api.callRoute(routes.listDoctors, {
    query: { search: doctor.name },
  });
  if (items.length !== 1)
    throw new Error(`Expected one doctor with name="${doctor.name}", found ${items.length}`);

  return items[0]!;
}
