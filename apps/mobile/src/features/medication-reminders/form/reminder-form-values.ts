import { calendarDateSchema, clockTimeSchema } from '@portal/contract/fields';
import { ALL_WEEKDAYS, type ReminderSettings } from '@portal/contract/medication-reminders';
import { z } from 'zod';

const DEFAULT_SETTINGS: ReminderSettings = {
  times: ['08:00'],
  weekdays: ALL_WEEKDAYS,
  endDate: null,
};

/** A field array of react-hook-form holds objects. */
export interface ReminderFormValues extends Omit<ReminderSettings, 'times'> {
  times: { time: string }[];
}

export function createReminderFormSchema(
  today: string,
): z.ZodType<ReminderFormValues, ReminderFormValues> {
  return z.object({
    times: z.array(z.object({ time: clockTimeSchema })),
    weekdays: z.array(z.int()).min(1),
    endDate: calendarDateSchema.refine((date) => date >= today).nullable(),
  });
}

export function convertToFormValues(settings: ReminderSettings | null): ReminderFormValues {
  const { times, weekdays, endDate } = settings ?? DEFAULT_SETTINGS;
  return { times: times.map((time) => ({ time })), weekdays, endDate };
}

export function convertToSettings(values: ReminderFormValues): ReminderSettings {
  return { ...values, times: values.times.map(({ time }) => time) };
}
