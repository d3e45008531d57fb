import { addDays } from '@portal/contract/calendar-dates';
import { calendarDateSchema } from '@portal/contract/fields';
import type { ItemContent } from '../hospital-item-repository.ts';
import type { Dosage } from './clinical-schemas.ts';
import { readPartialDate, type ConversionContext } from './resource-conversion.ts';

const MAX_COURSE_DAY_COUNT = 10 * 366;

// The longest month and year, so that a course never ends early.
const DAY_COUNT_BY_UNIT = new Map([
  ['d', 1],
  ['wk', 7],
  ['mo', 31],
  ['a', 366],
]);

/** Returns the sorted dates, or none unless every step has one. */
function listBoundDates(
  context: ConversionContext,
  steps: Dosage[],
  bound: 'start' | 'end',
): string[] {
  const dates = steps.flatMap(
    ({ timing }) => readPartialDate(context, timing.repeat.boundsPeriod?.[bound]) ?? [],
  );
  return dates.length === steps.length ? dates.toSorted() : [];
}

/**
 * Returns undefined unless every step has a duration. Steps with the same `sequence` are concurrent,
 * and all others consecutive. A course that starts in the evening ends on the returned day.
 */
function addStepDurations(startDate: string | null, steps: Dosage[]): string | undefined {
  const firstDay = calendarDateSchema.safeParse(startDate).data;
  const dayCountByGroup = new Map<string, number>();

  for (const [stepIndex, { sequence, timing }] of steps.entries()) {
    const { value, code = '' } = timing.repeat.boundsDuration ?? {};
    const unitDayCount = DAY_COUNT_BY_UNIT.get(code);
    if (!value || !unitDayCount) return undefined;

    const group = sequence === undefined ? `step ${stepIndex}` : `sequence ${sequence}`;
    const stepDayCount = Math.ceil(Number(value) * unitDayCount);
    dayCountByGroup.set(group, Math.max(stepDayCount, dayCountByGroup.get(group) ?? 0));
  }

  const dayCount = [...dayCountByGroup.values()].reduce((sum, count) => sum + count, 0);
  const isPlausible = dayCount > 0 && dayCount <= MAX_COURSE_DAY_COUNT;
  return firstDay && isPlausible ? addDays(firstDay, dayCount) : undefined;
}

/**
 * The dates of the dosage come before those of `period`, because a course can outlast the period in
 * which its prescription can be dispensed.
 */
export function readCourseDates(
  context: ConversionContext,
  steps: Dosage[],
  period: { start?: string; end?: string },
): Pick<ItemContent, 'startDate' | 'endDate'> {
  const stepStarts = listBoundDates(context, steps, 'start');
  const stepEnds = listBoundDates(context, steps, 'end');
  const startDate = stepStarts[0] ?? readPartialDate(context, period.start);

  return {
    startDate,
    endDate:
      stepEnds.at(-1) ?? addStepDurations(startDate, steps) ?? readPartialDate(context, period.end),
  };
}
