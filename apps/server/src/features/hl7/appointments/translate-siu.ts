import type { AppointmentImport } from '@portal/contract/appointment-imports';
import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { idSchema } from '@portal/contract/fields';
import { convertToTimeZone } from '../../../time/hospital-time.ts';
import { VIDEO_CODES } from '../../appointments/imports/video-codes.ts';
import { createHl7Error } from '../hl7-error.ts';
import { lookUpCode } from '../parsing/look-up-code.ts';
import { findSegment, requireSegment, type Message } from '../parsing/message.ts';
import type { Segment } from '../parsing/segment.ts';
import { readPatientNumber } from '../patients/patient-number.ts';
import { readNotes } from '../results/read-result.ts';
import type { Cell, TranslatedRow } from '../translated-row.ts';
import { readPeriod } from './read-period.ts';

type Status = AppointmentImport['status'];

const STATUS_BY_EVENT: Record<string, Status> = {
  S15: 'cancelled',
  S17: 'cancelled',
  S26: 'noShow',
};

// HL7 table 0278, for SCH-25, and its common variants.
const STATUS_BY_CODE: Record<string, Status | 'unconfirmed'> = {
  BOOKED: 'booked',
  OVERBOOK: 'booked',
  SCHEDULED: 'booked',
  CONFIRMED: 'booked',
  ARRIVED: 'completed',
  STARTED: 'completed',
  COMPLETE: 'completed',
  COMPLETED: 'completed',
  NOSHOW: 'noShow',
  CANCELLED: 'cancelled',
  CANCELED: 'cancelled',
  DELETED: 'cancelled',
  DC: 'cancelled',
  DISCONTINUED: 'cancelled',
  PENDING: 'unconfirmed',
  WAITLIST: 'unconfirmed',
  BLOCKED: 'unconfirmed',
};

const IN_PERSON_TYPE_CODE = 'INPERSON';

export interface TranslatedAppointment {
  code: Cell<string>;
  /** True when the message describes no booking, and can only cancel one that is stored. */
  isUnconfirmed: boolean;
  /** The staff in the AIP segments, of whom only some may be published doctors. */
  staffCodes: Cell<string>[];
  details: TranslatedRow;
}

function readStatus(sch: Segment, triggerEvent: string): Status | 'unconfirmed' | undefined {
  const field = sch.getField(25);

  return (
    STATUS_BY_EVENT[triggerEvent] ??
    lookUpCode(STATUS_BY_CODE, field) ??
    lookUpCode(STATUS_BY_CODE, field, 2) ??
    // A modification must not reinstate a cancelled appointment.
    (triggerEvent === 'S14' ? undefined : 'booked')
  );
}

/** Any other type, such as NORMAL, says nothing about video. */
function readKind(sch: Segment): AppointmentImport['kind'] | undefined {
  const typeCodes = [sch.getField(8).getCode(), sch.getField(7).getCode()];

  if (typeCodes.some((code) => VIDEO_CODES.includes(code))) return 'video';
  return typeCodes.includes(IN_PERSON_TYPE_CODE) ? 'inPerson' : undefined;
}

/** Other notes are the scheduling staff's own. */
function readInstructions({ segments }: Message): Cell {
  const notes = segments.filter(
    (segment) => segment.name === 'NTE' && segment.getField(4).getCode() === 'PI',
  );

  return {
    value: notes.length > 0 ? readNotes(notes) : undefined,
    location: notes[0]?.getField(3).location ?? { segmentName: 'NTE', sequence: 1 },
  };
}

function readSchedule(
  message: Message,
  sch: Segment,
  status: Status | undefined,
  timeZone: string,
): TranslatedRow {
  const { start, end } = readPeriod(message, sch);

  if (start && end) {
    const localStart = convertToTimeZone(start.value, timeZone);
    const localEnd = convertToTimeZone(end.value, timeZone);
    return {
      date: { value: getCalendarDate(localStart), location: start.location },
      startTime: { value: getClockTime(localStart), location: start.location },
      endTime: { value: getClockTime(localEnd), location: end.location },
    };
  }

  // Keeping the stored end would give a moved appointment the wrong length.
  if (start && (status ?? 'booked') === 'booked')
    throw createHl7Error('missingField', sch.getField(9).location, 'Expected a duration or an end');

  const { location } = sch.getField(11);
  const cell = { value: undefined, location, expected: 'the start and end of a new appointment' };
  return { date: cell, startTime: cell, endTime: cell };
}

function readPatient({ segments }: Message): Cell {
  const pid = findSegment(segments, 'PID');
  if (pid) return readPatientNumber(pid);

  const location = { segmentName: 'PID', sequence: 1, fieldNumber: 3 };
  return { value: undefined, location, expected: 'the patient of a new appointment' };
}

export function translateAppointment(
  message: Message,
  triggerEvent: string,
  timeZone: string,
): TranslatedAppointment {
  const sch = requireSegment(message.segments, 'SCH');
  const sentStatus = readStatus(sch, triggerEvent);
  const isUnconfirmed = sentStatus === 'unconfirmed';
  const status = isUnconfirmed ? 'cancelled' : sentStatus;

  const [placerId, fillerId] = [sch.getField(1), sch.getField(2)];
  const codeField = [fillerId, placerId].find((field) => field.getComponent(1));
  if (!codeField)
    throw createHl7Error('missingField', fillerId.location, 'Expected the id of the appointment');

  const [, secondPid] = message.segments.filter(({ name }) => name === 'PID');
  if (secondPid)
    throw createHl7Error('segmentSequence', secondPid.location, 'An appointment has one patient');

  // The action code D removes that person from the appointment.
  const staffCodes = message.segments
    .filter((segment) => segment.name === 'AIP' && segment.getField(2).getCode() !== 'D')
    .flatMap((aip) => aip.listRepetitions(3))
    .map((field) => ({ value: field.getComponent(1), location: field.location }))
    .filter(({ value }) => value);

  return {
    code: { value: codeField.getComponent(1), location: codeField.location },
    isUnconfirmed,
    staffCodes,
    details: {
      ...readSchedule(message, sch, status, timeZone),
      patientNumber: readPatient(message),
      status: { value: status, location: sch.getField(25).location },
      kind: { value: readKind(sch), location: sch.getField(8).location },
      instructions: readInstructions(message),
      appointmentId: {
        value: idSchema.safeParse(placerId.getComponent(1)).data,
        location: placerId.location,
      },
    },
  };
}
