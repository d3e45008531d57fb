import { createHl7Error } from '../hl7-error.ts';
import type { Field } from './segment.ts';

/** Returns undefined for an empty component. The keys of `table` are in upper case. */
export function lookUpCode<Value>(
  table: Record<string, Value>,
  field: Field,
  componentNumber = 1,
): Value | undefined {
  const code = field.getCode(componentNumber);
  if (!code) return undefined;
  if (Object.hasOwn(table, code)) return table[code];

  const message = `Expected one of ${Object.keys(table).join(', ')}, found ${code}`;
  throw createHl7Error('unknownCode', field.location, message);
}
