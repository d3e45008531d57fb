import { addDays } from '@portal/contract/calendar-dates';
import type { DoctorImport } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import type { SlotImport } from '@portal/contract/slots';
import {
  SAMPLE_DOCTORS,
  SAMPLE_HOSPITALS,
  SAMPLE_UNITS,
  UNSCHEDULED_DOCTOR_NAME,
} from './sample-directory.ts';
import type { SeedContext } from './seed-context.ts';

const SCHEDULE_DAY_COUNT = 35;
const MORNING_HOURS = ['09', '10', '11'];
const AFTERNOON_HOURS = ['14', '15'];
const SUNDAY = 0;

/** Every doctor is away on Sunday and on one weekday that depends on `doctorIndex`. */
function isWorkingDay(date: string, doctorIndex: number): boolean {
  const weekday = new Date(date).getUTCDay();
  return weekday !== SUNDAY && weekday !== 1 + (doctorIndex % 6);
}

function buildDaySlots(doctor: DoctorImport, date: string): SlotImport[] {
  return [...MORNING_HOURS, ...AFTERNOON_HOURS].flatMap((hour): SlotImport[] => {
    const kind = doctor.videoEnabled && AFTERNOON_HOURS.includes(hour) ? 'video' : 'inPerson';
    return [
      { doctorCode: doctor.code, date, kind, startTime: `${hour}:00`, endTime: `${hour}:20` },
      { doctorCode: doctor.code, date, kind, startTime: `${hour}:30`, endTime: `${hour}:50` },
    ];
  });
}

export async function seedDirectory({ backOffice, today }: SeedContext): Promise<void> {
  await backOffice.callRoute(routes.importHospitals, { body: { items: SAMPLE_HOSPITALS } });
  await backOffice.callRoute(routes.importUnits, { body: { items: SAMPLE_UNITS } });
  await backOffice.callRoute(routes.importDoctors, { body: { items: SAMPLE_DOCTORS } });

  const dates = Array.from({ length: SCHEDULE_DAY_COUNT }, (_value, dayIndex) =>
    addDays(today, dayIndex),
  );
  const slots = SAMPLE_DOCTORS.flatMap((doctor, doctorIndex) =>
    dates
      .filter((date) => doctor.name !== UNSCHEDULED_DOCTOR_NAME && isWorkingDay(date, doctorIndex))
      .flatMap((date) => buildDaySlots(doctor, date)),
  );
  await backOffice.callRoute(routes.importSlots, { body: { items: slots } });
}
