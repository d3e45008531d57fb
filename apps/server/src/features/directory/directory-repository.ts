import type {
  AppointmentUnit,
  Doctor,
  DoctorQuery,
  Hospital,
  HospitalQuery,
  Unit,
  UnitQuery,
} from '@portal/contract/directory';
import type { Page } from '@portal/contract/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import {
  buildAccountLanguage,
  buildBilingualSearchText,
  buildLocalizedText,
  buildUnitReference,
  type LanguageExpression,
} from '../../database/localized-text.ts';
import { createSinglePage } from '../../database/pagination.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { fetchSortedPage } from '../../database/sorted-page.ts';
import type { DB } from '../../database/tables.generated.ts';
import { requireRecord } from '../../http/require-record.ts';
import { IS_ACTIVE_DOCTOR, IS_ACTIVE_UNIT } from './active-conditions.ts';
import { buildDoctorSearchCondition, buildVideoUnitCondition } from './doctor-search-repository.ts';

export const HOSPITAL_COLUMNS = [
  'id',
  'name',
  'city',
  'district',
  'address',
  'latitude',
  'longitude',
  'phone',
  'formattedPhone',
] as const;

/** The `unit` of a slot or an appointment, from a joined row of `units`. */
export function buildAppointmentUnit(language: LanguageExpression): RawBuilder<AppointmentUnit> {
  return sql`json_build_object(
    'id', units.id,
    'code', units.code,
    'name', ${buildLocalizedText('units', 'name', language)},
    'preparation', ${buildLocalizedText('units', 'preparation', language)},
    'location', ${buildLocalizedText('units', 'location', language)}
  )`;
}

function selectHospitals(database: Database): SelectQueryBuilder<DB, 'hospitals', Hospital> {
  return database.selectFrom('hospitals').select(HOSPITAL_COLUMNS);
}

function selectUnits(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'units' | 'hospitals', Unit> {
  const language = buildAccountLanguage(userId);

  return database
    .selectFrom('units')
    .innerJoin('hospitals', 'hospitals.id', 'units.hospitalId')
    .select([
      'units.id',
      buildLocalizedText('units', 'name', language).as('name'),
      buildLocalizedText('units', 'description', language).as('description'),
      buildJsonObject('hospitals', ['id', 'name']).as('hospital'),
    ]);
}

function selectDoctors(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'doctors' | 'units' | 'hospitals', Doctor> {
  const language = buildAccountLanguage(userId);

  return database
    .selectFrom('doctors')
    .innerJoin('units', 'units.id', 'doctors.unitId')
    .innerJoin('hospitals', 'hospitals.id', 'units.hospitalId')
    .select([
      'doctors.id',
      'doctors.name',
      'doctors.title',
      'doctors.photoUrl',
      'doctors.languages',
      'doctors.videoEnabled',
      'doctors.fee',
      'doctors.currency',
      IS_ACTIVE_DOCTOR.as('isActive'),
      buildLocalizedText('doctors', 'biography', language).as('biography'),
      buildUnitReference(language).as('unit'),
      buildJsonObject('hospitals', ['id', 'name']).as('hospital'),
    ]);
}

export function listHospitals(database: Database, filter: HospitalQuery): Promise<Page<Hospital>> {
  let query = selectHospitals(database).where('active', '=', true);
  if (filter.search) query = query.where(buildSearchCondition('searchText', filter.search));

  return fetchSortedPage(query, 'hospitals', filter);
}

export async function getHospital(database: Database, hospitalId: string): Promise<Hospital> {
  const hospital = await selectHospitals(database).where('id', '=', hospitalId).executeTakeFirst();
  return requireRecord(hospital, `hospitalId=${hospitalId}`);
}

export function listUnits(
  database: Database,
  userId: string,
  filter: UnitQuery,
): Promise<Page<Unit>> {
  let query = selectUnits(database, userId).where(IS_ACTIVE_UNIT);
  if (filter.hospitalId) query = query.where('units.hospitalId', '=', filter.hospitalId);
  if (filter.search)
    query = query.where(buildSearchCondition(buildBilingualSearchText('units'), filter.search));

  const sortText = buildLocalizedText('units', 'searchText', buildAccountLanguage(userId));
  return fetchSortedPage(query, 'units', filter, sortText);
}

export async function getUnit(database: Database, userId: string, unitId: string): Promise<Unit> {
  const unit = await selectUnits(database, userId)
    .where('units.id', '=', unitId)
    .executeTakeFirst();
  return requireRecord(unit, `unitId=${unitId}`);
}

export async function getAppointmentUnit(
  database: Database,
  userId: string,
  unitId: string,
): Promise<AppointmentUnit> {
  const { unit } = await database
    .selectFrom('units')
    .select(buildAppointmentUnit(buildAccountLanguage(userId)).as('unit'))
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow();
  return unit;
}

/** Units with the same `name` are one choice, also when only some of them have a `turkishName`. */
export async function listVideoUnits(
  database: Database,
  userId: string,
): Promise<Page<{ name: string }>> {
  const language = buildAccountLanguage(userId);
  const choices = database
    .selectFrom('units')
    .distinctOn('units.searchText')
    .select(buildLocalizedText('units', 'name', language).as('name'))
    .select(buildLocalizedText('units', 'searchText', language).as('sortText'))
    .where(
      'units.id',
      'in',
      database
        .selectFrom('doctors')
        .select('unitId')
        .where('videoEnabled', '=', true)
        .where(IS_ACTIVE_DOCTOR),
    )
    .orderBy('units.searchText')
    .orderBy('units.turkishName')
    .orderBy('units.name');

  return createSinglePage(
    await database
      .selectFrom(choices.as('choices'))
      .distinctOn('sortText')
      .select('name')
      .orderBy('sortText')
      .execute(),
  );
}

export function listDoctors(
  database: Database,
  userId: string,
  filter: DoctorQuery,
): Promise<Page<Doctor>> {
  let query = selectDoctors(database, userId).where(IS_ACTIVE_DOCTOR);
  if (filter.search) query = query.where(buildDoctorSearchCondition(filter.search));
  if (filter.unitId) query = query.where('doctors.unitId', '=', filter.unitId);
  if (filter.videoUnitName) {
    query = query
      .where(buildVideoUnitCondition(filter.videoUnitName))
      .where('doctors.videoEnabled', '=', true);
  }

  return fetchSortedPage(query, 'doctors', filter);
}

export async function getDoctor(
  database: Database,
  userId: string,
  doctorId: string,
): Promise<Doctor> {
  const doctor = await selectDoctors(database, userId)
    .where('doctors.id', '=', doctorId)
    .executeTakeFirst();
  return requireRecord(doctor, `doctorId=${doctorId}`);
}
