import type {
  Doctor,
  DoctorQuery,
  Hospital,
  HospitalQuery,
  Unit,
  UnitQuery,
} from '@portal/contract/directory';
import type { Page } from '@portal/contract/pagination';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import { createSinglePage } from '../../database/pagination.ts';
import { fetchSearchPage } from '../../database/search-page.ts';
import type { DB } from '../../database/tables.generated.ts';
import { requireRecord } from '../../http/require-record.ts';

type DirectoryQuery<Tables extends keyof DB, Row> = SelectQueryBuilder<
  DB,
  Tables,
  Row & { searchText: string }
>;

export const HOSPITAL_COLUMNS = [
  'id',
  'name',
  'city',
  'district',
  'address',
  'latitude',
  'longitude',
  'phone',
] as const;

function selectHospitals(database: Database): DirectoryQuery<'hospitals', Hospital> {
  return database.selectFrom('hospitals').select([...HOSPITAL_COLUMNS, 'searchText']);
}

function selectUnits(database: Database): DirectoryQuery<'units' | 'hospitals', Unit> {
  return database
    .selectFrom('units')
    .innerJoin('hospitals', 'hospitals.id', 'units.hospitalId')
    .select([
      'units.id',
      'units.name',
      'units.searchText',
      'units.description',
      buildJsonObject('hospitals', ['id', 'name']).as('hospital'),
    ]);
}

function selectDoctors(
  database: Database,
): DirectoryQuery<'doctors' | 'units' | 'hospitals', Doctor> {
  return database
    .selectFrom('doctors')
    .innerJoin('units', 'units.id', 'doctors.unitId')
    .innerJoin('hospitals', 'hospitals.id', 'units.hospitalId')
    .select([
      'doctors.id',
      'doctors.name',
      'doctors.searchText',
      'doctors.title',
      'doctors.photoUrl',
      'doctors.biography',
      'doctors.languages',
      'doctors.videoEnabled',
      buildJsonObject('units', ['id', 'name']).as('unit'),
      buildJsonObject('hospitals', ['id', 'name']).as('hospital'),
    ]);
}

export function listHospitals(database: Database, filter: HospitalQuery): Promise<Page<Hospital>> {
  return fetchSearchPage(selectHospitals(database), 'hospitals', filter);
}

export async function getHospital(database: Database, hospitalId: string): Promise<Hospital> {
  const hospital = await selectHospitals(database).where('id', '=', hospitalId).executeTakeFirst();
  return requireRecord(hospital, `hospitalId=${hospitalId}`);
}

export function listUnits(database: Database, filter: UnitQuery): Promise<Page<Unit>> {
  let query = selectUnits(database);
  if (filter.hospitalId) query = query.where('units.hospitalId', '=', filter.hospitalId);

  return fetchSearchPage(query, 'units', filter);
}

export async function getUnit(database: Database, unitId: string): Promise<Unit> {
  const unit = await selectUnits(database).where('units.id', '=', unitId).executeTakeFirst();
  return requireRecord(unit, `unitId=${unitId}`);
}

export async function listVideoUnits(database: Database): Promise<Page<{ name: string }>> {
  const units = await database
    .selectFrom('units')
    .distinctOn('units.searchText')
    .select('units.name')
    .where(
      'units.id',
      'in',
      database.selectFrom('doctors').select('unitId').where('videoEnabled', '=', true),
    )
    .orderBy('units.searchText')
    .orderBy('units.name')
    .execute();

  return createSinglePage(units);
}

export function listDoctors(database: Database, filter: DoctorQuery): Promise<Page<Doctor>> {
  let query = selectDoctors(database);
  if (filter.unitId) query = query.where('doctors.unitId', '=', filter.unitId);
  if (filter.videoUnitName) {
    query = query
      .where('units.searchText', '=', normalizeSearchText(filter.videoUnitName))
      .where('doctors.videoEnabled', '=', true);
  }

  return fetchSearchPage(query, 'doctors', filter);
}

export async function getDoctor(database: Database, doctorId: string): Promise<Doctor> {
  const doctor = await selectDoctors(database)
    .where('doctors.id', '=', doctorId)
    .executeTakeFirst();
  return requireRecord(doctor, `doctorId=${doctorId}`);
}
