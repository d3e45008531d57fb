import type { DoctorImport, HospitalImport, UnitImport } from '@portal/contract/directory';
import type { InputError } from '@portal/contract/errors';
import { convertToMinorUnits } from '@portal/contract/money';
import { routes } from '@portal/contract/route-table';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { CountryCode } from 'libphonenumber-js';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type PartialRow } from '../../imports/import-row.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { restrictEarlierRecords } from '../../profiles/origin-restriction-job.ts';
import { buildUnitScopes } from '../../profiles/record-reader-repository.ts';
import { formatFacilityPhoneNumber, parseFacilityPhoneNumber } from '../../text/phone-numbers.ts';
import {
  listConfidentialityChanges,
  listStoredDoctors,
  listStoredHospitals,
  listStoredUnits,
  listUnitChanges,
  listUnitDoctorsAndVisits,
} from './directory-import-repository.ts';

type HospitalRow = PartialRow<HospitalImport, 'code'>;

function normalizePhoneNumbers(rows: HospitalRow[], region: CountryCode): HospitalRow[] {
  const errors: InputError[] = [];

  const normalizedRows = rows.map((row) => {
    if (row.item.phone === undefined) return row;

    const phone = parseFacilityPhoneNumber(row.item.phone, region);
    if (!phone) {
      const message = `Expected one international number or number of region=${region}, without an extension; found "${row.item.phone}"`;
      errors.push({ row: row.rowNumber, field: 'phone', kind: 'invalidValue', message });
    }
    return { ...row, item: { ...row.item, phone } };
  });
  assertNoImportErrors(errors);

  return normalizedRows;
}

export async function importHospitals(
  { transaction, configuration }: ImportContext,
  sentRows: HospitalRow[],
): Promise<void> {
  const partialRows = normalizePhoneNumbers(sentRows, configuration.PHONE_NUMBER_REGION);

  const rows = await completeRows(
    transaction,
    'hospitals',
    routes.importHospitals,
    partialRows,
    listStoredHospitals,
  );

  const hospitals = rows.map(({ item }) => ({
    ...item,
    active: item.active ?? true,
    formattedPhone: formatFacilityPhoneNumber(item.phone),
    searchText: normalizeSearchText(`${item.name} ${item.district} ${item.city}`),
  }));
  await upsertRows(transaction, 'hospitals', 'code', hospitals);
}

export async function importUnits(
  context: ImportContext,
  partialRows: PartialRow<UnitImport, 'code'>[],
): Promise<void> {
  const { transaction } = context;
  const rows = await completeRows(
    transaction,
    'units',
    routes.importUnits,
    partialRows,
    listStoredUnits,
  );

  const resolvedRows = await resolveReferences(transaction, rows, {
    field: 'hospitalCode',
    table: 'hospitals',
    column: 'code',
    idField: 'hospitalId',
  });

  const units = resolvedRows.map(({ item }) => ({
    ...item,
    active: item.active ?? true,
    preparation: item.preparation ?? '',
    location: item.location ?? '',
    turkishPreparation: item.turkishPreparation ?? '',
    turkishLocation: item.turkishLocation ?? '',
    searchText: normalizeSearchText(item.name),
    turkishName: item.turkishName ?? null,
    turkishDescription: item.turkishDescription || null,
    turkishSearchText: item.turkishName ? normalizeSearchText(item.turkishName) : null,
    confidential: item.confidential ?? false,
    acceptsQuestions: item.acceptsQuestions ?? false,
    replyDays: item.replyDays ?? null,
  }));

  const saveUnits = (): Promise<void> => upsertRows(transaction, 'units', 'code', units);
  const changedUnitIds = await listConfidentialityChanges(transaction, units);
  if (changedUnitIds.length === 0) await saveUnits();
  else await applyRecordChanges(context, transaction, buildUnitScopes(changedUnitIds), saveUnits);

  const doctorsAndVisits = await listUnitDoctorsAndVisits(transaction, changedUnitIds);
  await restrictEarlierRecords(context, [...units, ...doctorsAndVisits]);
}

/** `movedDoctorIds` are the stored doctors who have a new unit. */
export async function importDoctors(
  context: ImportContext,
  partialRows: PartialRow<DoctorImport, 'code'>[],
): Promise<{ movedDoctorIds: string[] }> {
  const { transaction } = context;
  const rows = await completeRows(
    transaction,
    'doctors',
    routes.importDoctors,
    partialRows,
    listStoredDoctors,
  );

  const resolvedRows = await resolveReferences(transaction, rows, {
    field: 'unitCode',
    table: 'units',
    column: 'code',
    idField: 'unitId',
  });

  const doctors = resolvedRows.map(({ item }) => ({
    ...item,
    active: item.active ?? true,
    fee: item.fee === undefined ? null : convertToMinorUnits(item.fee),
    currency: item.currency ?? null,
    photoUrl: item.photoUrl ?? null,
    email: item.email ?? null,
    turkishBiography: item.turkishBiography || null,
    searchText: normalizeSearchText(`${item.name} ${item.title}`),
  }));
  const movedDoctorIds = await listUnitChanges(transaction, doctors);

  await upsertRows(transaction, 'doctors', 'code', doctors);
  await restrictEarlierRecords(context, doctors);

  return { movedDoctorIds };
}
