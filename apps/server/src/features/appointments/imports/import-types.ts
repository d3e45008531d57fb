import type { Actor } from '@portal/contract/actor';
import type { AppointmentImport } from '@portal/contract/appointment-imports';
import type { Selectable } from 'kysely';
import type { Appointments } from '../../../database/tables.generated.ts';

export const SCHEDULE_FIELDS = ['doctorCode', 'date', 'startTime', 'endTime', 'kind'] as const;

/** The value of `appointments.imported_row`. The other fields are read from their own columns. */
type ImportedRow = Omit<AppointmentImport, 'code' | 'patientNumber' | 'instructions'>;

/** The columns that an import reads and writes. */
export type AppointmentState = Omit<
  Selectable<Appointments>,
  'profileId' | 'callerProfileId' | 'reason' | 'importedRow' | 'statusActor'
> & { importedRow: ImportedRow | null; statusActor: Actor | null };

/** A complete row, with ids for its codes and instants for its times. */
export interface HospitalRow extends Pick<
  AppointmentState,
  'doctorId' | 'unitId' | 'kind' | 'startsAt' | 'endsAt' | 'status' | 'instructions'
> {
  rowNumber: number;
  code: string;
  patientId: string;
  importedRow: ImportedRow;
  /** False when all `SCHEDULE_FIELDS` were omitted, and have the values of the last import. */
  hasSchedule: boolean;
}

export interface AppointmentChange {
  row: HospitalRow;
  /** Undefined for a new appointment. */
  previous: AppointmentState | undefined;
  current: AppointmentState;
  /** True when the start or the doctor of a stored appointment has changed. */
  isMoved: boolean;
  /** True when `row.status` replaces the status and the hospital's earlier attendance report. */
  isStatusApplied: boolean;
}
