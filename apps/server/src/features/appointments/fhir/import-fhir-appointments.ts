import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@portal/contract/errors';
import type { BundleImportResult } from '@portal/contract/fhir-bundles';
import { setRowOutcome, type ReceivedBundle } from '../../../fhir/received-bundle.ts';
import type { ImportContext } from '../../../imports/import-context.ts';
import { assertNoImportErrors } from '../../../imports/import-row.ts';
import { importAppointments } from '../imports/import-appointments.ts';
import { listStoredAppointments } from '../imports/import-repository.ts';
import { readAppointmentRows, type AppointmentRow } from './read-appointment-rows.ts';

type AppointmentResult = Pick<BundleImportResult, 'appointments' | 'clashes'>;

const ELEMENT_BY_FIELD: Record<string, string | undefined> = {
  appointmentId: 'identifier',
  code: 'id',
  date: 'start',
  endTime: 'end',
  instructions: 'patientInstruction',
  patientNumber: 'participant',
  startTime: 'start',
};

/** Rethrows a refusal with the names of FHIR's elements, and any other error unchanged. */
function throwWithElementNames(error: unknown): never {
  if (error instanceof ApiError && error.code === 'invalid_import') {
    const { errors = [] } = error;
    assertNoImportErrors(
      errors.map(({ field, ...rest }) => ({ ...rest, field: ELEMENT_BY_FIELD[field] ?? field })),
    );
  }
  throw error;
}

async function findStoredItems(
  { transaction }: ImportContext,
  rows: AppointmentRow[],
): Promise<Map<string | null, object>> {
  const sentItems = rows.map(({ item }) => item);
  const storedItems = await listStoredAppointments(transaction, sentItems);

  return new Map(storedItems.map((item) => [item.code, item]));
}

function compareItems(previous?: object, current?: object): 'created' | 'changed' | 'unchanged' {
  if (!previous) return 'created';
  return isDeepStrictEqual(previous, current) ? 'unchanged' : 'changed';
}

async function applyAppointments(
  context: ImportContext,
  bundle: ReceivedBundle,
): Promise<AppointmentResult> {
  const rows = await readAppointmentRows(context, bundle);

  const previousItems = await findStoredItems(context, rows);
  const { clashes } = await importAppointments(context, rows, { keepsVideoBookings: true });
  const currentItems = await findStoredItems(context, rows);

  const counts = { created: 0, changed: 0, unchanged: 0 };
  for (const { rowNumber, item } of rows) {
    const outcome = compareItems(previousItems.get(item.code), currentItems.get(item.code));

    setRowOutcome(bundle, rowNumber, outcome);
    counts[outcome] += 1;
  }
  return { appointments: counts, clashes };
}

/** Applies the Appointments of `bundle` as rows of `appointments`. */
export async function importFhirAppointments(
  context: ImportContext,
  bundle: ReceivedBundle,
): Promise<AppointmentResult> {
  if (!bundle.rows.some(({ item }) => item.resource?.resourceType === 'Appointment')) return {};

  if (bundle.restrictions.releaseAt) {
    throw new ApiError(
      'invalid_request',
      'releaseAt cannot hold back an Appointment; send it in a bundle of its own',
    );
  }
  return applyAppointments(context, bundle).catch(throwWithElementNames);
}
