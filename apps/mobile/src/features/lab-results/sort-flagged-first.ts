import { isCriticalFlag, type LabValue } from '@portal/contract/lab-results';

type SortableValue = Pick<LabValue, 'name' | 'unit' | 'flag' | 'rangeLow' | 'rangeHigh'>;

/** Orders critical values first, then the other flagged ones, and otherwise as the laboratory did. */
export function sortFlaggedFirst<Value extends SortableValue>(values: Value[]): Value[] {
  const distinctTests = new Set(values.map(({ name, unit }) => `${name} ${unit ?? ''}`));
  const hasRepeatedTest = distinctTests.size < values.length;

  function getPriority({ flag, rangeLow, rangeHigh }: Value): number {
    // In a culture with two organisms, only the order ties each antibiotic to its organism.
    const dependsOnOrder = hasRepeatedTest && rangeLow === null && rangeHigh === null;
    if (dependsOnOrder || flag === null || flag === 'normal') return 0;

    return isCriticalFlag(flag) ? 2 : 1;
  }

  return [...values].sort((first, second) => getPriority(second) - getPriority(first));
}
