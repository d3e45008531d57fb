import type { DoctorImport, HospitalImport, UnitImport } from '@portal/contract/directory';
import { sql } from 'kysely';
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
    .select('active')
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
    .select(['preparation', 'location', 'turkishPreparation', 'turkishLocation', 'units.active'])
    .select(['units.code', 'hospitals.code as hospitalCode', 'units.name', 'units.description'])
    .select(['turkishName', 'turkishDescription', 'confidential', 'acceptsQuestions', 'replyDays'])
    .where(matchCodes('units.code', codes))
    .execute();
}

/** Returns the ids of the stored units whose `confidential` flag differs from that in `units`. */
export async function listConfidentialityChanges(
  database: Database,
  units: { code: string; confidential: boolean }[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from units join unnest(
      ${units.map((unit) => unit.code)}::text[], ${units.map((unit) => unit.confidential)}::boolean[]
    ) as sent (code, confidential) using (code)
    where units.confidential <> sent.confidential
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Returns the ids of the stored doctors whose unit differs from the sent one. */
export async function listUnitChanges(
  database: Database,
  doctors: { code: string; unitId: string }[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from doctors join unnest(
      ${doctors.map((doctor) => doctor.code)}::text[], ${doctors.map((doctor) => doctor.unitId)}::uuid[]
    ) as sent (code, unit_id) using (code)
    where doctors.unit_id <> sent.unit_id
  `.execute(database);
  return rows.map(({ id }) => id);
}

export async function listUnitDoctorsAndVisits(
  database: Database,
  unitIds: string[],
): Promise<{ code: string }[]> {
  if (unitIds.length === 0) return [];

  const { rows } = await sql<{ code: string }>`
    select code from doctors where unit_id = any (${unitIds})
    union all
    select code from visits where unit_id = any (${unitIds})
  `.execute(database);
  return rows;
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
    .select(['turkishBiography', 'languages', 'videoEnabled', 'photoUrl', 'doctors.active'])
    .select(['email', 'currency', sql<string | null>`round(fee / 100.0, 2)::text`.as('fee')])
    .where(matchCodes('doctors.code', codes))
    .execute();
}
