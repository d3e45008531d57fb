import * as fc from 'fast-check';
import { z } from 'zod';

const VALID_VALUE_WEIGHT = 12;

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

const boundaryValue = fc.oneof(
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
  'clock-time': ['00:00', '08:00', '12:05', '23:59'],
  decimal: ['0', '12.5', '9999999.99'],
  email: ['generated@hospital.example'],
};

/** Returns stored values for a field, such as the ids of a table, so that requests pass the lookups. */
type ListKnownValues = (fieldName: string) => unknown[];

function buildValidValue(schema, fieldName: string, listKnownValues: ListKnownValues) {
  const buildChild = (childSchema, childName = fieldName) =>
    buildValue(childSchema, childName, listKnownValues);
  const alternatives = schema.anyOf ?? schema.oneOf;

  if (alternatives) return fc.oneof(...alternatives.map((alternative) => buildChild(alternative)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'array')
    return fc.array(buildChild(schema.items ?? {}), {
      minLength: schema.minItems ?? 0,
      maxLength: (schema.minItems ?? 0) + 2,
    });

  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).map(([name, fieldSchema]) => [
      name,
      buildChild(fieldSchema, name),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.type === 'number' || schema.type === 'integer') {
    return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1, 37, 80, 120);
  }
  if (schema.type !== 'string') return fc.jsonValue({ maxDepth: 2 });

  const values = VALUES_BY_FORMAT[schema.format] ?? listKnownValues(fieldName);
  const newValue =
    schema.format === 'uuid' ? fc.uuid() : fc.string({ unit: 'grapheme', minLength: 1 });
  return values.length > 0
    ? fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 6 }, newValue)
    : newValue;
}

function buildValue(schema, fieldName: string, listKnownValues: ListKnownValues) {
  return fc.oneof(
    { arbitrary: buildValidValue(schema, fieldName, listKnownValues), weight: VALID_VALUE_WEIGHT },
    boundaryValue,
  );
}

/** Generates values that mostly satisfy `schema`, with a boundary value or a wrong type in some fields. */
export function buildArbitraryInput(
  schema: z.ZodType | undefined,
  listKnownValues: ListKnownValues,
) {
  if (!schema) return fc.constant(undefined);

  return buildValidValue(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    '',
    listKnownValues,
  );
}
