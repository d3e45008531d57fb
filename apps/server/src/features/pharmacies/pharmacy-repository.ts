import { createHash } from 'node:crypto';
import {
  DUTY_DAY_START_TIME,
  MAX_PHARMACY_RESULT_COUNT,
  type Pharmacy,
  type PharmacyCity,
  type PharmacyImport,
  type PharmacySearch,
} from '@portal/contract/pharmacies';
import { normalizeSearchText } from '@portal/contract/search-text';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { DB, PharmacySource } from '../../database/tables.generated.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';

const EARTH_DIAMETER_METERS = 12_742_000;

export interface PharmacyDuty extends Omit<PharmacyImport, 'startTime' | 'endTime'> {
  startsAt: string;
  endsAt: string;
}

/** Selects the duties in progress, and those that start later in the current duty day. */
function selectCurrentDuties(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'pharmacyDuties', object> {
  const dayOffset = sql`${DUTY_DAY_START_TIME}::interval`;
  const dutyDate = sql`(${now.toISOString()}::timestamptz::timestamp - ${dayOffset})::date`;

  return database
    .selectFrom('pharmacyDuties')
    .where('withdrawn', '=', false)
    .where('endsAt', '>', now.toISOString())
    .where('startsAt', '<', sql<string>`(${dutyDate} + 1 + ${dayOffset})::timestamptz`);
}

/** The haversine formula. `least` keeps a rounding error inside the domain of `asin`. */
function buildDistanceMeters(latitude: number, longitude: number): RawBuilder<number> {
  return sql`round(${sql.lit(EARTH_DIAMETER_METERS)} * asin(least(1, sqrt(
    (1 - cosd(latitude - ${latitude})) / 2
    + cosd(latitude) * cosd(${latitude}) * (1 - cosd(longitude - ${longitude})) / 2
  ))))`;
}

export function listCurrentDuties(
  database: Database,
  now: Date,
  search: PharmacySearch,
): Promise<Omit<Pharmacy, 'formattedPhone'>[]> {
  let query = selectCurrentDuties(database, now)
    .select(['id', 'name', 'address', 'district', 'city', 'phone', 'latitude', 'longitude'])
    .select(['startsAt', 'endsAt', 'note', 'updatedAt'])
    .limit(MAX_PHARMACY_RESULT_COUNT);

  if ('latitude' in search) {
    return query
      .select(buildDistanceMeters(search.latitude, search.longitude).as('distanceMeters'))
      .orderBy('distanceMeters')
      .orderBy('startsAt')
      .execute();
  }

  if (search.district) {
    query = query.where('districtSearchText', '=', normalizeSearchText(search.district));
  }
  return query
    .select(sql<null>`null`.as('distanceMeters'))
    .where('citySearchText', '=', normalizeSearchText(search.city))
    .orderBy('districtSearchText')
    .orderBy('name')
    .execute();
}

/** Spellings that differ only in letter case or diacritics are one city or district. */
export async function listPharmacyCities(database: Database, now: Date): Promise<PharmacyCity[]> {
  const areas = await selectCurrentDuties(database, now)
    .distinctOn(['citySearchText', 'districtSearchText'])
    .select(['citySearchText', 'city', 'district'])
    .orderBy('citySearchText')
    .orderBy('districtSearchText')
    .execute();

  const cityBySearchText = new Map<string, PharmacyCity>();
  for (const { citySearchText, city, district } of areas) {
    const entry = cityBySearchText.get(citySearchText) ?? { city, districts: [] };
    entry.districts.push(district);
    cityBySearchText.set(citySearchText, entry);
  }
  return [...cityBySearchText.values()];
}

type DutyKey = Pick<PharmacyImport, 'code' | 'dutyDate'>;

function buildImportKey(source: PharmacySource, { code, dutyDate }: DutyKey): string {
  return createHash('sha256').update(`${source} ${dutyDate} ${code}`).digest('hex');
}

export async function listStoredDuties(
  database: Database,
  keys: DutyKey[],
): Promise<StoredItem<PharmacyImport>[]> {
  const codeByImportKey = new Map(keys.map((key) => [buildImportKey('backOffice', key), key.code]));
  const duties = await database
    .selectFrom('pharmacyDuties')
    .select(['importKey', 'dutyDate', 'name', 'city', 'district', 'address', 'phone'])
    .select(['latitude', 'longitude', 'note', 'withdrawn'])
    .select(sql<string>`to_char(starts_at, 'HH24:MI')`.as('startTime'))
    .select(sql<string>`to_char(ends_at, 'HH24:MI')`.as('endTime'))
    .where(matchCodes('importKey', [...codeByImportKey.keys()]))
    .execute();

  return duties.map((duty) => ({ ...duty, code: codeByImportKey.get(duty.importKey) ?? null }));
}

/** No two of `duties` may have the same `code` and `dutyDate`. */
export async function upsertDuties(
  transaction: Transaction,
  source: PharmacySource,
  duties: PharmacyDuty[],
  now: Date,
): Promise<void> {
  const rows = duties.map(({ code, note, ...duty }) => ({
    ...duty,
    importKey: buildImportKey(source, { code, dutyDate: duty.dutyDate }),
    source,
    citySearchText: normalizeSearchText(duty.city),
    districtSearchText: normalizeSearchText(duty.district),
    note: note || null,
    updatedAt: now.toISOString(),
  }));

  await upsertRows(transaction, 'pharmacyDuties', 'importKey', rows);
}

export async function deleteFeedDuties(database: Database, dutyDates: string[]): Promise<void> {
  await database
    .deleteFrom('pharmacyDuties')
    .where('source', '=', 'feed')
    .where('dutyDate', 'in', dutyDates)
    .execute();
}

export async function deleteEndedDuties(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('pharmacyDuties').where('endsAt', '<', now.toISOString()).execute();
}
