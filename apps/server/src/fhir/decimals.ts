import { z } from 'zod';

// The digits of a FHIR decimal state its precision, so 1.020 is not the same as 1.02.

interface RawJson {
  readonly rawJSON: string;
}

// Node has JSON.rawJSON, but the libraries of TypeScript 6 do not declare it.
const { rawJSON: createRawJson } = JSON as JSON & { rawJSON: (text: string) => RawJson };

const MAX_DECIMAL_LENGTH = 100;
const JSON_NUMBER_PATTERN = /^-?(0|[1-9]\d*)(\.\d+)?([eE][+-]?\d+)?$/;

/** A `JSON.parse` reviver that keeps the source text of a `value` when a number would lose it. */
export function reviveDecimal(key: string, value: unknown, context?: { source?: string }): unknown {
  if (key !== 'value' || typeof value !== 'number' || !context?.source) return value;
  return context.source === String(value) ? value : createRawJson(context.source);
}

/** Returns an input of `decimalSchema` that, unlike a result of `reviveDecimal`, can be serialized. */
export function wrapDigits(digits: string): RawJson {
  return { rawJSON: digits };
}

/** Takes a number or a result of `reviveDecimal`, and returns its digits. */
export const decimalSchema = z
  .union(
    [
      z.number(),
      z.object({ rawJSON: z.string().max(MAX_DECIMAL_LENGTH).regex(JSON_NUMBER_PATTERN) }),
    ],
    { error: 'Expected a number' },
  )
  .transform((decimal) => (typeof decimal === 'number' ? String(decimal) : decimal.rawJSON))
  .refine((digits) => Number.isFinite(Number(digits)), 'Expected a finite number');

/** Returns a value that `JSON.stringify` writes as `digits`, unless JSON forbids them, as in `07`. */
export function buildJsonDecimal(digits: string): RawJson | number {
  return JSON_NUMBER_PATTERN.test(digits) ? createRawJson(digits) : Number(digits);
}
