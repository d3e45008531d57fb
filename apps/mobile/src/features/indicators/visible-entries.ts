import { getCalendarDate } from '@portal/contract/calendar-dates';
import {
  calculateBmi,
  indicatorTypeSchema,
  type IndicatorType,
} from '@portal/contract/indicator-rules';
import {
  convertToReading,
  resolveMealContext,
  type IndicatorEntry,
} from '@portal/contract/indicators';
import type { QueuedEntry } from './entry-queue-handler';

/** An entry from the server, or with `queueStatus` an entry from the queue. */
export type VisibleEntry = Omit<IndicatorEntry, 'systolic' | 'unit'> & {
  queueStatus?: 'pending' | 'rejected';
};

function convertQueuedEntry({ id, payload: input, status }: QueuedEntry): VisibleEntry[] {
  if (status === 'deleted') return [];

  const { measuredAt, note } = input;
  const mealContext = resolveMealContext(input);
  return [
    {
      ...convertToReading(input),
      id,
      measuredAt,
      note,
      mealContext,
      source: 'manual',
      queueStatus: status,
    },
  ];
}

/** As on the server, only the largest step total of a day counts. */
export function hasLargerStepTotal(entries: VisibleEntry[], entry: VisibleEntry): boolean {
  if (entry.type !== 'steps') return false;

  return entries.some(
    ({ type, value, measuredAt, queueStatus }) =>
      type === 'steps' &&
      queueStatus !== 'rejected' &&
      value > entry.value &&
      getCalendarDate(measuredAt) === getCalendarDate(entry.measuredAt),
  );
}

/**
 * Returns the entries latest first. The queue has the newer version of an id that is in both, and a
 * typed entry is always listed.
 */
export function mergeEntries(
  storedEntries: IndicatorEntry[],
  queuedEntries: QueuedEntry[],
): VisibleEntry[] {
  const queuedIds = new Set(queuedEntries.map((entry) => entry.id));

  const entries: VisibleEntry[] = [
    ...queuedEntries.flatMap(convertQueuedEntry),
    ...storedEntries.filter((entry) => !queuedIds.has(entry.id)),
  ];

  return entries
    .filter((entry) => entry.source === 'manual' || !hasLargerStepTotal(entries, entry))
    .sort((first, second) => Date.parse(second.measuredAt) - Date.parse(first.measuredAt));
}

/** The BMI that the server will derive when it receives a pending weight or height. */
function derivePendingBmi(
  weight: VisibleEntry | undefined,
  height: VisibleEntry | undefined,
): VisibleEntry | undefined {
  if (!weight || !height) return undefined;

  const statuses = [weight.queueStatus, height.queueStatus];
  if (!statuses.includes('pending') || statuses.includes('rejected')) return undefined;

  const value = calculateBmi(weight.value, height.value);
  return { ...weight, type: 'bmi', value, source: 'derived', queueStatus: 'pending' };
}

/** Returns the latest entry of each type that has one, in display order. */
export function mergeLatestEntries(
  storedEntries: IndicatorEntry[],
  queuedEntries: QueuedEntry[],
): VisibleEntry[] {
  const entries = mergeEntries(storedEntries, queuedEntries);

  function findLatestEntry(type: IndicatorType): VisibleEntry | undefined {
    return entries.find((entry) => entry.type === type && !hasLargerStepTotal(entries, entry));
  }

  const pendingBmi = derivePendingBmi(findLatestEntry('weight'), findLatestEntry('height'));
  if (pendingBmi) entries.unshift(pendingBmi);

  return indicatorTypeSchema.options.flatMap((type) => findLatestEntry(type) ?? []);
}
