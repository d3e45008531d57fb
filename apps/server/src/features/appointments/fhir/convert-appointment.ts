import type { AppointmentImport } from '@portal/contract/appointment-imports';
import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { MINUTE_MS } from '@portal/contract/durations';
import { idSchema } from '@portal/contract/fields';
import { listConceptCodes } from '../../../fhir/element-schemas.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { convertToTimeZone, getToday } from '../../../time/hospital-time.ts';
import { addMilliseconds } from '../../../time/instants.ts';
import { VIDEO_CODES } from '../imports/video-codes.ts';
import type { AppointmentEntry, FhirAppointment } from './appointment-schema.ts';
import type { Participants } from './resolve-participants.ts';

const UUID_PREFIX = 'urn:uuid:';

const UNBOOKED_STATUSES = ['proposed', 'pending', 'waitlist', 'entered-in-error'];

/** True when the resource describes no booking, and can only cancel one that is stored. */
export function isUnbooked({ status, start }: FhirAppointment): boolean {
  return UNBOOKED_STATUSES.includes(status) || (status === 'cancelled' && !start);
}

function convertStatus(
  { status }: FhirAppointment,
  isOnLaterDay: boolean,
): AppointmentImport['status'] {
  switch (status) {
    case 'booked':
      return 'booked';
    case 'checked-in':
    case 'arrived':
      // A patient can check in online, days ahead.
      return isOnLaterDay ? 'booked' : 'completed';
    case 'fulfilled':
      return 'completed';
    case 'noshow':
      return 'noShow';
    default:
      return 'cancelled';
  }
}

function findEnd({ start, end, minutesDuration }: FhirAppointment): string | undefined {
  if (end || !start || !minutesDuration) return end;
  return addMilliseconds(new Date(start), minutesDuration * MINUTE_MS);
}

function isVideoCall({ appointmentType, serviceType }: FhirAppointment): boolean {
  return listConceptCodes(appointmentType, ...serviceType).some((code) =>
    VIDEO_CODES.includes(code.toUpperCase()),
  );
}

function findAppointmentId({ identifier }: AppointmentEntry): string | undefined {
  const uri = identifier.find(({ value }) => value?.startsWith(UUID_PREFIX))?.value;
  return idSchema.safeParse(uri?.slice(UUID_PREFIX.length)).data;
}

/** Returns the fields of an `appointments` row, which are not yet validated. */
export function convertAppointment(
  dependencies: Pick<ServerDependencies, 'clock' | 'configuration'>,
  entry: AppointmentEntry,
  { patientNumber, doctorCode, isPatientExcluded }: Participants,
): Partial<AppointmentImport> {
  const [startsAt = '', endsAt = ''] = [entry.start, findEnd(entry)].map(
    (instant) => instant && convertToTimeZone(instant, dependencies.configuration.TIME_ZONE),
  );
  const date = getCalendarDate(startsAt);

  return {
    patientNumber,
    doctorCode,
    date,
    startTime: getClockTime(startsAt),
    endTime: getClockTime(endsAt),
    kind: isVideoCall(entry) ? 'video' : 'inPerson',
    status: convertStatus(entry, date > getToday(dependencies)),
    instructions: entry.patientInstruction ?? '',
    withheld: entry.isWithheld || isPatientExcluded,
    appointmentId: findAppointmentId(entry),
  };
}

/** Returns the fields that cancel the stored appointment of `entry`. */
export function convertCancellation({
  status,
  isWithheld,
}: AppointmentEntry): Partial<AppointmentImport> {
  const isHidden = isWithheld || status === 'entered-in-error';
  return isHidden ? { status: 'cancelled', withheld: true } : { status: 'cancelled' };
}
