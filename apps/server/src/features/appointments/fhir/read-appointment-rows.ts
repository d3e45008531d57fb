import type { AppointmentImport } from '@portal/contract/appointment-imports';
import { routes } from '@portal/contract/route-table';
import { z } from 'zod';
import { BundleIndex } from '../../../fhir/bundle-index.ts';
import { resourceHeaderSchema } from '../../../fhir/element-schemas.ts';
import type { ReceivedBundle } from '../../../fhir/received-bundle.ts';
import type { ImportContext } from '../../../imports/import-context.ts';
import {
  assertNoImportErrors,
  listSchemaErrors,
  type PartialRow,
} from '../../../imports/import-row.ts';
import { findIdsByCode } from '../../../imports/reference-repository.ts';
import { fhirAppointmentSchema, type AppointmentEntry } from './appointment-schema.ts';
import { convertAppointment, convertCancellation, isUnbooked } from './convert-appointment.ts';
import { createParticipantResolver } from './resolve-participants.ts';
import { saveLatestUpdateTimes } from './version-repository.ts';

export type AppointmentRow = PartialRow<AppointmentImport, 'code'>;

const { shape: fieldSchemas } = routes.importAppointments.itemSchema;
const partialItemSchema = z.object(fieldSchemas).partial();

function parseEntries(index: BundleIndex): AppointmentEntry[] {
  return index.listEntries('Appointment').flatMap((entry) => {
    const appointment = index.parseResource(entry, fhirAppointmentSchema);
    const code = entry.id ?? entry.identifier[0]?.value ?? '';

    return appointment ? { ...entry, ...appointment, code } : [];
  });
}

/** An entry without `meta.lastUpdated` applies in the order of arrival. */
function isOutdated({ meta }: AppointmentEntry, latestUpdateTime: string | undefined): boolean {
  if (!meta?.lastUpdated || !latestUpdateTime) return false;
  return Date.parse(meta.lastUpdated) < Date.parse(latestUpdateTime);
}

/** An undefined value in `fields` keeps the stored one. */
function buildRow(
  { rowNumber, code }: AppointmentEntry,
  fields: Partial<AppointmentImport>,
): AppointmentRow {
  const item = { ...fields, code };
  const omittedFields = partialItemSchema
    .keyof()
    .options.filter((field) => item[field] === undefined);

  return { rowNumber, item, omittedFields };
}

/** Converts the Appointments of `bundle` to rows, except those that are neither booked nor stored. */
export async function readAppointmentRows(
  context: ImportContext,
  bundle: ReceivedBundle,
): Promise<AppointmentRow[]> {
  const { transaction } = context;
  const index = new BundleIndex(bundle, ['Appointment'], resourceHeaderSchema);
  const entries = parseEntries(index);

  const codes = entries.map(({ code }) => code);
  const storedIdByCode = await findIdsByCode(transaction, 'appointments', 'code', codes);
  const updateTimeByCode = await saveLatestUpdateTimes(transaction, entries);
  const resolveParticipants = await createParticipantResolver(transaction, index, entries);

  function convertEntry(entry: AppointmentEntry): Partial<AppointmentImport> | undefined {
    const isStored = storedIdByCode.has(entry.code);

    if (isOutdated(entry, updateTimeByCode.get(entry.code))) {
      index.addWarning(entry.rowNumber, 'meta.lastUpdated', 'A later version has been imported');
      return isStored ? {} : undefined;
    }
    if (isUnbooked(entry)) return isStored ? convertCancellation(entry) : undefined;

    const participants = resolveParticipants(entry);
    return participants && convertAppointment(context, entry, participants);
  }

  /** An outdated version can set `selfOnly`, but cannot lift it. */
  function readSelfOnly(entry: AppointmentEntry): boolean | undefined {
    const selfOnly = index.isSelfOnly(entry) || bundle.restrictions.selfOnly;
    return isOutdated(entry, updateTimeByCode.get(entry.code)) ? selfOnly || undefined : selfOnly;
  }

  const rows = entries.flatMap((entry) => {
    const fields = convertEntry(entry);
    return fields ? buildRow(entry, { ...fields, selfOnly: readSelfOnly(entry) }) : [];
  });

  const fieldErrors = rows.flatMap(({ rowNumber, item }) =>
    listSchemaErrors(rowNumber, partialItemSchema.safeParse(item, { reportInput: true }).error),
  );
  assertNoImportErrors([...index.errors, ...fieldErrors]);

  return rows;
}
