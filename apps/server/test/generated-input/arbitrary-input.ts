import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import { z } from 'zod';

const VALID_VALUE_WEIGHT = 12;
const KNOWN_VALUE_WEIGHT = 5;
const VALID_INPUT_WEIGHT = 2;
const CANDIDATE_COUNT = 10;

const BOUNDARY_STRINGS = [
  '',
  ' ',
  '\u0000',
  'a\uD800',
  "'; --",
  '%_\\',
  '<b>{{a}}</b>',
  '../..',
  '__proto__',
  '=1+1',
  'a\r\nb',
  'İı'.repeat(100),
  'ﬃ'.repeat(200),
  'x'.repeat(6000),
  'NaN',
  '1e400',
  '0000-00-00',
  '9999-12-31',
  '2027-02-30',
  '0001-01-01T00:00:00Z',
  '2027-01-11T00:00:00+23:59',
  '2027-01-10T00:00:00.1234567890123Z',
  '24:00',
];
const BOUNDARY_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308];

// Hangul has the most UTF-8 bytes per character after NFD. The text has no repetition, so
// PostgreSQL cannot compress it to fit an index entry.
const INCOMPRESSIBLE_TEXT = Array.from({ length: 2000 }, (_value, index) =>
  String.fromCharCode(0xac00 + (crc32(String(index)) % 11_172)),
).join('');

export const boundaryValue = fc.oneof(
  fc.constantFrom(...BOUNDARY_STRINGS),
  fc.constantFrom(...BOUNDARY_NUMBERS, null, true, [], {}, [null]),
);

const VALUES_BY_FORMAT = {
  date: [
    '2027-01-10',
    '2027-01-11',
    '2027-01-20',
    '2015-02-28',
    '1960-05-05',
    '1900-01-01',
    '2199-12-31',
  ],
  'date-time': [
    '2027-01-10T08:00:00+03:00',
    '2027-01-11T06:00:00Z',
    '2026-06-30T23:59:59.999-14:00',
    '1900-01-01T00:00:00+14:00',
  ],
  'partial-date': ['1900', '2027', '2027-01', '2027-01-10', '2199-12-31'],
  'clock-time': ['00:00', '08:00', '12:05', '23:59'],
  decimal: ['0', '12.5', '9999999.99'],
  email: ['generated@hospital.example'],
  uri: ['https://hospital.example/photo.jpg'],
};

/** Returns stored values for a field, such as the ids of a table, so that requests pass the lookups. */
type ListKnownValues = (fieldName: string) => unknown[];

/** Generates mostly from `valid`, so that an input with many parts often has one fault or none. */
export function mixInFaults(valid: fc.Arbitrary<unknown>, ...faults: fc.Arbitrary<unknown>[]) {
  return fc.oneof({ arbitrary: valid, weight: VALID_VALUE_WEIGHT }, fc.oneof(...faults));
}

/** Formats a generated value for a URL, a CSV cell or a multipart field. */
export function formatValue(value: unknown = '') {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function buildText(maxLength = 100) {
  return fc.oneof(
    { arbitrary: fc.string({ unit: 'grapheme', minLength: 1 }), weight: 3 },
    fc.constant(INCOMPRESSIBLE_TEXT.slice(0, maxLength)),
  );
}

function buildNewString({ format, pattern, maxLength }) {
  if (format in VALUES_BY_FORMAT) return fc.constantFrom(...VALUES_BY_FORMAT[format]);
  if (format === 'uuid') return fc.uuid();
  if (pattern) return fc.stringMatching(new RegExp(pattern));

  return buildText(maxLength);
}

function buildString(schema, knownValues: unknown[]) {
  if (knownValues.length === 0) return buildNewString(schema);

  return fc.oneof(
    { arbitrary: fc.constantFrom(...knownValues), weight: KNOWN_VALUE_WEIGHT },
    buildNewString(schema),
  );
}

function buildObject({ properties = {}, required = [] }, listKnownValues: ListKnownValues) {
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    buildValue(schema, name, listKnownValues),
  ]);
  const requiredFields = fields.filter(([name]) => required.includes(name));
  const optionalFields = fields.filter(([name]) => !required.includes(name));

  return fc
    .subarray(optionalFields)
    .chain((presentFields) => fc.record(Object.fromEntries([...requiredFields, ...presentFields])));
}

function buildValidValue(schema, fieldName: string, listKnownValues: ListKnownValues) {
  const buildChild = (childSchema) => buildValue(childSchema, fieldName, listKnownValues);
  const alternatives = schema.anyOf ?? schema.oneOf;
  const { type, minItems = 0, minimum = 1, maximum = 1 } = schema;

  if (alternatives) return fc.oneof(...alternatives.map(buildChild));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (type) {
    case 'boolean':
      return fc.boolean();
    case 'number':
    case 'integer':
      return fc.constantFrom(minimum, maximum, 37, 80, 120);
    case 'string':
      return buildString(schema, listKnownValues(fieldName));
    case 'array':
      return fc.array(buildChild(schema.items ?? {}), {
        minLength: minItems,
        maxLength: minItems + 3,
      });
    case 'object':
      return buildObject(schema, listKnownValues);
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

function buildValue(schema, fieldName: string, listKnownValues: ListKnownValues) {
  return mixInFaults(buildValidValue(schema, fieldName, listKnownValues), boundaryValue);
}

/**
 * Generates values with a boundary value or a wrong type in some fields. Most of the values are
 * selected to satisfy `schema`, so that they reach the handler.
 */
export function buildArbitraryInput(
  schema: z.ZodType | undefined,
  listKnownValues: ListKnownValues = () => [],
) {
  if (!schema) return fc.constant(undefined);

  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const anyInput = buildValidValue(jsonSchema, '', listKnownValues);

  // anyInput.filter would never return for a schema that no candidate satisfies.
  const validInput = fc
    .array(anyInput, { minLength: CANDIDATE_COUNT, maxLength: CANDIDATE_COUNT })
    .map((inputs) => inputs.find((input) => schema.safeParse(input).success) ?? inputs[0]);

  return fc.oneof({ arbitrary: validInput, weight: VALID_INPUT_WEIGHT }, anyInput);
}
