import {
  calculateBmi,
  indicatorTypeSchema,
  type IndicatorType,
} from '@portal/contract/indicator-rules';
import { convertToReading, type IndicatorEntry } from '@portal/contract/indicators';
import type { QueuedEntry } from './entry-queue-handler';

/** An entry from the server, or with `queueStatus` an entry from the queue. */
export type VisibleEntry = Omit<IndicatorEntry, 'systolic' | 'unit'> & {
  queueStatus?: 'pending' | 'rejected';
};

function convertQueuedEntry({ id, payload: input, status }: QueuedEntry): VisibleEntry[] {
  if (status === 'deleted') return [];

  const { measuredAt, note } = input;
  return [
    { ...convertToReading(input), id, measuredAt, note, source: 'manual', queueStatus: status },
  ];
}

/** Returns the entries latest first. The queue has the newer version of an id that is in both. */
export function mergeEntries(
  storedEntries: IndicatorEntry[],
  queuedEntries: QueuedEntry[],
): VisibleEntry[] {
  const queuedIds = new Set(queuedEntries.map((entry) => entry.id));

  return [
    ...queuedEntries.flatMap(convertQueuedEntry),
    ...storedEntries.filter((entry) => !queuedIds.has(entry.id)),
  ].sort((first, second) => Date.parse(second.measuredAt) - Date.parse(first.measuredAt));
}

/** The BMI that the server will derive when it receives a pending weight or height. */
function derivePendingBmi(
  weight: VisibleEntry | undefined,
  height: VisibleEntry | undefined,
): VisibleEntry | undefined {
  if (!weight || !height) return undefined;

  const statuses = [weight.queueStatus, height.queueStatus];
  if (!statuses.includes('pending') || statuses.includes('rejected')) return undefined;
  if (Date.parse(height.measuredAt) > Date.parse(weight.measuredAt)) return undefined;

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
    return entries.find((entry) => entry.type === type);
  }

  const pendingBmi = derivePendingBmi(findLatestEntry('weight'), findLatestEntry('height'));
  if (pendingBmi) entries.unshift(pendingBmi);

  return indicatorTypeSchema.options.flatMap((type) => findLatestEntry(type) ?? []);
}
