import type { DoctorImport, HospitalImport, UnitImport } from '@portal/contract/directory';
import type { Database } from '../../database/database.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';

export function listStoredHospitals(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<HospitalImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('hospitals')
    .select(['code', 'name', 'city', 'district', 'address', 'latitude', 'longitude', 'phone'])
    .where(matchCodes('hospitals.code', codes))
    .execute();
}

export function listStoredUnits(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<UnitImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('units')
    .innerJoin('hospitals', 'hospitals.id', 'units.hospitalId')
    .select(['units.code', 'hospitals.code as hospitalCode', 'units.name', 'units.description'])
    .select(['turkishName', 'turkishDescription'])
    .where(matchCodes('units.code', codes))
    .execute();
}

export function listStoredDoctors(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<DoctorImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('doctors')
    .innerJoin('units', 'units.id', 'doctors.unitId')
    .select(['doctors.code', 'units.code as unitCode', 'doctors.name', 'title', 'biography'])
    .select(['turkishBiography', 'languages', 'videoEnabled', 'photoUrl'])
    .where(matchCodes('doctors.code', codes))
    .execute();
}
