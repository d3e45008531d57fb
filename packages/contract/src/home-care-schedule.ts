import { z } from 'zod';
import { getCalendarDate, getClockTime } from './calendar-dates.ts';
import { calendarDateSchema, clockTimeSchema, instantSchema } from './fields.ts';

export const MAX_ARRIVAL_DAYS_AHEAD = 90;

export const clockIntervalSchema = z.object({
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});
type ClockInterval = z.infer<typeof clockIntervalSchema>;

export const timeWindowHoursSchema = z.object({
  morning: clockIntervalSchema,
  afternoon: clockIntervalSchema,
  evening: clockIntervalSchema,
});
export type TimeWindowHours = z.infer<typeof timeWindowHoursSchema>;

/** When the team will arrive, in hospital time, as staff enter it. */
export const plannedArrivalSchema = clockIntervalSchema.extend({ date: calendarDateSchema });
export type PlannedArrival = z.infer<typeof plannedArrivalSchema>;

export const arrivalSchema = z.object({ startsAt: instantSchema, endsAt: instantSchema });
export type Arrival = z.infer<typeof arrivalSchema>;

/** Returns the confirmed date of a request, or else its preferred date. */
export function getVisitDate(request: { preferredDate: string; arrival: Arrival | null }): string {
  return request.arrival ? getCalendarDate(request.arrival.startsAt) : request.preferredDate;
}

/** "09:00–11:00" */
export function formatClockInterval({ startTime, endTime }: ClockInterval): string {
  return `${startTime}–${endTime}`;
}

export function convertToPlannedArrival({ startsAt, endsAt }: Arrival): PlannedArrival {
  return {
    date: getCalendarDate(startsAt),
    startTime: getClockTime(startsAt),
    endTime: getClockTime(endsAt),
  };
}

export function formatArrivalHours(arrival: Arrival): string {
  return formatClockInterval(convertToPlannedArrival(arrival));
}
