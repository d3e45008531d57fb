import type { DoctorImport, HospitalImport, UnitImport } from '@portal/contract/directory';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Database } from '../../database/database.ts';
import { assertUniqueRows, type ImportRow } from '../../imports/import-row.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';

export async function importHospitals(
  database: Database,
  rows: ImportRow<HospitalImport>[],
): Promise<void> {
  assertUniqueRows(rows, ['code']);

  const hospitals = rows.map(({ item }) => ({
    ...item,
    searchText: normalizeSearchText(`${item.name} ${item.district} ${item.city}`),
  }));
  await database
    .transaction()
    .execute((transaction) => upsertRows(transaction, 'hospitals', 'code', hospitals));
}

export async function importUnits(
  database: Database,
  rows: ImportRow<UnitImport>[],
): Promise<void> {
  assertUniqueRows(rows, ['code']);
  const resolvedRows = await resolveReferences(database, rows, {
    field: 'hospitalCode',
    table: 'hospitals',
    column: 'code',
    idField: 'hospitalId',
  });

  const units = resolvedRows.map(({ item }) => ({
    ...item,
    searchText: normalizeSearchText(item.name),
  }));
  await database
    .transaction()
    .execute((transaction) => upsertRows(transaction, 'units', 'code', units));
}

export async function importDoctors(
  database: Database,
  rows: ImportRow<DoctorImport>[],
): Promise<void> {
  assertUniqueRows(rows, ['code']);
  const resolvedRows = await resolveReferences(database, rows, {
    field: 'unitCode',
    table: 'units',
    column: 'code',
    idField: 'unitId',
  });

  const doctors = resolvedRows.map(({ item }) => ({
    ...item,
    photoUrl: item.photoUrl ?? null,
    searchText: normalizeSearchText(`${item.name} ${item.title}`),
  }));
  await database
    .transaction()
    .execute((transaction) => upsertRows(transaction, 'doctors', 'code', doctors));
}
