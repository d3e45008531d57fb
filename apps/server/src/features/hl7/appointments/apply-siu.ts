import { routes } from '@portal/contract/route-table';
import type { AppointmentKind } from '@portal/contract/slots';
import { findIdsByCode } from '../../../imports/reference-repository.ts';
import { importAppointments } from '../../appointments/imports/import-appointments.ts';
import { listStoredAppointments } from '../../appointments/imports/import-repository.ts';
import { applyCurrentCells } from '../apply-current-cells.ts';
import { createHl7Error } from '../hl7-error.ts';
import type { MessageContext, MessageOutcome } from '../message-context.ts';
import { importTranslatedRow, type Cell, type TranslatedRow } from '../translated-row.ts';
import type { TranslatedAppointment } from './translate-siu.ts';

const DEFAULT_KIND: Cell<AppointmentKind> = {
  value: 'inPerson',
  location: { segmentName: 'SCH', sequence: 1, fieldNumber: 8 },
};
const MISSING_DOCTOR: Cell = {
  value: undefined,
  location: { segmentName: 'AIP', sequence: 1, fieldNumber: 3 },
  expected: 'the doctor of a new appointment',
};

async function selectDoctor(
  { transaction }: MessageContext,
  staffCodes: Cell<string>[],
): Promise<Cell> {
  const codes = staffCodes.map(({ value }) => value);
  const idByCode = await findIdsByCode(transaction, 'doctors', 'code', codes);

  return staffCodes.find(({ value }) => idByCode.has(value)) ?? staffCodes[0] ?? MISSING_DOCTOR;
}

async function importAppointment(
  context: MessageContext,
  { code, isUnconfirmed }: TranslatedAppointment,
  cells: TranslatedRow,
): Promise<undefined> {
  const [storedAppointment] = await listStoredAppointments(context.transaction, [
    { code: code.value },
  ]);
  if (isUnconfirmed && !storedAppointment) {
    const message = 'SCH-25 is not a confirmed booking, so the appointment is not shown';
    context.warnings.push({ condition: 'accepted', location: code.location, message });
    return;
  }

  const row: TranslatedRow = { ...cells, code };
  if (!storedAppointment && !cells.kind?.value) row.kind = DEFAULT_KIND;

  const { clashes = [] } = await importTranslatedRow(routes.importAppointments, row, (rows) =>
    importAppointments(context, rows, { keepsVideoBookings: true }),
  );
  for (const { cause, appointmentId } of clashes) {
    const message = `appointmentId=${appointmentId} has a clash with cause=${cause}`;
    context.warnings.push({ condition: 'accepted', location: code.location, message });
  }
}

export async function applyAppointment(
  context: MessageContext,
  appointment: TranslatedAppointment,
): Promise<MessageOutcome> {
  const { code, staffCodes, details } = appointment;
  const { releaseAt, selfOnly } = context.restrictions;
  if (releaseAt)
    throw createHl7Error(
      'invalidValue',
      code.location,
      'releaseAt cannot hold back an appointment',
    );

  const cells = {
    ...details,
    doctorCode: await selectDoctor(context, staffCodes),
    selfOnly: { value: selfOnly?.toString(), location: code.location, isRestriction: true },
  };

  return applyCurrentCells(context, `appointment/${code.value}`, cells, (currentCells) =>
    importAppointment(context, appointment, currentCells),
  );
}
