import { useState } from 'react';

/** A form starts from this value, so that a later or failed refetch cannot unmount or reset it. */
export function useFirstDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);

  return firstValue ?? value;
}
