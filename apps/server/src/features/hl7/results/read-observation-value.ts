import { comparatorSchema } from '@portal/contract/lab-results';
import { wrapDigits } from '../../../fhir/decimals.ts';
import { UCUM_SYSTEM } from '../../../fhir/element-schemas.ts';
import type { Field, Segment } from '../parsing/segment.ts';
import type { TimeReader } from '../parsing/times.ts';
import { readConcept } from './coded-elements.ts';
import type { ObservationElements } from './report-state.ts';

const NUMBER_PATTERN = /^(<=|>=|<|>|=)? ?([+-]?)(\d{0,20})(?:[.,](\d{0,20}))?(E[+-]?\d{1,2})?$/i;
// 4,000 can be four or four thousand.
const AMBIGUOUS_NUMBER_PATTERN = /[1-9]\d{0,2},\d{3}$/;
// In 10^9/L and kg/m^2, senders often leave the component separator unescaped.
const UNIT_WITH_EXPONENT_PATTERN = /^[^^]{0,40}(10|m)\^-?\d{1,2}([^\d^][^^]*)?$/;

export const TEXT_VALUE_TYPES = ['TX', 'FT'];
const SCALAR_VALUE_TYPES = ['NM', 'ST', ''];
const CODED_VALUE_TYPES = ['CE', 'CF', 'CNE', 'CWE'];
const TIME_VALUE_TYPES = ['DT', 'DTM', 'TS'];

type ValueElements = Omit<ObservationElements, 'code'>;
type Quantity = NonNullable<ValueElements['valueQuantity']>;

function readUnit(field: Field): Quantity {
  const text = field.getText().trim();
  if (UNIT_WITH_EXPONENT_PATTERN.test(text)) return { unit: text };

  const code = field.getComponent(1);
  const unit = field.getComponent(2) || code;
  return field.getCode(3) === 'UCUM' ? { unit, code, system: UCUM_SYSTEM } : { unit };
}

/** Keeps the trailing zeros of `text`. Returns undefined unless it is one number. */
function parseQuantity(text: string, unit: Quantity = {}): Quantity | undefined {
  const [, comparator, sign, integer = '', fraction, exponent = ''] =
    NUMBER_PATTERN.exec(text) ?? [];
  if (!(integer || fraction) || AMBIGUOUS_NUMBER_PATTERN.test(text)) return undefined;

  const digits = [
    sign === '-' ? sign : '',
    integer.replace(/^0+/, '') || '0',
    fraction ? `.${fraction}` : '',
    exponent,
  ].join('');
  return {
    ...unit,
    value: wrapDigits(digits),
    comparator: comparatorSchema.options.find((option) => option === comparator),
  };
}

/** A laboratory can send a text such as "Haemolysed" in place of a number. */
function convertScalar(text: string, unit: Quantity): ValueElements {
  const valueQuantity = parseQuantity(text, unit);
  if (valueQuantity) return { valueQuantity };

  return { valueString: unit.unit && /\d$/.test(text) ? `${text} ${unit.unit}` : text };
}

/** An SN value has a comparator, a number, a separator or suffix, and a second number. */
function convertStructuredNumber(field: Field, unit: Quantity): ValueElements {
  const components = field.listComponents();
  const [comparator, firstText = '', separator, secondText = ''] = components;
  const first = parseQuantity(firstText, unit);
  const second = parseQuantity(secondText, unit);

  if (first && second && !comparator && separator === '-')
    return { valueRange: { low: first, high: second } };

  // Without a separator, the two numbers would read as one.
  return convertScalar(components.join(secondText && !separator ? ' ' : ''), unit);
}

export function readLines(segment: Segment, fieldNumber: number): string {
  return segment
    .listRepetitions(fieldNumber)
    .map((field) => field.getText())
    .join('\n');
}

/** Converts OBX-5 and OBX-6 to `value[x]`. */
export function readObservationValue(obx: Segment, timeReader: TimeReader): ValueElements {
  const valueType = obx.getField(2).getCode();
  const unit = readUnit(obx.getField(6));
  const fields = obx.listRepetitions(5);

  // Without a unit or a range, the digits of a string can be an identifier such as 007.
  const isPlainString = valueType === 'ST' && !unit.unit && !obx.getField(7).getText();
  if (isPlainString || TEXT_VALUE_TYPES.includes(valueType))
    return { valueString: readLines(obx, 5) };

  if (SCALAR_VALUE_TYPES.includes(valueType)) return convertScalar(readLines(obx, 5).trim(), unit);
  if (valueType === 'SN' && fields.length === 1)
    return convertStructuredNumber(obx.getField(5), unit);

  if (CODED_VALUE_TYPES.includes(valueType)) {
    const concepts = fields.flatMap((field) => readConcept(field) ?? []);
    return concepts.length > 1
      ? { valueString: concepts.map(({ text }) => text).join('\n') }
      : { valueCodeableConcept: concepts[0] };
  }
  if (TIME_VALUE_TYPES.includes(valueType))
    return { valueDateTime: timeReader.readTime(obx.getField(5)) };

  const separator = valueType === 'NR' ? ' – ' : ' ';
  const lines = fields.map((field) => field.listComponents().filter(Boolean).join(separator));
  return { valueString: lines.join('\n') };
}
