import { isCriticalFlag, type LabValue } from '@portal/contract/lab-results';

type SortableValue = Pick<LabValue, 'name' | 'flag'>;

function getSeverity({ flag }: SortableValue): number {
  if (isCriticalFlag(flag)) return 2;
  return flag === null || flag === 'normal' ? 0 : 1;
}

/**
 * Orders critical values first, then the other flagged ones, and otherwise as the laboratory did.
 * When a name repeats, nothing moves: in a culture, only the order ties an antibiotic to its organism.
 */
export function sortFlaggedFirst<Value extends SortableValue>(values: Value[]): Value[] {
  const hasRepeatedName = new Set(values.map(({ name }) => name)).size < values.length;
  if (hasRepeatedName) return values;

  return [...values].sort((first, second) => getSeverity(second) - getSeverity(first));
}
